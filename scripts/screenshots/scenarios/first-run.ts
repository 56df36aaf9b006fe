import { getClientUrl, LOGO_PATH } from "../../../testing/studio-client"
import { findRecord, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await driver.openApp()
  await driver.waitForText("Send code")
  await driver.captureScreen("sign-in")
  await driver.fillField("Email", "new@example.com")
  await driver.pressControl("Send code")
  await driver.fillField("Code", "000000")
  await driver.waitForText("Code not valid")
  await driver.captureScreen("sign-in-invalid-code")

  await driver.enterLatestCode("new@example.com")
  await driver.fillField("Studio name", "Studio Verandah")
  await driver.chooseFiles(/Add a logo/, [LOGO_PATH])
  await driver.waitForText("Change logo")
  await driver.captureScreen("studio-setup")
  await driver.pressControl("Create studio")
  await driver.waitForText("Create your first project")
  await driver.captureScreen("projects-empty")

  await driver.pressControl("Quick visit")
  await driver.captureScreen("quick-visit-without-project")
  await driver.pressControl("Close")
  await driver.pressControl("New project")
  await driver.fillField("Project name", "Courtyard House")
  await driver.pressControl("Create project")
  await driver.captureScreen("project-form-invalid")
  await driver.fillField("Client name", "Lake Road Estates")
  await driver.setOffline(true)
  await driver.pressControl("Create project")
  await driver.captureScreen("visits-empty")
  await driver.pressControl("Share link")
  await driver.captureScreen("share-link-pending")

  await driver.setOffline(false)
  await driver.waitForText("Regenerate link")
  const owner = await signInMember("new@example.com")
  await driver.page.goto(getClientUrl(await findRecord(owner, "project", "Courtyard House")))
  await driver.capturePage("client-page-first-day")
}
