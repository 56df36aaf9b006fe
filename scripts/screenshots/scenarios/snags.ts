import { getDemoPhotoPath } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.pressControl(/^Hill Street Café/)
  await driver.pressControl("Snags", "tab")
  await driver.captureScreen("snags-empty")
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
  await captureContractorImage(driver)
  await driver.setOffline(true)
  await driver.chooseFiles("Gallery", [getDemoPhotoPath("snag-tile-after")])
  await driver.waitForText("1 of 5")
  await driver.captureScreen("snag-after-photo")
  await driver.pressControl("Close")
  await driver.captureScreen("snag-closed")
  await driver.pressControl("Back")

  await driver.pressControl("New snag")
  await driver.chooseFiles("Gallery", [getDemoPhotoPath("snag-paint-before")])
  await driver.waitForText("1 of 5")
  await driver.fillField("Description", "Paint drips on the skirting")
  await driver.pressControl("Hall")
  await driver.pressControl("Fine Coat Painters")
  await driver.captureScreen("snag-new")
}

/** The browser's share stand-in opens the file, which this shows over the app instead. */
async function captureContractorImage(driver: Driver): Promise<void> {
  await driver.page.evaluate(() => {
    window.open = (url) => {
      const image = Object.assign(new Image(), { src: url, alt: "Shared image" })
      image.style.cssText =
        "position:fixed;inset:0;width:100%;height:100%;object-fit:contain;background:gray"
      document.body.append(image)
      return null
    }
  })
  await driver.pressControl("Send to contractor")
  const image = driver.page.getByAltText("Shared image")
  await image.waitFor()
  await driver.captureScreen("snag-contractor-image")
  await image.evaluate((element) => element.remove())
}
