import { readFile } from "node:fs/promises"

import { expect } from "@playwright/test"

import { createDrawing, createRevision, REVISION_B_PATH } from "../testing/drawings"
import { getClientUrl, PHOTO_PATH } from "../testing/studio-client"
import { listAccessibilityViolations, test } from "./fixtures"

async function issueRevisionB(owner, project) {
  const drawing = await createDrawing(owner, project)
  await createRevision(owner, drawing, { label: "A" })
  await createRevision(owner, drawing, { label: "B", isGFC: true }, REVISION_B_PATH)
}

async function downloadLink(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("link", { name }).click(),
  ])
  return download
}

test("acceptance 6: the page shows only revision B, marked GFC", async ({
  page,
  owner,
  project,
}) => {
  await issueRevisionB(owner, project)

  await page.goto(getClientUrl(project))

  const rows = page.getByRole("region", { name: "Current drawings" }).getByRole("listitem")
  await expect(rows).toHaveText([/A-101\s+Ground Floor Plan\s+GFC\s+Rev B/])
  await expect(page.getByText("Rev A")).toHaveCount(0)
})

test("a sheet downloads unchanged, under its name", async ({ page, owner, project }) => {
  await issueRevisionB(owner, project)
  await page.goto(getClientUrl(project))

  const download = await downloadLink(page, "Download A-101 Ground Floor Plan")

  expect(download.suggestedFilename()).toBe("A-101 Ground Floor Plan Rev B GFC.pdf")
  expect((await readFile(await download.path())).equals(await readFile(REVISION_B_PATH))).toBe(true)
})

test("Download all saves a ZIP named after the project", async ({ page, owner, project }) => {
  await issueRevisionB(owner, project)
  await page.goto(getClientUrl(project))

  const download = await downloadLink(page, "Download all")

  expect(download.suggestedFilename()).toBe("Courtyard House drawings.zip")
  expect(await download.failure()).toBeNull()
})

test.describe("seven drawings with long titles, at 320 px", () => {
  test.use({ viewport: { width: 320, height: 568 } })

  test.beforeEach(async ({ page, owner, project }) => {
    for (let number = 1; number <= 7; number += 1) {
      const fields = { sheetNumber: `A-${number}`, title: "W".repeat(120) }
      const drawing = await createDrawing(owner, project, fields)
      await createRevision(owner, drawing, { isGFC: true }, PHOTO_PATH)
    }
    await page.goto(getClientUrl(project))
    await page.getByText("1 more").click()
  })

  test("expand to show the last", async ({ page }) => {
    await expect(page.getByText("A-7")).toBeVisible()
  })

  test("do not widen the page", async ({ page }) => {
    await expect(page.locator("html")).toHaveJSProperty("scrollWidth", 320)
  })

  test("meet WCAG 2.2 AA", async ({ page }) => {
    expect(await listAccessibilityViolations(page)).toEqual([])
  })
})
