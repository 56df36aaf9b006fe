import { findRecord, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

const LONG_PRESS_MS = 1200
const PAGE_RENDER_TIMEOUT_MS = 90_000

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl("Drawings", "tab")
  await driver.waitForText("Available offline", PAGE_RENDER_TIMEOUT_MS)
  await driver.captureScreen("drawings-available-offline")

  await driver.pressControl(/Ground Floor Plan/)
  await driver.pressControl("Open")
  await driver.findControl(/^Pin: #15/).waitFor()
  await driver.captureScreen("sheet")
  await driver.pressControl(/^\d+ pins?$/)
  await driver.captureScreen("sheet-pin-list")
  await driver.pressButtons("Close", /^Pin: #15/)
  await driver.captureScreen("sheet-pin")
  await driver.pressControl("Open snag")
  await driver.captureScreen("snag-pinned")

  await driver.pressControl(/Pinned on A-101, Rev B/)
  await driver.captureScreen("sheet-zoomed")
  await driver.page.mouse.click(100, 520, { delay: LONG_PRESS_MS })
  await driver.waitForText("Log a new snag")
  await driver.captureScreen("sheet-new-pin")
  await driver.pressControl("Log a new snag")
  await driver.captureScreen("snag-new-pinned")
  await driver.fillField("Description", "Socket is out of level")
  await driver.pressButtons("Close", "Finish later", "Add pin", "Pin here", "Log a new snag")
  await driver.captureScreen("snag-unfinished")
  await driver.pressButtons("Discard it", "Close")

  await driver.pressControl(/pinned on an earlier revision/)
  await driver.pressControl(/Loose handrail/, "radio")
  await driver.captureScreen("sheet-superseded")
  await driver.pressControl(/^Pin: #18/)
  await driver.pressControl(/^Move to Rev B/)
  await driver.captureScreen("sheet-placement")

  await driver.openApp()
  await driver.pressControl(/^Courtyard House/)
  await driver.setOffline(true)
  await driver.pressControl("Drawings", "tab")
  await driver.pressControl(/Kitchen Elevations/)
  await driver.pressControl("Open")
  await driver.pressControl("Next page")
  await driver.captureScreen("sheet-second-page-offline")
  await driver.setOffline(false)

  await driver.openApp()
  await driver.pressControl("Menu")
  await driver.pressControl("Settings")
  await driver.findControl("Clear offline drawings").scrollIntoViewIfNeeded()
  await driver.captureScreen("settings-storage")
  await captureMissingPage(await driver.openDevice())
}

async function captureMissingPage(driver: Driver): Promise<void> {
  // An unanswered route holds the download.
  await driver.page.route("**/pages/*", () => {})
  await driver.signIn()
  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl("Drawings", "tab")
  await driver.pressButtons(/Ground Floor Plan/, "Open")
  await driver.captureScreen("sheet-loading")
  await driver.setOffline(true)
  await driver.waitForText("Not on this phone yet")
  await driver.captureScreen("sheet-offline")

  await driver.page.route("**/pages/*", (route) => route.fulfill({ status: 500 }))
  await driver.setOffline(false)
  await driver.openApp()
  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl("Drawings", "tab")
  await driver.pressButtons(/Ground Floor Plan/, "Open")
  await driver.waitForText("This page didn't load")
  await driver.captureScreen("sheet-failed")

  await driver.pressButtons("Back", "Back", /Kitchen Elevations/, "Open")
  const owner = await signInMember()
  const drawing = await findRecord(owner, "drawing", "Kitchen Elevations")
  await owner.sendJson("DELETE", `/drawings/${drawing.id}`)
  await driver.waitForText("This drawing was deleted")
  await driver.captureScreen("sheet-deleted")
}
