import { getDemoClientUrl } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.pressControl("Menu")
  await driver.pressControl("Settings")
  await driver.waitForText("Delete my data")
  await driver.captureScreen("settings")
  await driver.pressControl(/Studio details/)
  await driver.captureScreen("studio-details")
  await driver.pressControl("Close")

  await driver.pressControl(/^Team/)
  await driver.captureScreen("team")
  await driver.pressControl("Options for Arjun Nair")
  await driver.pressControl("Remove from studio")
  await driver.pressControl("Remove")
  await driver.waitForText("Regenerate your client links?")
  await driver.captureScreen("regenerate-links")
  await driver.pressControl("Keep links")
  await driver.pressControl("Back")

  await driver.pressControl("Delete my data")
  await driver.captureScreen("delete-studio")
  await driver.pressControl("Close")
  await driver.pressControl("Sign out")
  await driver.waitForText("Sign out?")
  await driver.pressControl("Sign out")
  await driver.waitForText("Send code")
  await driver.signIn("invitee@example.com")
  await driver.waitForText("You're invited")
  await driver.captureScreen("invitation")

  await driver.page.goto(await getDemoClientUrl())
  await driver.capturePage("client-page-contact")
  await driver.pressControl("Privacy", "link")
  await driver.capturePage("privacy")
}
