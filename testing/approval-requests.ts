import { randomUUID } from "node:crypto"

import type { Records, Schemas } from "../apps/mobile/src/api/types"
import { getClientUrl, type StudioClient } from "./studio-client"

type Project = Records["project"]

/** Creates a request, with one photo for each of `labels`. */
export async function createApproval(
  member: StudioClient,
  project: Project,
  fields: Partial<Schemas["ApprovalCreate"]> = {},
  labels: string[] = [],
): Promise<Records["approval"]> {
  const id = randomUUID()
  const optionLabels: Record<string, string> = {}
  for (const label of labels) optionLabels[await member.uploadMedia("approval", id)] = label
  return member.sendJson("POST", "/approvals", {
    id,
    projectId: project.id,
    type: "material",
    title: "Bar counter finish",
    description: "",
    photoIds: Object.keys(optionLabels),
    optionLabels,
    ...fields,
  })
}

export function getRequestUrl(project: Project, approval: { id: string }): string {
  return `${getClientUrl(project)}/approvals/${approval.id}`
}

export function postDecision(
  project: Project,
  approval: { id: string },
  fields: Partial<Schemas["DecisionForm"]> = {},
): Promise<Response> {
  return fetch(getRequestUrl(project, approval), {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: new URLSearchParams({ decision: "approved", ...fields }).toString(),
  })
}
