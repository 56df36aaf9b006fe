import type { StudioClient } from "../../../testing/studio-client"
import { findRecord, getDemoPhotoPath, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

const PHOTO_PATHS = ["visit-finished-02", "visit-finished-03"].map(getDemoPhotoPath)

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl(/Island top fitted/)
  await driver.page.waitForLoadState("networkidle")
  await driver.pressControl("Edit visit")
  await driver.fillField("Note", "Island top fitted. Pendants go live on Tuesday.")
  await driver.setOffline(true)
  await driver.pressControl("Save changes")
  await driver.findControl("Visit options").waitFor()
  await driver.pressControl("Show to client", "switch")
  await driver.captureScreen("visit-hidden-offline")

  await driver.pressControl("Quick visit")
  await driver.chooseFiles("Gallery", PHOTO_PATHS)
  await driver.waitForText("2 of 20")
  await driver.pressControl("Save to Courtyard House")
  await driver.pressControl(/The client still sees/)
  await driver.captureScreen("uploads-offline")
  await driver.pressControl("Discard")
  await driver.captureScreen("uploads-discard")
  await driver.pressControl("Keep it")

  const owner = await signInMember()
  const visit = await findRecord(owner, "visit", "Island top fitted")
  await owner.sendJson("PATCH", `/visits/${visit.id}`, { note: "Island top fitted and sealed." })
  // An unanswered route holds the uploads in progress.
  await driver.page.route("**/media", () => {})
  await driver.setOffline(false)
  await driver.waitForText("Island top fitted and sealed.")
  await driver.captureScreen("uploads-conflict-and-progress")

  await driver.pressControl("Keep mine")
  await driver.page.unrouteAll({ behavior: "ignoreErrors" })
  await driver.openApp()
  await driver.pressControl("Menu")
  await driver.pressControl(/^Uploads/)
  await driver.waitForText("Everything is synced")
  await driver.captureScreen("uploads-empty")

  await captureRetraction(driver)
  await captureRefusedPhoto(driver)
  await captureExcessPhotos(driver)
}

/** Opens the form of the visit with `note`, and adds two photos. */
async function startEdit(driver: Driver, note: RegExp): Promise<void> {
  await driver.openApp()
  await driver.pressButtons(/^Courtyard House/, note, "Edit visit")
  await driver.chooseFiles("Gallery", PHOTO_PATHS)
  await driver.page.getByLabel("Adding photos").waitFor({ state: "hidden" })
}

async function createVisit(note: string): Promise<{ owner: StudioClient; visitId: string }> {
  const owner = await signInMember()
  const project = await findRecord(owner, "project", "Courtyard House")
  const date = new Date().toISOString().slice(0, 10)
  return { owner, visitId: (await owner.createVisit(project, { note, date })).id }
}

async function captureRetraction(driver: Driver): Promise<void> {
  const { owner, visitId } = await createVisit("Skirting painted.")
  await driver.page.route("**/media", () => {})
  await startEdit(driver, /Skirting painted/)
  await driver.pressControl("Show to client", "switch")
  await driver.pressControl("Save changes")
  await driver.waitForText(/^Uploading/)
  await driver.captureScreen("visit-uploading")
  await driver.pressControl(/^Uploading/)
  await driver.captureScreen("uploads-hidden-ahead")
  await driver.pressControl("Discard")
  await driver.captureScreen("uploads-discard-hidden-ahead")

  await owner.sendJson("DELETE", `/visits/${visitId}`)
  await driver.page.unrouteAll({ behavior: "ignoreErrors" })
  await driver.openApp()
  await driver.pressControl(/didn't sync/)
  await driver.captureScreen("uploads-deleted-record")
  await driver.pressButtons("Discard", "Discard")
  await driver.waitForText("Everything is synced")
}

async function captureRefusedPhoto(driver: Driver): Promise<void> {
  await createVisit("Doors hung.")
  await driver.page.route("**/media", (route) => route.fulfill({ status: 413 }))
  await startEdit(driver, /Doors hung/)
  await driver.pressButtons("Save changes", /didn't sync/)
  await driver.captureScreen("uploads-refused-photo")
  await driver.pressButtons("Discard", "Discard")
  await driver.waitForText("Everything is synced")
  await driver.page.unrouteAll({ behavior: "ignoreErrors" })
}

async function captureExcessPhotos(driver: Driver): Promise<void> {
  const { owner, visitId } = await createVisit("Floor polished.")
  await startEdit(driver, /Floor polished/)
  const uploads = Array.from({ length: 19 }, () => owner.uploadMedia("visit", visitId))
  await owner.sendJson("PATCH", `/visits/${visitId}`, { addPhotoIds: await Promise.all(uploads) })
  await driver.pressButtons("Save changes", /didn't sync/)
  await driver.captureScreen("uploads-excess-photos")
}
