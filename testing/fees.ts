import { randomUUID } from "node:crypto"

import type { Records, Schemas } from "../apps/mobile/src/api/types"
import type { StudioClient } from "./studio-client"

export function postMilestone(
  member: StudioClient,
  project: { id: string },
  fields: Partial<Schemas["MilestoneCreate"]> = {},
): Promise<Records["milestone"]> {
  const defaults = { name: "Concept design", billedAmount: "1000", receivedAmount: "0" }
  const body = { id: randomUUID(), projectId: project.id, ...defaults, ...fields }
  return member.sendJson("POST", "/milestones", body)
}

export function postPayment(
  member: StudioClient,
  milestone: { id: string },
  amount: string,
): Promise<Records["milestone"]> {
  const body = { amount, date: "2026-12-08" }
  return member.sendJson("POST", `/milestones/${milestone.id}/payments`, body)
}

export function showFeesToClient(
  member: StudioClient,
  project: { id: string },
): Promise<Records["project"]> {
  return member.sendJson("PATCH", `/projects/${project.id}`, { showFeesToClient: true })
}
