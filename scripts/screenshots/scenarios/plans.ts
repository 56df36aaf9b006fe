import { signInMember } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn("new@example.com")
  await driver.fillField("Studio name", "Atelier Nine")
  await driver.pressControl("Create studio")
  await driver.waitForText("Create your first project")
  const owner = await signInMember("new@example.com")
  await owner.createProject({ name: "Courtyard House" })
  await driver.waitForText("Courtyard House")

  await driver.setOffline(true)
  await submitProject(driver, "Mill Lane Bakery")
  await owner.createProject({ name: "Garden Flat" })
  await driver.setOffline(false)
  await driver.pressControl("Back")
  await driver.waitForText("Failed · Retry")
  await driver.captureScreen("projects-failed")
  await driver.pressControl(/1 change didn't sync/)
  await driver.captureScreen("refused-project")
  await driver.pressButtons("Discard", "Discard", "Back")

  await submitProject(driver, "Orchard Pavilion")
  await driver.captureScreen("upgrade-prompt")

  await driver.openApp()
  await driver.pressControl("Menu")
  await driver.pressControl("Settings")
  await driver.pressControl(/^Free plan/)
  await driver.captureScreen("plan-free")
  driver.page.once("dialog", (dialog) => void dialog.accept("fail"))
  await driver.pressControl("Upgrade to Pro")
  await driver.waitForText("The store couldn't complete that")
  await driver.captureScreen("purchase-failed")

  const member = await driver.openDevice()
  await member.signIn((await owner.createTeammate()).email)
  await member.pressButtons("Menu", "Settings", /^Free plan/)
  await member.captureScreen("plan-as-member")
  await member.page.close()

  driver.page.once("dialog", (dialog) => void dialog.accept("buy"))
  await driver.pressControl("Upgrade to Pro")
  await driver.waitForText("Your studio is on Pro")
  await driver.captureScreen("plan-pro")
}

async function submitProject(driver: Driver, name: string): Promise<void> {
  await driver.pressControl("Add project")
  await driver.fillField("Project name", name)
  await driver.fillField("Client name", `${name} Ltd`)
  await driver.pressControl("Create project")
}
