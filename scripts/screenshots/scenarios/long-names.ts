import path from "node:path"

import { createApproval, getRequestUrl, postDecision } from "../../../testing/approval-requests"
import { getClientUrl, type StudioClient } from "../../../testing/studio-client"
import { findRecord, signInMember } from "../demo-studio"
import type { Driver } from "../driver"
import { captureScreenTour } from "../screen-tour"

const SUFFIX = " with the garden pavilion, guest annexe and Thiruvananthapuram terrace"

function padName(name: string, length = 120): string {
  return `${name.padEnd(length - 1, SUFFIX)}s`
}

/** Every name has its maximum length, and the logo is six times as wide as it is tall. */
export async function runScenario(driver: Driver): Promise<void> {
  const owner = await signInMember()
  const project = await findRecord(owner, "project", "Courtyard House")
  await uploadWideLogo(driver, owner)
  await renameRecords(owner, project.id)
  const demoRequest = await findRecord(owner, "approval", "Bar counter finish")
  await owner.sendJson("POST", `/approvals/${demoRequest.id}/withdraw`)
  const labels = [padName("White marble", 60), "Oak"]
  await createApproval(owner, project, { title: padName("Bar counter finish") }, labels)
  const decided = await createApproval(owner, project, { title: padName("Door handles") })
  await postDecision(project, decided, { name: padName("Asha", 80), comment: padName("Yes") })

  await driver.page.goto(getClientUrl(project))
  await driver.capturePage("client-page")
  await driver.capturePrint("client-page")
  await driver.page.goto(getRequestUrl(project, decided))
  await driver.capturePage("client-receipt")

  await driver.signIn()
  await captureScreenTour(driver)
}

async function uploadWideLogo(driver: Driver, owner: StudioClient): Promise<void> {
  const logoPath = path.join(driver.outputDirectory, "wide-logo.png")
  await driver.page.setContent(
    `<p style="width:360px;font:bold 52px/60px serif;color:#222;text-align:center">VERANDAH</p>`,
  )
  await driver.page.locator("p").screenshot({ path: logoPath, omitBackground: true })
  await owner.uploadMedia("studioLogo", owner.studioId, logoPath)
}

async function renameRecords(owner: StudioClient, projectId: string): Promise<void> {
  const drawing = await findRecord(owner, "drawing", "Ground Floor Plan")
  const snag = await findRecord(owner, "snag", "Cracked floor tile")
  const milestone = await findRecord(owner, "milestone", "Site supervision")
  const updates = {
    "/studio": { name: padName("Studio Verandah", 80) },
    [`/members/${owner.memberId}`]: { displayName: padName("Meera Rao", 80) },
    [`/projects/${projectId}`]: {
      name: padName("Courtyard House"),
      clientName: padName("Lake Road Estates"),
      siteAddress: padName("Plot 14"),
      showFeesToClient: true,
    },
    [`/drawings/${drawing.id}`]: { title: padName(drawing.title) },
    [`/snags/${snag.id}`]: {
      description: padName(snag.description),
      location: padName("Kitchen"),
      contractorName: padName(snag.contractorName),
    },
    [`/milestones/${milestone.id}`]: { name: padName(milestone.name) },
  }
  for (const [route, fields] of Object.entries(updates))
    await owner.sendJson("PATCH", route, fields)
}
