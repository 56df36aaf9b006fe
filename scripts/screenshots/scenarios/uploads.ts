import { findRecord, getDemoPhotoPath, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl(/Island top fitted/)
  await driver.page.waitForLoadState("networkidle")
  await driver.pressControl("Edit visit")
  await driver.fillField("Note", "Island top fitted. Pendants go live on Tuesday.")
  await driver.setOffline(true)
  await driver.pressControl("Save changes")
  await driver.findControl("Visit options").waitFor()
  await driver.pressControl("Show to client", "switch")
  await driver.captureScreen("visit-hidden-offline")

  await driver.pressControl("Quick visit")
  await driver.chooseFiles(
    "Gallery",
    ["visit-finished-02", "visit-finished-03"].map(getDemoPhotoPath),
  )
  await driver.waitForText("2 of 20")
  await driver.pressControl("Save to Courtyard House")
  await driver.pressControl(/The client still sees/)
  await driver.captureScreen("uploads-offline")

  const owner = await signInMember()
  const visit = await findRecord(owner, "visit", "Island top fitted")
  await owner.sendJson("PATCH", `/visits/${visit.id}`, { note: "Island top fitted and sealed." })
  // An unanswered route holds the uploads in progress.
  await driver.page.route("**/media", () => {})
  await driver.setOffline(false)
  await driver.waitForText("Island top fitted and sealed.")
  await driver.captureScreen("uploads-conflict-and-progress")

  await driver.pressControl("Keep mine")
  await driver.page.unrouteAll({ behavior: "ignoreErrors" })
  await driver.openApp()
  await driver.pressControl("Menu")
  await driver.pressControl(/^Uploads/)
  await driver.waitForText("Everything is synced")
  await driver.captureScreen("uploads-empty")
}
