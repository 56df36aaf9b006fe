import { randomUUID } from "node:crypto"

import { expect } from "@playwright/test"

import { createApproval, getRequestUrl, postDecision } from "../testing/approval-requests"
import { createDrawing, createRevision } from "../testing/drawings"
import { postMilestone, showFeesToClient } from "../testing/fees"
import { getClientUrl, PHOTO_PATH } from "../testing/studio-client"
import { listAccessibilityViolations, test } from "./fixtures"

test.use({ viewport: { width: 320, height: 568 } })

/** `heading` proves that `url` served the intended page and not an error page. */
async function expectAccessiblePage(page, url, heading) {
  await page.goto(url)
  await expect(page.getByRole("heading", { name: heading })).toBeVisible()
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" })
    expect(await listAccessibilityViolations(page)).toEqual([])
  }
}

test.describe("WCAG 2.2 AA holds on", () => {
  test("the list of visits", async ({ page, owner, project }) => {
    await owner.createVisit(project, {}, [PHOTO_PATH])

    await expectAccessiblePage(page, `${getClientUrl(project)}/visits`, "Site visits")
  })

  test("a visit's photos", async ({ page, owner, project }) => {
    const visit = await owner.createVisit(project, {}, [PHOTO_PATH])

    await expectAccessiblePage(page, `${getClientUrl(project)}/visits/${visit.id}`, "8 Dec")
  })

  test("the list of drawings", async ({ page, owner, project }) => {
    await createRevision(owner, await createDrawing(owner, project), { isGFC: true }, PHOTO_PATH)

    await expectAccessiblePage(page, `${getClientUrl(project)}/drawings`, "Current drawings")
  })

  test("the list of approvals", async ({ page, owner, project }) => {
    await createApproval(owner, project, { title: "Door handles" })
    await postDecision(project, await createApproval(owner, project), { decision: "rejected" })

    await expectAccessiblePage(page, `${getClientUrl(project)}/approvals`, "Door handles")
  })

  test("the list of fees", async ({ page, owner, project }) => {
    await showFeesToClient(owner, project)
    await postMilestone(owner, project)

    await expectAccessiblePage(page, `${getClientUrl(project)}/fees`, "Concept design")
  })

  test("a withdrawn request", async ({ page, owner, project }) => {
    const approval = await createApproval(owner, project)
    await owner.sendJson("POST", `/approvals/${approval.id}/withdraw`)

    await expectAccessiblePage(page, getRequestUrl(project, approval), "was withdrawn")
  })

  test("a project without content", async ({ page, project }) => {
    await expectAccessiblePage(page, getClientUrl(project), "Your site diary starts here")
  })

  test("a removed visit", async ({ page, project }) => {
    const url = `${getClientUrl(project)}/visits/${randomUUID()}`

    await expectAccessiblePage(page, url, "This is no longer here")
  })

  test("an inactive link", async ({ page }) => {
    await expectAccessiblePage(page, getClientUrl({ shareToken: "unknown" }), "no longer active")
  })
})
