import { REVISION_B_PATH } from "../../testing/drawings"
import type { Driver } from "./driver"

/** Captures the demo studio's screens, from Projects. Records are matched by name prefix. */
export async function captureScreenTour(driver: Driver): Promise<void> {
  async function captureAfterPresses(name: string, ...buttons: (string | RegExp)[]): Promise<void> {
    await driver.pressButtons(...buttons)
    await driver.captureScreen(name)
  }
  async function captureTab(name: string): Promise<void> {
    await driver.pressControl(name, "tab")
    await driver.captureScreen(name.toLowerCase())
  }

  await driver.waitForText("Courtyard House")
  await driver.captureScreen("projects")
  await captureAfterPresses("visits", /^Courtyard House/)
  await captureAfterPresses("visit", /Island top fitted/)
  await captureAfterPresses("quick-visit", "Back", "Quick visit")
  await captureAfterPresses("project-picker", /Your last visit/)
  await captureAfterPresses("camera", "Close", "Camera")
  await captureAfterPresses("share-link", "Done", "Close", "Share link")
  await captureAfterPresses("project-menu", "Close", "Project options")
  await captureAfterPresses("project-form", "Edit project")
  await captureAfterPresses("project-delete", "Delete project")
  await driver.pressButtons("Cancel", "Close")

  await captureTab("Drawings")
  await captureAfterPresses("drawing", /Ground Floor Plan/)
  await captureAfterPresses("sheet", "Open")
  await driver.pressControl(/^(Back|Close)$/)
  await driver.chooseFiles("Upload revision", [REVISION_B_PATH])
  await driver.waitForText("Review and issue")
  await driver.captureScreen("drawing-review")
  await driver.pressButtons("Close", "Discard", "Back")

  await captureTab("Approvals")
  await captureAfterPresses("approval", /^Bar counter finish.*Waiting/)
  await captureAfterPresses("approval-form", "Back", "New request")
  await driver.pressControl("Close")

  await captureTab("Snags")
  await captureAfterPresses("snag", /Cracked floor tile/)
  await captureAfterPresses("snag-form", "Back", "New snag")
  await captureAfterPresses("snag-lists", "Close", "Send snag list")
  await driver.pressControl("Close")

  await captureTab("Fees")
  await captureAfterPresses("milestone", /^Site supervision/)
  await captureAfterPresses("payment-form", "Add payment", /^All outstanding/)
  await driver.setOffline(true)
  await captureAfterPresses("uploads", "Save payment", /^Offline/)
  await driver.setOffline(false)

  await driver.pressButtons("Back", "Back", "Back", "Search")
  await driver.findControl("Search", "searchbox").fill("floor")
  await driver.captureScreen("search")
  await captureAfterPresses("drawer", "Back", "Menu")
  await captureAfterPresses("activity", /^Activity/)
  await captureAfterPresses("settings", "Menu", "Settings")
  await captureAfterPresses("studio-details", /^Studio details/)
  await captureAfterPresses("team", "Close", /^Team/)
  await captureAfterPresses("plan", "Back", /^Pro plan/)
  await captureAfterPresses("studio-delete", /^(Back|Close)$/, "Delete my data")
}
