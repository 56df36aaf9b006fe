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
  await driver.pressControl(/^Pin: #15/)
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
  await driver.pressControl("Close")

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
}
