import { randomUUID } from "node:crypto"
import path from "node:path"

import { createApproval, getRequestUrl, postDecision } from "../../../testing/approval-requests"
import { showFeesToClient } from "../../../testing/fees"
import { runDuringOutage } from "../../../testing/outage"
import { getSandbox } from "../../../testing/sandbox"
import { getClientUrl } from "../../../testing/studio-client"
import { findRecord, signInMember } from "../demo-studio"
import type { Driver } from "../driver"

/** `long-names` has a wide logo and the longest names; `photo-counts` has no logo. */
export async function runScenario(driver: Driver): Promise<void> {
  await captureProjectPages(driver)
  await captureDecisionPages(driver)
  await captureUnbrandedPages(driver)
}

async function capturePageAndPrint(driver: Driver, name: string, url?: string): Promise<void> {
  if (url) await driver.page.goto(url)
  await driver.capturePage(name)
  await driver.capturePrint(name)
}

/** A dialog fills the viewport, which `capturePage` would make as tall as the page. */
async function captureDialog(driver: Driver, name: string): Promise<void> {
  await driver.page.setViewportSize({ width: 1440, height: 900 })
  await driver.waitForPaint()
  await driver.page.screenshot({
    path: path.join(driver.outputDirectory, `${name}.1440.light.png`),
  })
  await driver.captureScreen(name)
}

async function submitApproval(driver: Driver, comment: string): Promise<void> {
  await driver.fillField("Comment (optional)", comment)
  await driver.pressButtons("Approve", "Yes, approve")
}

async function postToPage({ page }: Driver, url: string, postData: string): Promise<void> {
  await page.route(url, (route) => route.continue({ method: "POST", postData }), { times: 1 })
  await page.goto(url)
}

async function captureProjectPages(driver: Driver): Promise<void> {
  const owner = await signInMember()
  const project = await findRecord(owner, "project", "Courtyard House")
  const clientUrl = getClientUrl(await showFeesToClient(owner, project))
  await capturePageAndPrint(driver, "project", clientUrl)
  await driver.page.getByRole("link", { name: "Photo 1 of 4" }).first().click()
  await captureDialog(driver, "photo-viewer")
  const visitPath = await driver.page.locator(".mosaic a").first().getAttribute("href")
  await capturePageAndPrint(driver, "visit", getSandbox().url + visitPath)
  for (const listName of ["visits", "drawings", "approvals", "fees"])
    await capturePageAndPrint(driver, listName, `${clientUrl}/${listName}`)
  await capturePageAndPrint(driver, "content-unavailable", `${clientUrl}/visits/${randomUUID()}`)
  const emptyProject = await owner.createProject({ name: "Banyan House" })
  await capturePageAndPrint(driver, "project-empty", getClientUrl(emptyProject))
}

async function captureDecisionPages(driver: Driver): Promise<void> {
  const owner = await signInMember()
  const project = await findRecord(owner, "project", "Courtyard House")
  const choice = await findRecord(owner, "approval", "Bar counter finish")
  await driver.page.goto(getRequestUrl(project, choice))
  await driver.pressControl("White marble", "radio")
  await capturePageAndPrint(driver, "request")
  await driver.pressControl("Approve")
  await captureDialog(driver, "confirmation")
  await driver.pressControl("Cancel")

  await submitApproval(driver, "Honed, not polished. ".repeat(200))
  await driver.waitForText("Shorten your comment")
  await capturePageAndPrint(driver, "invalid-form")
  await postDecision(project, choice, { option: choice.photoIds[1], name: "Asha Menon" })
  await submitApproval(driver, "Honed, not polished.")
  await driver.waitForText("Already decided")
  await capturePageAndPrint(driver, "already-decided")
  await capturePageAndPrint(driver, "receipt", getRequestUrl(project, choice))

  const approval = await createApproval(owner, project)
  await postToPage(driver, getRequestUrl(project, approval), "a".repeat(1_100_000))
  await capturePageAndPrint(driver, "decision-too-large")
  await owner.sendJson("POST", `/approvals/${approval.id}/withdraw`)
  await capturePageAndPrint(driver, "withdrawn", getRequestUrl(project, approval))
  await postToPage(driver, `${getClientUrl(project)}/visits`, "")
  await capturePageAndPrint(driver, "request-failed")
}

async function captureUnbrandedPages(driver: Driver): Promise<void> {
  await capturePageAndPrint(driver, "link-inactive", getClientUrl({ shareToken: "unknown" }))
  await capturePageAndPrint(driver, "privacy", `${getSandbox().url}/privacy`)
  await runDuringOutage((clientUrl) => capturePageAndPrint(driver, "outage", clientUrl))
}
