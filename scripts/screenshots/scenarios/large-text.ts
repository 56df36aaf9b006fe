import type { Driver } from "../driver"
import { captureScreenTour } from "../screen-tour"
import { emulateTextScale } from "../text-scale"

const TEXT_SCALE = 2

export async function runScenario(driver: Driver): Promise<void> {
  await emulateTextScale(driver.page, TEXT_SCALE)
  await driver.openApp()
  await driver.waitForText("Send code")
  await driver.captureScreen("sign-in")

  await driver.signIn()
  await captureScreenTour(driver)
}
