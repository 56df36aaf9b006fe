import { expect } from "@playwright/test"

import { getClientUrl, PHOTO_PATH } from "../testing/studio-client"
import { listAccessibilityViolations, test } from "./fixtures"

test.use({ hasTouch: true })

test.beforeEach(async ({ page, owner, project }) => {
  await owner.createVisit(project, {}, Array(5).fill(PHOTO_PATH))
  await page.goto(getClientUrl(project))
  await page.getByRole("link", { name: "Photo 2 of 5" }).press("Enter")
})

test("the viewer opens on the chosen photo", async ({ page }) => {
  await expect(page.getByRole("dialog").getByAltText("Photo 2")).toBeInViewport({ ratio: 1 })
})

test("an arrow key shows the next photo", async ({ page }) => {
  await page.keyboard.press("ArrowRight")

  await expect(page.getByRole("dialog")).toContainText("3 of 5")
})

test("a photo beyond the mosaic loads when it is reached", async ({ page }) => {
  await page.keyboard.press("End")

  await expect(page.getByRole("dialog").getByAltText("Photo 5")).toHaveJSProperty(
    "naturalWidth",
    160,
  )
})

test("a swipe shows the next photo", async ({ page, context }) => {
  const devtools = await context.newCDPSession(page)
  const dispatchTouch = (type, touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints })

  await dispatchTouch("touchStart", [{ x: 350, y: 400 }])
  for (let x = 320; x > 40; x -= 30) await dispatchTouch("touchMove", [{ x, y: 400 }])
  await dispatchTouch("touchEnd", [])

  await expect(page.getByRole("dialog")).toContainText("3 of 5")
})

test("Escape closes the viewer and returns the focus", async ({ page }) => {
  await page.keyboard.press("Escape")

  await expect(page.getByRole("link", { name: "Photo 2 of 5" })).toBeFocused()
})

test("the viewer meets WCAG 2.2 AA", async ({ page }) => {
  expect(await listAccessibilityViolations(page)).toEqual([])
})
