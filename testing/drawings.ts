import { randomUUID } from "node:crypto"
import path from "node:path"

import type { Records, Schemas } from "../apps/mobile/src/api/types"
import { DEMO_MEDIA_DIRECTORY } from "./sandbox"
import type { StudioClient } from "./studio-client"

export const REVISION_A_PATH = getDemoDrawingPath("A-101 Ground Floor Plan Rev A")
export const REVISION_B_PATH = getDemoDrawingPath("A-101 Ground Floor Plan Rev B")

function getDemoDrawingPath(name: string): string {
  return path.join(DEMO_MEDIA_DIRECTORY, "drawings", `${name}.pdf`)
}

export function createDrawing(
  member: StudioClient,
  project: { id: string },
  fields: Partial<Schemas["DrawingCreate"]> = {},
): Promise<Records["drawing"]> {
  const defaults = { id: randomUUID(), sheetNumber: "A-101", title: "Ground Floor Plan" }
  return member.sendJson("POST", "/drawings", { ...defaults, projectId: project.id, ...fields })
}

export async function createRevision(
  member: StudioClient,
  drawing: { id: string },
  fields: Partial<Schemas["DrawingRevisionCreate"]> = {},
  filePath = REVISION_A_PATH,
): Promise<Records["drawingRevision"]> {
  const id = randomUUID()
  const mediaId = await member.uploadMedia("drawingRevision", id, filePath)
  const body = { id, mediaId, label: "A", isGFC: false, ...fields }
  return member.sendJson("POST", `/drawings/${drawing.id}/revisions`, body)
}
