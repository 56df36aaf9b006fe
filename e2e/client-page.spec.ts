import { expect } from "@playwright/test"

import { getClientUrl, LOGO_PATH, PHOTO_PATH } from "../testing/studio-client"
import { listAccessibilityViolations, test } from "./fixtures"

test("acceptance 4: the link shows the logo, studio and visit without sign-in", async ({
  page,
  owner,
  project,
}) => {
  await owner.uploadMedia("studioLogo", owner.studioId, LOGO_PATH)
  await owner.createVisit(project, { note: "Island top fitted." }, [PHOTO_PATH])

  await page.goto(getClientUrl(project))

  await expect(page.getByAltText("Studio Verandah logo")).toHaveJSProperty("naturalWidth", 400)
  await expect(page.getByRole("banner")).toHaveText("Studio Verandah")
  await expect(page.getByText("Island top fitted.")).toBeVisible()
})

test("acceptance 5: a hidden visit is gone after a refresh", async ({ page, owner, project }) => {
  const visit = await owner.createVisit(project, { note: "Island top fitted." })
  await page.goto(getClientUrl(project))
  await page.getByText("Island top fitted.").waitFor()

  await owner.sendJson("PATCH", `/visits/${visit.id}`, { visibleToClient: false })
  await page.reload()

  await expect(page.getByText("Island top fitted.")).toHaveCount(0)
})

test("acceptance 10: the old URL shows the inactive page", async ({ page, owner, project }) => {
  await owner.sendJson("POST", `/projects/${project.id}/share/regenerate`)

  await page.goto(getClientUrl(project))

  await expect(page.getByRole("heading")).toHaveText("Link no longer active")
})

test("a project without visits says what will appear", async ({ page, project }) => {
  await page.goto(getClientUrl(project))

  await expect(page.getByText("Your site diary starts here")).toBeVisible()
})

test("a note appears as typed", async ({ page, owner, project }) => {
  const note = "<script>alert(1)</script> &amp; {{ 7*7 }}\n\nदीवार 👷🏽‍♀️  مرحبا"
  await owner.createVisit(project, { note })

  await page.goto(getClientUrl(project))

  expect(await page.getByRole("article").getByRole("paragraph").innerText()).toBe(note)
})

test("the page loads without a console error", async ({ page, owner, project }) => {
  await owner.createVisit(project, {}, [PHOTO_PATH])

  await page.goto(getClientUrl(project))

  expect([...(await page.consoleMessages()), ...(await page.pageErrors())]).toEqual([])
})

test("a 120-character name fits 320 pixels", async ({ page, owner }) => {
  const project = await owner.createProject({ name: "W".repeat(120) })
  await page.setViewportSize({ width: 320, height: 568 })

  await page.goto(getClientUrl(project))

  await expect(page.locator("html")).toHaveJSProperty("scrollWidth", 320)
})

for (const colorScheme of ["light", "dark"]) {
  test(`the ${colorScheme} page meets WCAG 2.2 AA`, async ({ page, owner, project }) => {
    await owner.createVisit(project, {}, Array(5).fill(PHOTO_PATH))
    await page.emulateMedia({ colorScheme })

    await page.goto(getClientUrl(project))

    expect(await listAccessibilityViolations(page)).toEqual([])
  })
}

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false })

  test("earlier visits are on the next page", async ({ page, owner, project }) => {
    for (let day = 10; day <= 20; day++) {
      await owner.createVisit(project, { date: `2026-11-${day}`, note: `Day ${day}` })
    }
    await page.goto(getClientUrl(project))

    await page.getByRole("link", { name: "Earlier visits" }).click()

    await expect(page.getByRole("article").getByRole("paragraph")).toHaveText(["Day 10"])
  })

  test("every photo of a visit can be reached", async ({ page, owner, project }) => {
    await owner.createVisit(project, {}, Array(5).fill(PHOTO_PATH))
    await page.goto(getClientUrl(project))

    await page.getByRole("link", { name: "+2" }).click()

    await expect(page.getByAltText(/^Photo \d of 5$/)).toHaveCount(5)
  })
})
