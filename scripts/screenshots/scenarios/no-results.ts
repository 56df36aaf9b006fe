import { createDrawing, createRevision } from "../../../testing/drawings"
import { PHOTO_PATH } from "../../../testing/studio-client"
import { findRecord, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

export async function runScenario(driver: Driver): Promise<void> {
  const owner = await signInMember()
  const project = await findRecord(owner, "project", "Courtyard House")
  // Only a long list has a search field.
  for (let number = 1; number <= 6; number++) {
    const drawing = await createDrawing(owner, project, { sheetNumber: `S-10${number}` })
    await createRevision(owner, drawing, {}, PHOTO_PATH)
  }

  await driver.signIn()
  await driver.pressControl(/^Courtyard House/)
  await driver.pressControl("Drawings", "tab")
  await driver.fillField("Find a drawing", "basement")
  await driver.captureScreen("drawings")

  await driver.pressControl("Snags", "tab")
  await driver.pressControl("Contractor")
  await driver.pressControl(/^Joinery Works/, "radio")
  await driver.pressControl("Overdue", "checkbox")
  await driver.captureScreen("snags")

  await driver.pressButtons("Back", "Menu", "Settings", /^Studio details/, /^Currency/)
  await driver.fillField("Search", "doubloon")
  await driver.captureScreen("currencies")
}
