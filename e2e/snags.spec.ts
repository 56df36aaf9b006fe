import { expect } from "@playwright/test"

import { closeServerSnag, createServerSnag } from "../testing/snag-requests"
import { getClientUrl } from "../testing/studio-client"
import { listAccessibilityViolations, test } from "./fixtures"

test("the snag summary is counts and progress only", async ({ page, owner, project }) => {
  await createServerSnag(owner, project)
  await closeServerSnag(owner, await createServerSnag(owner, project))

  await page.goto(getClientUrl(project))

  const section = page.getByRole("region", { name: "Snags" })
  await expect(section).toHaveText("Snags 1 of 2 fixed 1 open")
  await expect(section.getByRole("progressbar")).toHaveJSProperty("position", 0.5)
})

test("a project without snags has no summary", async ({ page, project }) => {
  await page.goto(getClientUrl(project))

  await expect(page.getByRole("region", { name: "Snags" })).toHaveCount(0)
})

test("the snag summary meets WCAG AA", async ({ page, owner, project }) => {
  await closeServerSnag(owner, await createServerSnag(owner, project))

  await page.goto(getClientUrl(project))

  expect(await listAccessibilityViolations(page)).toEqual([])
})
