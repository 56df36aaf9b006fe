import type { ChangePage } from "../../../apps/mobile/src/api/types"
import { findRecord, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  await captureFirstLoad(driver)
  await capturePartialDownload(await driver.openDevice())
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

async function capturePartialDownload(driver: Driver): Promise<void> {
  // The first page holds only the projects, and the next pull is unanswered.
  await driver.page.route("**/sync*", async (route) => {
    if (new URL(route.request().url()).searchParams.get("cursor")) return
    const response = await route.fetch()
    const page = (await response.json()) as ChangePage
    const changes = page.changes.filter(({ type }) => type === "project")
    await route.fulfill({ response, json: { ...page, changes, hasMore: true } })
  })
  await driver.signIn()
  await driver.pressControl(/^Courtyard House/)
  await driver.captureScreen("first-load-visits")
  for (const name of ["Drawings", "Approvals", "Snags", "Fees"]) {
    await driver.pressControl(name, "tab")
    await driver.captureScreen(`first-load-${name.toLowerCase()}`)
  }
  await driver.pressButtons("Back", "Search")
  await driver.captureScreen("first-load-search")
  await driver.page.close()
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
  const visit = await findRecord(owner, "visit", "Island top fitted")
  await driver.pressControl("Visits", "tab")
  await driver.pressControl(/Island top fitted/)
  await owner.sendJson("DELETE", `/visits/${visit.id}`)
  await driver.waitForText("This visit was deleted")
  await driver.captureScreen("deleted-visit")

  await driver.pressControl("Go back")
  await owner.sendJson("DELETE", `/projects/${snag.projectId}`)
  await driver.waitForText("This project was deleted")
  await driver.captureScreen("deleted-project")
}
