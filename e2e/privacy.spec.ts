import { expect } from "@playwright/test"

import { getClientUrl } from "../testing/studio-client"
import { test } from "./fixtures"

test("the client page links to the privacy page", async ({ page, project }) => {
  await page.goto(getClientUrl(project))

  await page.getByRole("link", { name: "Privacy" }).click()

  await expect(page.getByRole("heading", { name: "How to have it deleted" })).toBeVisible()
})

test("the client page links to the studio's phone and email", async ({ page, owner, project }) => {
  const contactPhone = "+44 (0)20 7946-0123"
  const contactEmail = "r&d@example.com"
  await owner.sendJson("PATCH", "/studio", { contactPhone, contactEmail })

  await page.goto(getClientUrl(project))

  await expect(page.getByText(contactPhone)).toHaveAttribute("href", "tel:+442079460123")
  await expect(page.getByText(contactEmail)).toHaveAttribute("href", "mailto:r%26d@example.com")
})
