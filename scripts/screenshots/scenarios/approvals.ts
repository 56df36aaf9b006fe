import { getSandbox } from "../../../testing/sandbox"
import { getDemoClientUrl, getDemoPhotoPath } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await captureApp(driver)
  await captureClientPages(driver)
}

async function captureApp(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.pressControl(/new updates/)
  await driver.captureScreen("activity")
  await driver.pressControl(/Happy with the wider kitchen/)
  await driver.captureScreen("request-approved")
  await driver.pressControl("Back")
  await driver.pressControl("Menu")
  await driver.pressControl("Projects")

  await driver.pressControl(/^Hill Street Café/)
  await driver.pressControl("Approvals", "tab")
  await driver.captureScreen("approvals-empty")
  await driver.pressControl("New request")
  await driver.fillField("Title", "Counter top")
  await driver.chooseFiles(
    "Gallery",
    ["material-marble", "material-oak-veneer"].map(getDemoPhotoPath),
  )
  await driver.waitForText("2 of 5")
  await driver.pressControl("Client picks one", "switch")
  await driver.fillField("Option 1", "White marble")
  await driver.pressControl("Request approval")
  await driver.captureScreen("request-form")
  await driver.pressControl("Close")
  await driver.pressControl("Discard")
  await driver.pressControl("Back")

  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl("Approvals", "tab")
  await driver.captureScreen("approvals")
  await driver.pressControl(/^Bar counter finish/)
  await driver.captureScreen("request-waiting")
}

async function captureClientPages(driver: Driver): Promise<void> {
  const { page } = driver
  await page.goto(await getDemoClientUrl())
  await driver.capturePage("client-project")
  await page.goto(getSandbox().url + (await page.locator("[data-request]").getAttribute("action")))
  await driver.pressControl("White marble", "radio")
  await driver.capturePage("client-request")
  await driver.fillField("Comment (optional)", "Honed, not polished, please.")
  await driver.pressControl("Approve")
  await driver.captureScreen("client-confirmation")
  await driver.pressControl("Yes, approve")
  await driver.waitForText("Decision receipt")
  await driver.capturePage("client-receipt")
  await driver.capturePrint("client-receipt")
}
