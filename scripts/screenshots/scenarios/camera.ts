import type { Driver } from "../driver"

type Point = [x: number, y: number]

async function drawStroke({ page }: Driver, start: Point, ...points: Point[]): Promise<void> {
  await page.mouse.move(...start)
  await page.mouse.down()
  for (const point of points) await page.mouse.move(...point, { steps: 4 })
  await page.mouse.up()
}

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.waitForText("Courtyard House")
  await driver.pressControl("Quick visit")
  await driver.pressControl("Camera")
  await driver.pressControl("Take photo")
  await driver.pressControl("Take photo")
  await driver.findControl("Review 2 photos").waitFor()
  await driver.captureScreen("camera")
  await driver.pressControl("Take photo")
  await driver.pressControl("Review 3 photos")
  await driver.captureScreen("camera-review")
  await driver.pressControl("Close")

  await driver.pressControl("Snag", "tab")
  await driver.pressControl("Take snag photo")
  await driver.fillField("Description", "Cracked tile beside the island")
  await driver.pressControl("Mark up photo 1")
  await driver.findControl("Photo to mark up", "img").waitFor()
  await drawStroke(driver, [350, 260], [270, 330])
  await driver.pressControl("Circle", "radio")
  await drawStroke(driver, [110, 320], [280, 470])
  await driver.pressControl("Freehand", "radio")
  await drawStroke(driver, [60, 490], [130, 505], [200, 490], [280, 505])
  await driver.captureScreen("markup")
  await driver.pressControl("Close")
  await driver.captureScreen("markup-leave")
  await driver.pressButtons("Keep editing", "Save marks")
  await driver.findControl("Save snag").waitFor()
  await driver.captureScreen("camera-snag")
  await driver.pressControl("Save snag")
  await driver.waitForText("1 snag saved")
  await driver.captureScreen("camera-snag-saved")
  await driver.pressButtons("Take snag photo", /Change$/, "Save snag")
  await driver.captureScreen("camera-snag-invalid")
  await driver.pressControl("Close")
  await driver.captureScreen("camera-snag-discard")
  await driver.pressButtons("Discard", "Done")

  // The viewfinder's stand-in fails when its demo photo does not load.
  await driver.page.route("**/assets/**", (route) => route.abort())
  await driver.openApp()
  await driver.pressButtons("Continue your unfinished visit", "Camera")
  await driver.waitForText(/The camera didn't start/)
  await driver.captureScreen("camera-failed")
  await driver.page.unrouteAll()
  await driver.pressControl("Done")

  await driver.page.context().clearPermissions()
  await driver.page.context().grantPermissions([])
  await driver.pressControl("Camera")
  await driver.waitForText(/Camera access is off/)
  await driver.captureScreen("camera-denied")
  await driver.pressButtons("Done", "Close", "Discard")
  await captureUnavailablePhoto(driver)
}

async function captureUnavailablePhoto(driver: Driver): Promise<void> {
  await driver.setOffline(true)
  await driver.pressButtons(/^Courtyard House/, /Island top fitted/)
  await driver.captureScreen("visit-photos-unavailable")
  await driver.pressControl("Photo 4 of 4")
  await driver.captureScreen("photo-viewer-unavailable")
  await driver.pressButtons("Close", "Edit visit", "Mark up photo 4")
  await driver.waitForText(/isn't on this phone/)
  await driver.captureScreen("markup-unavailable")

  await driver.page.route("**/media/*", (route) => route.fulfill({ status: 500 }))
  await driver.setOffline(false)
  await driver.pressButtons("Close", "Photo 4")
  await driver.findControl("Try again").waitFor()
  await driver.captureScreen("photo-viewer-failed")
  // An unanswered route holds the download.
  await driver.page.route("**/media/*", () => {})
  await driver.pressControl("Try again")
  await driver.captureScreen("photo-viewer-loading")
}
