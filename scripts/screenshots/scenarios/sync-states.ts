import { findRecord, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await captureFirstLoad(driver)
  await captureFailedChanges(driver)
  await captureDeletedRecords(driver)
}

async function captureFirstLoad(driver: Driver): Promise<void> {
  // An unanswered pull holds the first download.
  await driver.page.route("**/sync*", () => {})
  await driver.signIn()
  await driver.findControl("Menu").waitFor()
  await driver.captureScreen("first-load-projects")
  await driver.pressControl("Quick visit")
  await driver.captureScreen("first-load-quick-visit")
  await driver.pressControl("Close")
  for (const name of ["Activity", "Settings"]) {
    await driver.pressButtons("Menu", name)
    await driver.captureScreen(`first-load-${name.toLowerCase()}`)
  }

  await driver.page.route("**/sync*", (route) => route.abort())
  await driver.openApp()
  await driver.waitForText("Waiting for a connection")
  await driver.captureScreen("first-load-offline")
  await driver.page.unrouteAll({ behavior: "ignoreErrors" })
  await driver.openApp()
}

async function captureFailedChanges(driver: Driver): Promise<void> {
  // A reverse proxy's refusal fails a change without retries.
  await driver.page.route(/\/(visits|payments|snags\/[^/]+|approvals)$/, (route) =>
    route.fulfill({ status: 413 }),
  )
  await driver.pressButtons(/^Courtyard House/, "Quick visit")
  await driver.fillField("Note", "Pendants are live.")
  await driver.pressControl("Save to Courtyard House")
  await captureFailure(driver, "failed-visit")

  await driver.pressControl("Approvals", "tab")
  await driver.pressControl("New request")
  await driver.fillField("Title", "Door handles")
  await driver.pressControl("Request approval")
  await captureFailure(driver, "failed-request")
  await driver.pressControl("Back")

  await driver.pressControl("Snags", "tab")
  await driver.pressButtons(/Cracked floor tile/, "Snag options", "Edit snag")
  await driver.fillField("Location", "Pantry")
  await driver.pressButtons("Save changes", "Back")
  await captureFailure(driver, "failed-snag")

  await driver.pressControl("Fees", "tab")
  await driver.pressButtons(/^Site supervision/, "Add payment", /^All outstanding/, "Save payment")
  await captureFailure(driver, "failed-payment")
  await driver.pressButtons("Back", /didn't sync/)
  await driver.captureScreen("failed-uploads")
  await driver.pressControl("Back")
}

async function captureFailure(driver: Driver, name: string): Promise<void> {
  await driver.waitForText("Failed · Retry")
  await driver.captureScreen(name)
}

async function captureDeletedRecords(driver: Driver): Promise<void> {
  const owner = await signInMember()
  const snag = await findRecord(owner, "snag", "Stain by switch plate")
  await driver.pressControl("Snags", "tab")
  await driver.pressControl(/Stain by switch plate/)
  await owner.sendJson("DELETE", `/snags/${snag.id}`)
  await driver.waitForText("This snag was deleted")
  await driver.captureScreen("deleted-snag")

  await driver.pressControl("Go back")
  await owner.sendJson("DELETE", `/projects/${snag.projectId}`)
  await driver.waitForText("This project was deleted")
  await driver.captureScreen("deleted-project")
}
