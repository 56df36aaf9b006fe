import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.pressButtons("Menu", "Settings", "Delete my data", "Export your projects first")
  await driver.captureScreen("export-picker")
  await driver.pressButtons("Close", "Close")
  await driver.pressControl("Menu")
  await driver.pressControl("Projects")

  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl("Snags", "tab")
  await driver.captureScreen("snags")
  await driver.pressControl("Send snag list")
  await driver.captureScreen("snag-lists")
  // An unanswered request keeps the progress on screen.
  await driver.page.route("**/reports/snags*", () => {})
  await driver.pressControl(/^Level Tiling/)
  await driver.captureScreen("progress")
  await driver.pressControl("Cancel")
  await driver.pressControl("Close")

  await driver.setOffline(true)
  await driver.pressControl("Project options")
  await driver.captureScreen("project-menu")
  await driver.pressControl("Fee statement")
  await driver.captureScreen("offline")
  await driver.pressControl("Close")

  await driver.pressControl("Edit project")
  await driver.pressControl("Delete project")
  await driver.captureScreen("delete-project")
  await driver.pressControl("Cancel")
  await driver.pressControl("Handed over", "radio")
  await driver.pressControl("Continue")
  await driver.pressControl("Save changes")
  await driver.captureScreen("handover")
  await driver.pressControl("Share handover pack")
  await driver.captureScreen("unsynced")

  await driver.pressButtons("Close", "Done", "Back", "Add project")
  await driver.fillField("Project name", "Garden Flat")
  await driver.fillField("Client name", "Banyan Court")
  await driver.pressButtons("Create project", "Project options", "Fee statement")
  await driver.captureScreen("project-unsynced")
  await driver.pressButtons("Close", "Snag list")
  await driver.captureScreen("snag-lists-empty")
}
