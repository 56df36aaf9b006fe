import { signInMember } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn("new@example.com")
  await driver.fillField("Studio name", "Atelier Nine")
  await driver.pressControl("Create studio")
  await driver.waitForText("Create your first project")
  const owner = await signInMember("new@example.com")
  for (const name of ["Courtyard House", "Garden Flat"]) await owner.createProject({ name })
  await driver.waitForText("Garden Flat")

  await driver.pressControl("Add project")
  await driver.fillField("Project name", "Orchard Pavilion")
  await driver.fillField("Client name", "Orchard Trust")
  await driver.pressControl("Create project")
  await driver.captureScreen("upgrade-prompt")

  await driver.openApp()
  await driver.pressControl("Menu")
  await driver.pressControl("Settings")
  await driver.pressControl(/^Free plan/)
  await driver.captureScreen("plan-free")
  driver.page.once("dialog", (dialog) => void dialog.accept("buy"))
  await driver.pressControl("Upgrade to Pro")
  await driver.waitForText("Your studio is on Pro")
  await driver.captureScreen("plan-pro")
}
