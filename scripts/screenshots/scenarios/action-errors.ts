import { findRecord, getDemoPhotoPath, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

const PHOTO_PATH = getDemoPhotoPath("visit-finished-01")
const FULL_SIZE_URL_PATTERN = /\/media\/[\w-]+$/

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.waitForText("Courtyard House")
  await captureDateBanner(driver)
  await captureFullStorage(driver)
  await captureCameraFailures(driver)
  await captureMarkupStates(driver)
  await captureUnansweredRetraction(driver)
  await captureDeletedProject(driver)
}

async function addGalleryPhotos(driver: Driver, photoCount: number): Promise<void> {
  await driver.chooseFiles("Gallery", Array<string>(photoCount).fill(PHOTO_PATH))
  await driver.findControl("Mark up photo 1").waitFor()
  await driver.page.getByLabel("Adding photos").waitFor({ state: "hidden" })
}

async function resumeVisit(driver: Driver): Promise<void> {
  await driver.openApp()
  await driver.pressControl("Continue your unfinished visit")
}

async function captureDateBanner(driver: Driver): Promise<void> {
  await driver.pressControl("Quick visit")
  await addGalleryPhotos(driver, 2)
  // The browser's picker reports no EXIF, so the date is written into the stored draft.
  await driver.page.evaluate(() => {
    for (const [key, json] of Object.entries<string>(localStorage))
      localStorage.setItem(
        key,
        json.replaceAll('"mediaId":', '"captureDate":"2025-09-24","mediaId":'),
      )
  })
  await resumeVisit(driver)
  await driver.waitForText(/Photographed on/)
  await driver.captureScreen("capture-date")
}

async function captureFullStorage(driver: Driver): Promise<void> {
  await driver.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Storage is full", "QuotaExceededError")
    }
  })
  await driver.pressButtons(/^Use /, /^Save to/)
  await driver.waitForText(/Free up some space/)
  await driver.captureScreen("storage-full")
}

async function captureCameraFailures(driver: Driver): Promise<void> {
  await resumeVisit(driver)
  await driver.pressControl("Camera")
  // The viewfinder's stand-in returns its image's `src` as the captured photo.
  await driver.page.locator("img[src*=demo-media]").evaluate((image) => {
    Object.defineProperty(image, "src", { value: "", writable: true })
  })
  await driver.pressControl("Take photo")
  await driver.waitForText(/didn't take that photo/)
  await driver.captureScreen("capture-failed")
  await driver.pressControl("Done")

  await addGalleryPhotos(driver, 20)
  await driver.waitForText(/over the limit/)
  await driver.captureScreen("gallery-over-limit")
  await driver.pressControl("Gallery")
  await driver.waitForText(/The limit is/)
  await driver.captureScreen("gallery-at-limit")
  await driver.pressButtons("Camera", "Take photo")
  await driver.captureScreen("camera-at-limit")
  await driver.pressButtons("Done", "Close", "Discard")
}

async function captureMarkupStates(driver: Driver): Promise<void> {
  const { page } = driver
  await driver.pressButtons(/^Courtyard House/, /Island top fitted/, "Edit visit")
  await page.route(FULL_SIZE_URL_PATTERN, (route) => route.fulfill({ status: 500 }))
  await driver.pressControl("Mark up photo 4")
  await driver.findControl("Try again").waitFor()
  await driver.captureScreen("markup-load-failed")
  // An unanswered route holds the download.
  await page.route(FULL_SIZE_URL_PATTERN, () => {})
  await driver.pressControl("Try again")
  await page.getByLabel("Loading photo").waitFor()
  await driver.captureScreen("markup-loading")
  await page.unrouteAll({ behavior: "ignoreErrors" })

  await driver.pressButtons("Close", "Mark up photo 3")
  await driver.findControl("Photo to mark up", "img").hover()
  await page.mouse.down()
  await page.mouse.move(280, 330, { steps: 4 })
  await page.mouse.up()
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => {
      throw new Error("The canvas could not be encoded")
    }
  })
  await driver.pressControl("Save marks")
  await driver.waitForText(/couldn't be added/)
  await driver.captureScreen("markup-save-failed")
}

async function captureUnansweredRetraction(driver: Driver): Promise<void> {
  await driver.openApp()
  await driver.pressButtons(/^Courtyard House/, /Island top fitted/, "Edit visit")
  await addGalleryPhotos(driver, 1)
  // The held upload makes the hide go ahead in a request of its own, which is also held.
  await driver.page.route(/\/(media|visits\/[^/]+)$/, () => {})
  await driver.pressControl("Show to client", "switch")
  await driver.pressButtons("Save changes", /The client still sees|^Uploading/, "Discard")
  await driver.waitForText(/may already have synced/)
  await driver.captureScreen("discard-unanswered-hide")
  await driver.pressControl("Discard")
  await driver.waitForText("Everything is synced")
  await driver.page.unrouteAll({ behavior: "ignoreErrors" })
}

async function captureDeletedProject(driver: Driver): Promise<void> {
  await driver.openApp()
  await driver.pressControl("Quick visit")
  await addGalleryPhotos(driver, 2)
  await driver.fillField("Note", "Pendants are live. Final clean on Thursday.")
  await driver.setOffline(true)
  await driver.pressButtons("Save to Courtyard House", /^Offline/)

  const owner = await signInMember()
  const project = await findRecord(owner, "project", "Courtyard House")
  await owner.sendJson("DELETE", `/projects/${project.id}`)
  await driver.setOffline(false)
  await driver.waitForText(/Its project was deleted/)
  await driver.captureScreen("uploads-deleted-project")
  await driver.pressControl("Move to another project")
  await driver.pressControl(/^Hill Street Café/, "radio")
  await driver.captureScreen("uploads-move-confirmation")
}
