import { getClientUrl, LOGO_PATH } from "../../../testing/studio-client"
import { findRecord, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await captureSignIn(driver)
  await captureStudioSetup(driver)
  await captureFirstProject(driver)
}

async function captureSignIn(driver: Driver): Promise<void> {
  await driver.openApp()
  await driver.waitForText("Send code")
  await driver.captureScreen("sign-in")
  await driver.fillField("Email", "new@example")
  await driver.pressControl("Send code")
  await driver.captureScreen("sign-in-invalid-email")
  await driver.fillField("Email", "new@example.com")
  await driver.setOffline(true)
  await driver.pressControl("Send code")
  await driver.captureScreen("sign-in-offline")
  await driver.setOffline(false)
  await driver.pressControl("Send code")
  await driver.fillField("Code", "000000")
  await driver.waitForText("Code not valid")
  await driver.captureScreen("sign-in-invalid-code")
}

async function captureStudioSetup(driver: Driver): Promise<void> {
  // An unanswered request holds the check for invitations.
  await driver.page.route("**/account/invitations", () => {})
  await driver.enterLatestCode("new@example.com")
  await driver.findControl("Loading", "progressbar").waitFor()
  await driver.captureScreen("studio-setup-first-load")
  await driver.page.unrouteAll({ behavior: "ignoreErrors" })
  await driver.openApp()
  await driver.pressControl("Create studio")
  await driver.captureScreen("studio-setup-invalid")
  await driver.fillField("Studio name", "Studio Verandah")
  await driver.chooseFiles(/Add a logo/, [LOGO_PATH])
  await driver.waitForText("Change logo")
  await driver.captureScreen("studio-setup")
  await driver.setOffline(true)
  await driver.pressControl("Create studio")
  await driver.captureScreen("studio-setup-offline")
  await driver.setOffline(false)
  await driver.pressControl("Create studio")
}

async function captureFirstProject(driver: Driver): Promise<void> {
  await driver.waitForText("Create your first project")
  await driver.captureScreen("projects-empty")
  await driver.pressButtons("Menu", "Activity")
  await driver.captureScreen("activity-empty")
  await driver.pressControl("Go to Projects")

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
  await driver.pressControl("Back")
  await driver.captureScreen("projects-pending")
  await driver.pressControl("Archived", "radio")
  await driver.captureScreen("projects-none-archived")
  await driver.pressControl(/^Active/, "radio")
  await driver.pressButtons(/^Courtyard House/, "Share link")
  await driver.captureScreen("share-link-pending")

  await driver.setOffline(false)
  await driver.waitForText("Regenerate link")
  await driver.pressControl("Link is on", "switch")
  await driver.waitForText("Link is off")
  await driver.setOffline(true)
  await driver.pressControl("Link is off", "switch")
  await driver.captureScreen("share-link-off-and-offline")
  await driver.setOffline(false)
  await driver.pressControl("Link is off", "switch")
  await driver.waitForText("Link is on")

  const owner = await signInMember("new@example.com")
  await driver.page.goto(getClientUrl(await findRecord(owner, "project", "Courtyard House")))
  await driver.capturePage("client-page-first-day")
}
