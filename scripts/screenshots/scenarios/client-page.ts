import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  const { page, servers } = driver
  await page.goto(servers.clientUrl)
  await driver.capturePage("project")
  await driver.capturePrint("project")
  await page.getByRole("link", { name: "Photo 1 of 4" }).first().click()
  await driver.captureScreen("photo-viewer")
  await page.goto(`${servers.apiUrl}/c/unknown`)
  await driver.capturePage("link-inactive")
}
