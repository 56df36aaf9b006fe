import path from "node:path"

import { getDemoClientUrl } from "../demo-studio"
import type { Driver } from "../driver"

const IMAGE_PATH = path.join(__dirname, "../../../docs/images/corbel.jpg")
const IMAGE_SIZE = { width: 2000, height: 900 }
const STYLES = `
  body { margin: 0; height: 100vh; display: flex; gap: 64px; align-items: center;
    justify-content: center; background: #e9e8e3; color: #141414; font: 600 24px Inter, Roboto, system-ui }
  figure { margin: 0 }
  figcaption { margin: 0 0 18px 12px }
  div { display: flex; gap: 22px }
  img { width: 342px; padding: 14px 4px; border-radius: 32px; background: white;
    box-shadow: 0 12px 32px #0002 }`

/** Composes the README's picture from the demo studio. */
export async function runScenario(driver: Driver): Promise<void> {
  const phone = await driver.openDevice({ deviceScaleFactor: 2 })
  await phone.signIn()
  // Reading Activity removes its banner from Projects.
  await phone.pressButtons(/new updates/, "Menu", "Projects")
  const appImages = [await captureImageTag(phone)]
  await phone.pressControl(/^Courtyard House/)
  appImages.push(await captureImageTag(phone))
  for (const tab of ["Approvals", "Snags"]) {
    await phone.pressControl(tab, "tab")
    appImages.push(await captureImageTag(phone))
  }
  await phone.page.goto(await getDemoClientUrl())
  const clientImage = await captureImageTag(phone)

  await driver.page.setViewportSize(IMAGE_SIZE)
  await driver.page.setContent(`<!doctype html><style>${STYLES}</style>
    <figure><figcaption>The studio’s app</figcaption><div>${appImages.join("")}</div></figure>
    <figure><figcaption>The client’s link</figcaption><div>${clientImage}</div></figure>`)
  await driver.page.screenshot({ path: IMAGE_PATH, quality: 82 })
}

async function captureImageTag(phone: Driver): Promise<string> {
  // The app fetches photos before it creates their elements, so `waitForPaint` cannot see them.
  await phone.page.waitForTimeout(3000)
  await phone.waitForPaint()
  return `<img src="data:image/png;base64,${(await phone.page.screenshot()).toString("base64")}">`
}
