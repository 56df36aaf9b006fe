import { getSandbox } from "../../../testing/sandbox"
import { getDemoClientUrl } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  const { page } = driver
  await page.goto(await getDemoClientUrl())
  await driver.capturePage("project")
  await driver.capturePrint("project")
  await page.getByRole("link", { name: "Photo 1 of 4" }).first().click()
  await driver.captureScreen("photo-viewer")
  await page.goto(`${getSandbox().url}/c/unknown`)
  await driver.capturePage("link-inactive")
}
