import { readFile, writeFile } from "node:fs/promises"
import path from "node:path"

import { REVISION_A_PATH, REVISION_B_PATH } from "../../../testing/drawings"
import { LOGO_PATH, PHOTO_PATH } from "../../../testing/studio-client"
import { getDemoPhotoPath } from "../demo-studio"
import type { Driver } from "../driver"

const MEMBER_EMAIL = "junior@example.com"
const SYNC_TIMEOUT_MS = 120_000
const ROOMS = ["Kitchen", "Hall", "Study", "Stair", "Bedroom"]
const SHEET_TYPES = ["Plan", "Ceiling", "Tiling", "Joinery", "Lights", "Power", "Doors", "Details"]
const DEFECTS = ["Cracked tile", "Paint run", "Loose hinge", "Open joint", "Stain", "Dead socket"]
const MARBLES = ["Carrara", "Statuario", "Makrana"]

/** Runs one project from a new account to its handover, through the screens alone. */
export async function runScenario(driver: Driver): Promise<void> {
  await createStudio(driver)
  await visitTwoSites(driver)
  await issueAndReviseSet(driver)
  await requestMarbleChoice(driver)
  await logSnagsOffline(driver)
  await recordPartPayments(driver)
  await joinAndLeaveAsMember(driver)
  await handOverProject(driver)
}

async function waitForSync({ page }: Driver): Promise<void> {
  await page
    .getByRole("button", { name: /^(Uploading|Offline\.) / })
    .waitFor({ state: "hidden", timeout: SYNC_TIMEOUT_MS })
}

async function createStudio(driver: Driver): Promise<void> {
  await driver.signIn("principal@example.com")
  await driver.fillField("Studio name", "Atelier Nine")
  await driver.chooseFiles(/Add a logo/, [LOGO_PATH])
  await driver.waitForText("Change logo")
  await driver.pressControl("Create studio")
  for (const name of ["Mill Lane Bakery", "Banyan House"]) {
    await driver.pressControl("Add project")
    await driver.fillField("Project name", name)
    await driver.fillField("Client name", `${name} Ltd`)
    await driver.pressButtons("Create project", "Back")
  }
  await driver.captureScreen("01-projects")
}

async function visitTwoSites(driver: Driver): Promise<void> {
  await driver.pressButtons(/^Mill Lane Bakery/, "Quick visit")
  await driver.chooseFiles("Gallery", [getDemoPhotoPath("visit-brickwork-01")])
  await driver.waitForText("1 of 20")
  await driver.pressButtons("Save to Mill Lane Bakery", "Back", /^Banyan House/, "Quick visit")
  await driver.captureScreen("02-second-site")
  await driver.pressControl(/^Banyan House/, "radio")
  await driver.chooseFiles("Gallery", [getDemoPhotoPath("visit-finished-01")])
  await driver.waitForText("1 of 20")
  await driver.fillField("Note", "Measured the kitchen for the island top.")
  await driver.pressControl("Save to Banyan House")
  await driver.captureScreen("03-first-visit")
}

async function chooseSet(driver: Driver, label: string, filePath: string): Promise<void> {
  const buffer = await readFile(filePath)
  const files = ROOMS.flatMap((room) => SHEET_TYPES.map((type) => `${room} ${type}`)).map(
    (title, index) => ({
      name: `A-${101 + index} ${title} Rev ${label}.pdf`,
      mimeType: "application/pdf",
      buffer,
    }),
  )
  await driver.chooseFiles(/^Upload (drawings|revision)$/, files)
  await driver.waitForText("Issue 40 sheets", SYNC_TIMEOUT_MS)
}

async function issueAndReviseSet(driver: Driver): Promise<void> {
  await driver.pressControl("Drawings", "tab")
  await chooseSet(driver, "A", REVISION_A_PATH)
  await driver.pressControl("Issue 40 sheets")
  await driver.waitForText(/^40 drawings/, SYNC_TIMEOUT_MS)
  await driver.captureScreen("04-set-uploading")
  await waitForSync(driver)
  await chooseSet(driver, "B", REVISION_B_PATH)
  await driver.pressControl("Good for construction", "switch")
  await driver.captureScreen("05-set-revision")
  await driver.pressControl("Issue 40 sheets")
  await driver.waitForText(/40\sGFC/, SYNC_TIMEOUT_MS)
  await waitForSync(driver)
  await driver.captureScreen("06-set-revised")
}

