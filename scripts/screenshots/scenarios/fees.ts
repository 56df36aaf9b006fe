import { postMilestone } from "../../../testing/fees"
import { findRecord, getDemoClientUrl, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

const LONG_NAME =
  "Additional services for the courtyard landscape, the lighting design and the revised joinery details of the first floor"

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.pressControl(/^Orchard Pavilion/)
  await driver.pressControl("Fees", "tab")
  await driver.captureScreen("empty")
  await captureDeletedMilestone(driver)
  await driver.pressControl("Back")

  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl("Fees", "tab")
  await driver.captureScreen("fees")
  await driver.pressControl("Hidden from client")
  await driver.pressControl("Show fees to client", "switch")
  await driver.captureScreen("share-link")
  await driver.pressControl("Close")

  await driver.setOffline(true)
  await driver.pressControl(/^Site supervision/)
  await driver.pressControl("Add payment")
  await driver.fillField("Amount", "25000")
  await driver.captureScreen("payment-form")
  await driver.pressControl("Save payment")
  await driver.captureScreen("milestone")
  await driver.pressControl("Back")

  await driver.pressControl("Add milestone")
  await driver.fillField("Milestone name", LONG_NAME)
  await driver.fillField("Amount billed", "1.234")
  await driver.fillField("Amount received", "Rs. 1,25,00,000/-")
  await driver.pressControl("Save milestone")
  await driver.captureScreen("milestone-form")
  await driver.fillField("Amount billed", "1234")
  await driver.pressControl("Save milestone")
  await driver.captureScreen("credit")
  await driver.pressControl(/^Additional services/)
  await driver.captureScreen("milestone-credit")

  await driver.setOffline(false)
  await driver.page.goto(`${await getDemoClientUrl()}/fees`)
  await driver.capturePage("client-fees")
}

async function captureDeletedMilestone(driver: Driver): Promise<void> {
  const owner = await signInMember()
  const project = await findRecord(owner, "project", "Orchard Pavilion")
  const milestone = await postMilestone(owner, project)
  await driver.pressControl(/^Concept design/)
  await driver.captureScreen("milestone-without-payments")
  await driver.pressButtons("Add payment", "Save payment")
  await driver.captureScreen("payment-form-invalid")

  await driver.pressControl(/^All outstanding/)
  await owner.sendJson("DELETE", `/milestones/${milestone.id}`)
  await driver.findControl(/^All outstanding/).waitFor({ state: "hidden" })
  await driver.pressControl("Save payment")
  await driver.captureScreen("payment-form-milestone-deleted")
  await driver.pressButtons("Close", "Discard")
  await driver.captureScreen("milestone-deleted")
  await driver.pressControl("Go back")
}
