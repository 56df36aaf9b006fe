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
  await driver.pressControl("Save marks")
  await driver.findControl("Save snag").waitFor()
  await driver.captureScreen("camera-snag")
  await driver.pressControl("Save snag")
  await driver.waitForText("1 snag saved")
  await driver.captureScreen("camera-snag-saved")
  await driver.pressControl("Done")

  await driver.page.context().clearPermissions()
  await driver.page.context().grantPermissions([])
  await driver.pressControl("Camera")
  await driver.waitForText(/Camera access is off/)
  await driver.captureScreen("camera-denied")
}
