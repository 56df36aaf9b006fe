import { getDemoClientUrl } from "../demo-studio"
import type { Driver } from "../driver"

const LONG_NAME =
  "Additional services for the courtyard landscape, the lighting design and the revised joinery details of the first floor"

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.pressControl(/^Orchard Pavilion/)
  await driver.pressControl("Fees", "tab")
  await driver.captureScreen("empty")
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
