import { expect } from "@playwright/test"

import { postMilestone, postPayment, showFeesToClient } from "../testing/fees"
import { getClientUrl } from "../testing/studio-client"
import { listAccessibilityViolations, test } from "./fixtures"

test.beforeEach(({ owner, project }) => showFeesToClient(owner, project))

test("acceptance 9: the client sees a balance of 700.00", async ({ page, owner, project }) => {
  await postPayment(owner, await postMilestone(owner, project, { billedAmount: "1000" }), "800")
  await postMilestone(owner, project, { name: "Working drawings", billedAmount: "500" })

  await page.goto(getClientUrl(project))

  await expect(page.getByRole("region", { name: "Fees" })).toContainText("Balance 700.00")
})

test("a second page of milestones keeps the totals of all", async ({ page, owner, project }) => {
  for (let number = 1; number <= 13; number++) {
    await postMilestone(owner, project, { name: `Stage ${number}` })
  }
  await page.goto(getClientUrl(project))

  await page.getByRole("link", { name: "More milestones" }).click()

  await expect(page.getByRole("heading", { level: 3 })).toHaveText(["Stage 13"])
  await expect(page.getByText("Balance 13,000.00")).toBeVisible()
})

test.describe("a milestone with the longest name and amount, at 320 px", () => {
  const name = "<b>{{ 7*7 }}</b>".padEnd(120, "W")
  test.use({ viewport: { width: 320, height: 568 } })

  test.beforeEach(async ({ page, owner, project }) => {
    const billing = { billedAmount: "999999999999.99", billedDate: "2026-09-30" }
    await postMilestone(owner, project, { name, ...billing })
    await page.goto(getClientUrl(project))
  })

  test("shows its name as typed", async ({ page }) => {
    await expect(page.getByRole("heading", { name })).toBeVisible()
  })

  test("does not widen the page", async ({ page }) => {
    await expect(page.locator("html")).toHaveJSProperty("scrollWidth", 320)
  })

  test("meets WCAG 2.2 AA", async ({ page }) => {
    expect(await listAccessibilityViolations(page)).toEqual([])
  })
})
