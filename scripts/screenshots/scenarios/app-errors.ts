import { signInMember } from "../demo-studio"
import type { Driver } from "../driver"
import { BUNDLE_URL_PATTERN, rewriteResponses } from "../rewrite-responses"

const PROFILE_KEY = "corbel/1/profile"

export async function runScenario(driver: Driver): Promise<void> {
  await captureRenderError(await driver.openDevice())
  await captureUnreadableStorage(await driver.openDevice())
  await captureUnavailablePurchases(await driver.openDevice())
  await captureDeletedStudio(driver)
}

async function captureRenderError(driver: Driver): Promise<void> {
  // Formatting an invalid date throws during a render.
  await rewriteResponses(driver.page, "**/sync*", (body) =>
    body.replaceAll(/\d{4}-\d\d-\d\d"/g, 'invalid"'),
  )
  await driver.signIn()
  await driver.waitForText("Something went wrong")
  await driver.captureScreen("render-error")
  await driver.page.close()
}

async function captureUnreadableStorage(driver: Driver): Promise<void> {
  await driver.page.addInitScript((profileKey) => {
    Storage.prototype.getItem = new Proxy(Storage.prototype.getItem, {
      apply(getItem, storage, [key]) {
        if (key === profileKey) throw new Error(`Cannot read key=${key}`)
        return getItem.call(storage, key)
      },
    })
  }, PROFILE_KEY)
  await driver.openApp()
  await driver.waitForText("Corbel couldn't open")
  await driver.captureScreen("unreadable-storage")
  await driver.page.close()
}

async function captureUnavailablePurchases(driver: Driver): Promise<void> {
  // The production entry has no billing adapter.
  await rewriteResponses(driver.page, BUNDLE_URL_PATTERN, (bundle) =>
    bundle.replace(/billing: .*createFakeBilling.*/, "billing: null"),
  )
  const owner = await signInMember()
  await owner.setPlan("free")
  await driver.signIn()
  await driver.waitForText("Courtyard House")
  await driver.pressControl("Add project")
  await driver.fillField("Project name", "Mill Lane Bakery")
  await driver.fillField("Client name", "Mill Lane Bakery Ltd")
  await driver.pressControl("Create project")
  await driver.waitForText("Purchases are unavailable")
  await driver.captureScreen("upgrade-prompt-without-billing")

  await driver.openApp()
  await driver.pressButtons("Menu", "Settings", /^Free plan/)
  await driver.captureScreen("plan-without-billing")
  await driver.page.close()
}

async function captureDeletedStudio(member: Driver): Promise<void> {
  await member.signIn("teammate@example.com")
  await member.pressButtons(/^Courtyard House/, "Quick visit")
  await member.setOffline(true)
  await member.fillField("Note", "Pendants are live.")
  await member.pressControl("Save to Courtyard House")
  await (await signInMember()).sendJson("DELETE", "/studio")
  await member.setOffline(false)
  await member.waitForText("You're no longer in this studio")
  await member.captureScreen("studio-deleted")
}
