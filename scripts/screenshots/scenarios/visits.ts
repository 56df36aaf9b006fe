import { getDemoPhotoPath } from "../demo-studio"
import type { Driver } from "../driver"

const PHOTO_NAMES = [
  "visit-finished-01",
  "visit-finished-02",
  "visit-finished-03",
  "visit-plaster-01",
]

const EMPTY_FILE = { name: "scan.jpg", mimeType: "image/jpeg", buffer: Buffer.alloc(0) }

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.waitForText("Courtyard House")
  await driver.captureScreen("projects")
  await driver.pressControl("Menu")
  await driver.captureScreen("drawer")
  await driver.pressControl("Projects")

  await driver.pressControl(/^Courtyard House/)
  await driver.captureScreen("visits")
  await driver.pressControl("Share link")
  await driver.captureScreen("share-link")
  await driver.pressControl(/Regenerate link/)
  await driver.captureScreen("share-link-regenerate")
  await driver.pressControl("Cancel")
  await driver.pressControl("Close")

  await driver.pressControl(/Island top fitted/)
  await driver.captureScreen("visit")
  await driver.pressControl("Photo 2 of 4")
  await driver.captureScreen("photo-viewer")
  await driver.pressControl("Close")
  await driver.pressControl("Edit visit")
  await driver.captureScreen("visit-edit")
  await driver.pressControl("Close")
  await driver.pressControl("Visit options")
  await driver.captureScreen("visit-menu")
  await driver.pressControl("Move to another project")
  await driver.captureScreen("visit-move")
  await driver.pressControl(/^Hill Street Café/, "radio")
  await driver.captureScreen("visit-move-confirmation")
  await driver.pressButtons("Cancel", "Visit options", "Delete visit")
  await driver.captureScreen("visit-delete")
  await driver.pressButtons("Cancel", "Back")

  await driver.pressButtons("Quick visit", "Save to Courtyard House")
  await driver.chooseFiles("Gallery", EMPTY_FILE)
  await driver.waitForText(/wasn't added/)
  await driver.captureScreen("quick-visit-invalid")
  await driver.pressButtons("Close", "Quick visit")
  await driver.chooseFiles("Gallery", PHOTO_NAMES.map(getDemoPhotoPath))
  await driver.waitForText("4 of 20")
  await driver.fillField("Note", "Pendants are live. Final clean on Thursday.")
  await driver.captureScreen("quick-visit")
  await driver.pressControl("Close")
  await driver.captureScreen("quick-visit-leave")
  await driver.pressControl("Keep editing")
  await driver.setOffline(true)
  await driver.pressControl("Save to Courtyard House")
  await driver.captureScreen("visits-offline")

  await driver.page.context().clearPermissions()
  await driver.page.context().grantPermissions([])
  await driver.pressControl("Quick visit")
  await driver.captureScreen("quick-visit-camera-denied")
  await driver.pressControl("Close")
  await driver.pressControl("Project options")
  await driver.pressControl("Edit project")
  await driver.captureScreen("project-edit")
  await driver.pressButtons("Close", "Back")
  await captureFilingQuestions(driver)
}

async function captureFilingQuestions(driver: Driver): Promise<void> {
  await driver.pressButtons(/^Hill Street Café/, "Quick visit")
  await driver.captureScreen("quick-visit-other-project")
  await driver.pressControl(/^Courtyard House/, "radio")
  await driver.fillField("Note", "Snag walk with the tiler.")
  await driver.pressButtons("Close", "Finish later", "Quick visit")
  await driver.captureScreen("quick-visit-unfinished")
}
