import { closeServerSnag } from "../../../testing/snag-requests"
import { findRecord, getDemoPhotoPath, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.pressControl(/^Hill Street Café/)
  await driver.pressControl("Snags", "tab")
  await driver.captureScreen("snags-empty")
  await driver.pressButtons("Back", /^Orchard Pavilion/)
  await driver.pressControl("Snags", "tab")
  await driver.pressControl(/^Closed/, "radio")
  await driver.captureScreen("snags-none-closed")
  const owner = await signInMember()
  const { id: projectId } = await findRecord(owner, "project", "Orchard Pavilion")
  for (const snag of await owner.listRecords("snag"))
    if (snag.projectId === projectId) await closeServerSnag(owner, snag)
  await driver.pressControl("Open 0", "radio")
  await driver.captureScreen("snags-all-closed")
  await driver.pressControl("Back")

  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl("Project options")
  await driver.pressControl("Edit project")
  await driver.pressControl("Handed over", "radio")
  await driver.captureScreen("snags-handover-warning")
  await driver.pressControl("Continue")
  await driver.captureScreen("snags-handover")
  await driver.pressControl("4 snags are still open")
  await driver.captureScreen("snags")
  await driver.pressControl("Contractor")
  await driver.captureScreen("snags-filter")
  await driver.pressControl("Close")

  await driver.pressControl(/Cracked floor tile/)
  await driver.captureScreen("snag")
  await driver.pressControl("Snag options")
  await driver.captureScreen("snag-menu")
  await driver.pressControl("Delete snag")
  await driver.captureScreen("snag-delete")
  await driver.pressButtons("Cancel", "Snag options", "Edit snag")
  await driver.captureScreen("snag-edit")
  await driver.pressControl("Close")
  await showSharedImages(driver)
  await driver.pressControl("Send to contractor")
  await captureSharedImage(driver, "snag-contractor-image-landscape")
  await driver.setOffline(true)
  await driver.chooseFiles("Gallery", [getDemoPhotoPath("snag-tile-after")])
  await driver.waitForText("1 of 5")
  await driver.captureScreen("snag-after-photo")
  await driver.pressControl("Close")
  await driver.captureScreen("snag-closed")
  await driver.pressButtons("Reopen", "Reopen snag")
  await driver.captureScreen("snag-reopened")
  await driver.pressControl("Back")
  await driver.pressControl(/^Closed/, "radio")
  await driver.captureScreen("snags-closed")
  await driver.pressControl(/^Open/, "radio")

  await driver.pressButtons("New snag", "Save")
  await driver.captureScreen("snag-new-invalid")
  await driver.chooseFiles(
    "Gallery",
    ["snag-paint-before", "visit-plaster-02"].map(getDemoPhotoPath),
  )
  await driver.waitForText("2 of 5")
  await driver.fillField("Description", "Paint drips on the skirting")
  await driver.pressControl("Hall")
  await driver.pressControl("Fine Coat Painters")
  await driver.captureScreen("snag-new")

  await driver.page.context().clearPermissions()
  await driver.page.context().grantPermissions([])
  await driver.pressButtons("Save", /Paint drips/)
  await driver.captureScreen("snag-pending-camera-denied")
  await driver.pressControl("Send to contractor")
  await driver.captureScreen("snag-photo-choice")
  await driver.pressControl("Photo 2", "radio")
  await captureSharedImage(driver, "snag-contractor-image-portrait")
}

/** The browser's share stand-in opens the file, which this shows over the app instead. */
async function showSharedImages(driver: Driver): Promise<void> {
  await driver.page.evaluate(() => {
    window.open = (url) => {
      const image = Object.assign(new Image(), { src: url, alt: "Shared image" })
      image.style.cssText =
        "position:fixed;inset:0;width:100%;height:100%;object-fit:contain;background:gray"
      document.body.append(image)
      return null
    }
  })
}

async function captureSharedImage(driver: Driver, name: string): Promise<void> {
  const image = driver.page.getByAltText("Shared image")
  await image.waitFor()
  await driver.captureScreen(name)
  await image.evaluate((element) => element.remove())
}
