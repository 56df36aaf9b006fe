import { randomUUID } from "node:crypto"

import { expect } from "@playwright/test"

import { createApproval, getRequestUrl, postDecision } from "../testing/approval-requests"
import { createDrawing, createRevision } from "../testing/drawings"
import { postMilestone, showFeesToClient } from "../testing/fees"
import { runDuringOutage } from "../testing/outage"
import { getSandbox } from "../testing/sandbox"
import { getClientUrl, PHOTO_PATH } from "../testing/studio-client"
import { listAccessibilityViolations, test } from "./fixtures"

test.use({ viewport: { width: 320, height: 568 } })

async function expectAccessiblePage(page, url, heading) {
  await page.goto(url)
  await expectAccessibleContent(page, heading)
}

/** `heading` proves that the intended page is open and not an error page. */
async function expectAccessibleContent(page, heading) {
  await expect(page.getByRole("heading", { name: heading })).toBeVisible()
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" })
    expect(await listAccessibilityViolations(page)).toEqual([])
  }
}

async function submitRejection(page, comment) {
  await page.getByLabel("Comment").evaluate((field, value) => {
    field.value = value
    // Laying out a megabyte of text takes seconds.
    field.hidden = true
  }, comment)
  await page.getByRole("button", { name: "Reject" }).click()
  await page.getByRole("button", { name: "Yes, reject" }).click()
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

  test("an invalid decision form", async ({ page, owner, project }) => {
    await page.goto(getRequestUrl(project, await createApproval(owner, project)))

    await submitRejection(page, "a".repeat(4001))

    await expect(page.getByRole("alert")).toBeVisible()
    await expectAccessibleContent(page, "Waiting for your approval")
  })

  test("a decision over the body limit", async ({ page, owner, project }) => {
    await page.goto(getRequestUrl(project, await createApproval(owner, project)))

    await submitRejection(page, "a".repeat(1_100_000))

    await expectAccessibleContent(page, "Your comment is too long")
  })

  test("a request that is already decided", async ({ page, owner, project }) => {
    const approval = await createApproval(owner, project)
    await page.goto(getRequestUrl(project, approval))
    await postDecision(project, approval)

    await submitRejection(page, "")

    await expectAccessibleContent(page, "Already decided")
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

  test("the privacy page", async ({ page }) => {
    await expectAccessiblePage(page, `${getSandbox().url}/privacy`, "Who sees it")
  })

  test("a failed request", async ({ page }) => {
    await page.route("**/visits", (route) => route.continue({ method: "POST" }))
    const url = `${getClientUrl({ shareToken: "unknown" })}/visits`

    await expectAccessiblePage(page, url, "That didn’t go through")
  })

  test("an outage", async ({ page }) => {
    await runDuringOutage((url) => expectAccessiblePage(page, url, "Temporarily unavailable"))
  })
})
