import { randomUUID } from "node:crypto"

import type { Records, Schemas } from "../apps/mobile/src/api/types"
import type { StudioClient } from "./studio-client"

export async function createServerSnag(
  member: StudioClient,
  project: { id: string },
  fields: Partial<Schemas["SnagCreate"]> = {},
): Promise<Records["snag"]> {
  const id = randomUUID()
  return member.sendJson("POST", "/snags", {
    id,
    projectId: project.id,
    description: "Cracked floor tile",
    contractorName: "Level Tiling",
    photoIds: [await member.uploadMedia("snagBefore", id)],
    ...fields,
  })
}

export async function closeServerSnag(
  member: StudioClient,
  snag: { id: string },
): Promise<Records["snag"]> {
  const photoIds = [await member.uploadMedia("snagAfter", snag.id)]
  return member.sendJson("POST", `/snags/${snag.id}/close`, { photoIds })
}
