import { expect } from "@playwright/test"

import { createApproval, getRequestUrl, postDecision } from "../testing/approval-requests"
import { getClientUrl } from "../testing/studio-client"
import { test as base, listAccessibilityViolations } from "./fixtures"

const test = base.extend({
  async approval({ owner, project }, provide) {
    await provide(await createApproval(owner, project, {}, ["White marble", "Oak veneer"]))
  },
})

test.beforeEach(async ({ page, project, approval }) => {
  await page.goto(`${getClientUrl(project)}#approval-${approval.id}`)
})

function clickButton(page, name) {
  return page.getByRole("button", { name, exact: true }).click()
}

async function approveOption(page) {
  await page.getByRole("radio", { name: "Oak veneer" }).check()
  await clickButton(page, "Approve")
}

test("acceptance 7: approving records the choice with the date", async ({
  page,
  owner,
  approval,
}) => {
  await approveOption(page)
  await clickButton(page, "Yes, approve")

  await expect(page.getByRole("heading", { name: "Decision receipt" })).toBeVisible()
  expect(await owner.listRecords("approval")).toMatchObject([
    { status: "approved", chosenPhotoId: approval.photoIds[1], respondedAt: expect.any(String) },
  ])
})

test("acceptance 7: a second attempt shows Already decided", async ({
  page,
  project,
  approval,
}) => {
  await postDecision(project, approval, { option: approval.photoIds[0] })

  await approveOption(page)
  await clickButton(page, "Yes, approve")

  await expect(page.getByRole("heading", { name: "Already decided" })).toBeVisible()
})

test("the confirmation names the option and says that the decision is final", async ({ page }) => {
  await approveOption(page)

  await expect(page.getByRole("dialog")).toContainText(
    "Approve Oak veneer for “Bar counter finish”? Your decision is final.",
  )
})

test("a cancelled approval can be followed by a rejection", async ({ page, owner }) => {
  await approveOption(page)
  await clickButton(page, "Cancel")

  await clickButton(page, "Reject")
  await clickButton(page, "Yes, reject")

  await expect.poll(() => owner.listRecords("approval")).toMatchObject([{ status: "rejected" }])
})

test("an option can be enlarged", async ({ page }) => {
  await page.getByRole("link", { name: "Enlarge Oak veneer" }).click()

  await expect(page.getByRole("dialog")).toContainText("Bar counter finish · 2 of 2")
})

for (const colorScheme of ["light", "dark"]) {
  test(`the form, confirmation and receipt pass axe in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme })
    const violations = await listAccessibilityViolations(page)
    await approveOption(page)
    violations.push(...(await listAccessibilityViolations(page)))
    await clickButton(page, "Yes, approve")
    await page.getByRole("button", { name: "Print receipt" }).waitFor()
    violations.push(...(await listAccessibilityViolations(page)))

    expect(violations).toEqual([])
  })
}

test("long text does not widen the request or its receipt at 320 px", async ({
  page,
  owner,
  project,
}) => {
  const text = "W".repeat(120)
  const approval = await createApproval(owner, project, { title: text }, [text, "Oak veneer"])
  const measureWidth = () => page.evaluate(() => document.documentElement.scrollWidth)
  await page.setViewportSize({ width: 320, height: 568 })

  await page.goto(getRequestUrl(project, approval))
  const requestWidth = await measureWidth()
  await postDecision(project, approval, { option: approval.photoIds[0], name: text })
  await page.reload()

  expect([requestWidth, await measureWidth()]).toEqual([320, 320])
})

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false })

  test("approving leads to the receipt", async ({ page }) => {
    await page.getByLabel("Comment").fill("Matt finish.\nNo gloss.")

    await approveOption(page)

    await expect(page.getByRole("definition")).toContainText([
      "Approved",
      "Oak veneer",
      "No gloss.",
    ])
  })

  test("rejecting needs no option", async ({ page }) => {
    await clickButton(page, "Reject")

    await expect(page.getByRole("definition")).toContainText(["Rejected"])
  })

  test("Enter in the name field does not approve", async ({ page }) => {
    await page.getByRole("radio", { name: "Oak veneer" }).check()
    await page.getByLabel("Your name").press("Enter")

    await clickButton(page, "Reject")

    await expect(page.getByRole("definition")).toContainText(["Rejected"])
  })
})