async function requestMarbleChoice(driver: Driver): Promise<void> {
  await driver.pressControl("Approvals", "tab")
  await driver.pressControl("New request")
  await driver.fillField("Title", "Island marble")
  await driver.chooseFiles(
    "Gallery",
    MARBLES.map(() => getDemoPhotoPath("material-marble")),
  )
  await driver.waitForText("3 of 5")
  await driver.pressControl("Client picks one", "switch")
  for (const [index, name] of MARBLES.entries()) await driver.fillField(`Option ${index + 1}`, name)
  await driver.pressControl("Request approval")
  await driver.captureScreen("07-request")
  const sharedText = driver.page.waitForEvent("dialog").then(async (dialog) => {
    await dialog.accept()
    return dialog.message()
  })
  const [message] = await Promise.all([sharedText, driver.pressControl("Send to client")])

  const client = await driver.openDevice()
  await client.page.goto(/http\S+/.exec(message)?.[0] ?? "")
  await client.pressControl("Statuario", "radio")
  await client.fillField("Your name (optional)", "Asha")
  await client.capturePage("08-client-choice")
  await client.pressButtons("Approve", "Yes, approve")
  await client.waitForText("Decision receipt")
  await client.page.close()
  await driver.waitForText("Asha chose Statuario")
  await driver.captureScreen("09-decision")
  await driver.pressControl("Back")
}

async function logSnagsOffline(driver: Driver): Promise<void> {
  await driver.setOffline(true)
  await driver.pressControl("Snags", "tab")
  await driver.pressControl("New snag")
  await driver.fillField("Contractor", "Level Builders")
  let savedCount = 0
  for (const room of ROOMS) {
    await driver.fillField("Location", room)
    for (const defect of DEFECTS) {
      await driver.chooseFiles("Gallery", [PHOTO_PATH])
      await driver.waitForText("1 of 5")
      await driver.fillField("Description", defect)
      await driver.pressControl("Save and add another")
      await driver.waitForText(new RegExp(`^${++savedCount} snags? saved`))
    }
  }
  await driver.captureScreen("10-snag-form")
  await driver.pressControl("Close")
  await driver.captureScreen("11-snags-offline")
  await driver.setOffline(false)
  await waitForSync(driver)
}

async function recordPartPayments(driver: Driver): Promise<void> {
  await driver.pressControl("Fees", "tab")
  await driver.pressControl("Add milestone")
  await driver.fillField("Milestone name", "Working drawings")
  await driver.fillField("Amount billed", "12,000")
  await driver.pressButtons("Save milestone", /^Working drawings/)
  for (const amount of ["5000", "2,500.50"]) {
    await driver.pressControl("Add payment")
    await driver.fillField("Amount", amount)
    await driver.pressControl("Save payment")
  }
  await driver.waitForText("4,499.50")
  await driver.captureScreen("12-part-payments")
  await driver.pressButtons("Back", "Back")
}

async function joinAndLeaveAsMember(driver: Driver): Promise<void> {
  await driver.pressButtons("Menu", "Settings", /^Team/, "Invite someone")
  await driver.fillField("Their email", MEMBER_EMAIL)
  await driver.pressControl("Send invitation")
  await driver.waitForText("Invitation sent")
  await driver.captureScreen("13-invited")

  const member = await driver.openDevice()
  await member.signIn(MEMBER_EMAIL)
  await member.pressControl("Join Atelier Nine")
  await member.waitForText("Banyan House")
  await member.captureScreen("14-member-projects")
  await member.pressControl(/^Banyan House/)
  await member.pressControl("Snags", "tab")
  await member.pressControl(/#1 /)
  await member.chooseFiles("Gallery", [getDemoPhotoPath("snag-tile-after")])
  await member.pressControl("Close")
  await member.waitForText("Closed on site")
  await waitForSync(member)

  await member.openApp()
  await member.pressButtons("Menu", "Settings", "Leave studio", "Leave")
  await member.waitForText("You've left Atelier Nine", SYNC_TIMEOUT_MS)
  await member.captureScreen("15-member-left")
  await member.page.close()
  await driver.pressButtons(/^Regenerate client links/, "Regenerate links")
  await driver.waitForText("New links ready to share")
  await driver.pressButtons("Back", "Menu", "Projects")
  await driver.captureScreen("16-owner-projects")
}

async function handOverProject(driver: Driver): Promise<void> {
  await driver.pressButtons(/^Banyan House/, "Project options", "Hand over")
  await driver.captureScreen("17-handover-warning")
  // Sharing before the new status has synced would ask for a confirmation.
  await Promise.all([
    driver.page.waitForResponse((response) => response.request().method() === "PATCH"),
    driver.pressButtons("Continue", "Hand over project"),
  ])
  await driver.captureScreen("18-handover-pack")
  await driver.page.route("**/reports/handover*", async (route) => {
    const response = await route.fetch({ timeout: SYNC_TIMEOUT_MS })
    await writeFile(path.join(driver.outputDirectory, "handover-pack.pdf"), await response.body())
    await route.fulfill({ response })
  })
  await driver.pressControl("Share handover pack")
  await driver.findControl("Cancel").waitFor()
  await driver.findControl("Done").click({ timeout: SYNC_TIMEOUT_MS })
  await driver.captureScreen("19-handed-over")
  await driver.pressControl("Back")
  await driver.captureScreen("20-projects")
}
