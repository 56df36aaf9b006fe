import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.waitForText("Courtyard House")
  await driver.pressControl("Search")
  await driver.captureScreen("search-empty")
  for (const [name, query] of Object.entries({
    results: "floor",
    "snag-number": "#15",
    "no-results": "granite",
  })) {
    await driver.findControl("Search", "searchbox").fill(query)
    await driver.captureScreen(`search-${name}`)
  }
}
