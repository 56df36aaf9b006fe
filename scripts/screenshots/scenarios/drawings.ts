import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"

import { createRevision, REVISION_B_PATH } from "../../../testing/drawings"
import { findRecord, getDemoClientUrl, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

const SHEET_NAMES = [
  "A101_Ground_Floor_Rev_C.PDF",
  "20270106 - Kitchen Elevations.pdf",
  "E-101 Lighting Layout Rev A.pdf",
  "A-102 First Floor Plan Rev A.pdf",
  "A-103 Roof Plan Rev A.pdf",
  "A-301 Section A-A.pdf",
  "A-401 Stair Details.pdf",
  "P-101 Water Supply.pdf",
]

async function chooseSet(driver: Driver, directory: string): Promise<void> {
  const sheet = await readFile(REVISION_B_PATH)
  const contents = new Map<string, Buffer | string>(SHEET_NAMES.map((name) => [name, sheet]))
  contents.set("A-100 Site Plan.pdf", sheet.subarray(0, 2000)).set("Survey.dwg", "AC1032")
  for (const [name, content] of contents) await writeFile(path.join(directory, name), content)
  const filePaths = [...contents.keys()].map((name) => path.join(directory, name))
  await driver.chooseFiles("Upload revision", filePaths)
  await driver.waitForText("Review and issue")
}

export async function runScenario(driver: Driver): Promise<void> {
  await driver.signIn()
  await driver.pressControl(/^Orchard Pavilion/)
  await driver.pressControl("Drawings", "tab")
  await driver.captureScreen("empty")
  await driver.pressControl("Back")
  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl("Drawings", "tab")
  await driver
    .findControl(/Lighting Layout/)
    .locator("img")
    .waitFor()
  await driver.captureScreen("list")
  await driver.pressControl(/Ground Floor Plan/)
  await driver.captureScreen("drawing")
  await driver.chooseFiles("Upload revision", [REVISION_B_PATH])
  await driver.fillField("Revision", "")
  await driver.pressControl("Issue sheet")
  await driver.captureScreen("review-invalid")
  await driver.fillField("Revision", "C")
  await driver.captureScreen("review-one")
  await driver.pressControl("Leave out")
  await driver.captureScreen("review-empty")
  await driver.pressButtons("Close", "Drawing options", "Rename drawing")
  await driver.fillField("Sheet number", "E-101")
  await driver.fillField("Title", "Lighting Layout")
  await driver.pressControl("Save changes")
  await driver.waitForText("Another drawing in this project")
  await driver.captureScreen("rename-invalid")
  await driver.pressButtons("Close", "Discard", "Drawing options", "Delete drawing")
  await driver.captureScreen("delete-refused")
  await driver.pressButtons("Close", "Back")

  const directory = await mkdtemp(path.join(tmpdir(), "corbel-set-"))
  await chooseSet(driver, directory).finally(() => rm(directory, { recursive: true }))
  await driver.captureScreen("review-set")
  await driver.pressControl("Leave out 1 file")
  await driver.pressControl("Issue 8 sheets")
  await driver.captureScreen("replace-gfc")
  await driver.pressControl("Go back")
  await driver.pressControl("Good for construction", "switch")
  await driver.pressControl("Issue 8 sheets")
  await driver.waitForText("damaged or incomplete")
  await driver
    .findControl(/Ground Floor Plan/)
    .locator("img")
    .waitFor()
  await driver.captureScreen("list-with-failure")
  await driver.pressControl(/Site Plan/)
  await driver.captureScreen("refused-file")

  await driver.page.goto(await getDemoClientUrl())
  await driver.capturePage("client-page")

  const otherPhone = await driver.openDevice()
  await captureDownloads(otherPhone)
  await captureChangesElsewhere(otherPhone)
}

async function captureDownloads(driver: Driver): Promise<void> {
  await driver.page.route("**/pages/*", (route) => route.fulfill({ status: 502 }))
  await driver.signIn()
  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl("Drawings", "tab")
  await driver.waitForText("Retry download")
  await driver.captureScreen("download-failed")
  // An unanswered request holds the download in progress.
  await driver.page.route("**/pages/*", () => {})
  await driver.pressControl("Retry download")
  await driver.captureScreen("downloading")
}

async function captureChangesElsewhere(driver: Driver): Promise<void> {
  await driver.pressControl(/Stair Details/)
  await driver.setOffline(true)
  await driver.chooseFiles("Upload revision", [REVISION_B_PATH])
  await driver.pressControl("Good for construction", "switch")
  await driver.pressControl("Issue sheet")
  await driver.captureScreen("drawing-pending")
  await driver.pressControl("Back")
  await driver.captureScreen("list-offline")

  const owner = await signInMember()
  await createRevision(owner, await findRecord(owner, "drawing", "A-401"), { label: "B" })
  await driver.pressControl(/Stair Details/)
  await driver.setOffline(false)
  await driver.waitForText("The client sees their Rev B")
  await driver.captureScreen("revision-conflict")

  await driver.pressButtons("Back", /Roof Plan/)
  await owner.sendJson("DELETE", `/drawings/${(await findRecord(owner, "drawing", "A-103")).id}`)
  await driver.waitForText("This drawing was deleted")
  await driver.captureScreen("drawing-deleted")
}
