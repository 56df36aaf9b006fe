import { getClientUrl } from "../../../testing/studio-client"
import { getDemoPhotoPath, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

const LANDSCAPE = getDemoPhotoPath("visit-finished-01")
const PORTRAIT = getDemoPhotoPath("visit-finished-03")
const PHOTO_SETS = {
  "no-photo": [],
  "one-portrait": [PORTRAIT],
  "one-landscape": [LANDSCAPE],
  "two-portraits": [PORTRAIT, PORTRAIT],
  "two-landscapes": [LANDSCAPE, LANDSCAPE],
  "twenty-mixed": Array.from({ length: 20 }, (_, index) => (index % 2 ? LANDSCAPE : PORTRAIT)),
}

/** Visits with 0, 1, 2 and 20 photos, in a studio without a logo. */
export async function runScenario(driver: Driver): Promise<void> {
  const owner = await signInMember()
  await owner.sendJson("PATCH", "/studio", { logoId: null })
  const project = await owner.createProject({ name: "Banyan House" })
  for (const [index, [note, photoPaths]] of Object.entries(PHOTO_SETS).entries())
    await owner.createVisit(project, { note, date: `2026-11-${20 - index}` }, photoPaths)

  await driver.signIn()
  await driver.pressButtons(/^Banyan House/, "Share link")
  await driver.captureScreen("share-link-without-logo")
  await driver.pressControl("Close")
  for (const note of Object.keys(PHOTO_SETS)) {
    const card = driver.findControl(new RegExp(note))
    await card.evaluate((element) => element.scrollIntoView())
    await driver.captureScreen(`${note}-card`)
    await card.click()
    await driver.captureScreen(note)
    await driver.pressControl("Back")
  }

  await driver.page.goto(getClientUrl(project))
  await driver.capturePage("client-page")
  await driver.capturePrint("client-page")
}
