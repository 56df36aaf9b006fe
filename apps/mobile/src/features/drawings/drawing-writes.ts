import { getErrorMessage } from "@/api/error-messages"
import type { Schemas } from "@/api/types"
import type { Collection } from "@/sync/collection"
import type { LocalFile } from "@/sync/operation"
import type { Outbox } from "@/sync/outbox"
import type { Workspace } from "@/sync/workspace"

import { formatRevisionName, getFileMime, PDF_MIME } from "./drawing-files"
import { type DrawingName, formatDrawingName } from "./drawing-naming"
import type { Drawing, DrawingNameValues, Revision } from "./drawing-rules"

export type DrawingReference = DrawingName & Pick<Drawing, "id" | "projectId">

interface NewRevision {
  id: string
  label: string
  isGFC: boolean
  /** The revision that the user saw as current. */
  expectedRevisionId: string | null
  file: LocalFile
}

const drawingCollection: Collection<"drawing"> = {
  recordType: "drawing",
  getCreatePath: () => "/drawings",
  getRecordPath: (drawing) => `/drawings/${drawing.id}`,
  isDeletable: true,
  getReferenceIds: (drawing) => [drawing.projectId],
  getTitle: formatDrawingName,
}

/** A revision references the one that it replaces, so that the outbox sends the two in order. */
export function buildRevisionCollection(
  drawing: DrawingReference,
  expectedRevisionId: string | null,
): Collection<"drawingRevision"> {
  const path = `/drawings/${drawing.id}/revisions`
  return {
    recordType: "drawingRevision",
    getCreatePath: () => path,
    getRecordPath: (revision) => `${path}/${revision.id}`,
    isDeletable: false,
    getReferenceIds: () =>
      [drawing.projectId, drawing.id, expectedRevisionId].filter((id) => id !== null),
    getTitle: (revision) => formatRevisionName(drawing, revision.label),
  }
}

export function createDrawing({ writer }: Workspace, drawing: DrawingReference): Promise<void> {
  const body = drawing satisfies Schemas["DrawingCreate"]
  const options = { changeLabel: "New drawing" }
  return writer.createRecord(drawingCollection, body, { currentRevisionId: null }, options)
}

export function createRevision(
  { writer }: Workspace,
  drawing: DrawingReference,
  { file, ...fields }: NewRevision,
): Promise<void> {
  const body = { ...fields, mediaId: file.mediaId } satisfies Schemas["DrawingRevisionCreate"]
  const serverFields = {
    ...describeFile(file),
    drawingId: drawing.id,
    uploadedAt: new Date().toISOString(),
    supersededAt: null,
  }
  const collection = buildRevisionCollection(drawing, fields.expectedRevisionId)
  const options = { files: [file], changeLabel: "New revision" }
  return writer.createRecord(collection, body, serverFields, options)
}

/** Returns the fields of a revision that depend on its file, as shown until it has synced. */
export function describeFile(
  file: LocalFile,
): Pick<Revision, "mediaId" | "fileUrl" | "mime" | "pageCount" | "hasPreview"> {
  const { mediaId } = file
  const mime = getFileMime(file)
  return {
    mediaId,
    fileUrl: `/media/${mediaId}`,
    mime,
    pageCount: 1,
    hasPreview: mime !== PDF_MIME,
  }
}

export async function renameDrawing(
  { writer, outbox, recovery, view }: Workspace,
  drawing: Drawing,
  { sheetNumber, title }: DrawingNameValues,
): Promise<void> {
  const changes = { sheetNumber: sheetNumber || null, title } satisfies Schemas["DrawingUpdate"]
  // A refused rename is now obsolete, and would block this one.
  const refusedRenames = outbox.operations.filter(
    ({ kind, recordId, status, mayBeApplied }) =>
      kind === "update" && recordId === drawing.id && status === "failed" && !mayBeApplied,
  )
  for (const { id } of refusedRenames) await recovery.discardOperation(id)
  const original = refusedRenames.length > 0 ? view.findRecord("drawing", drawing.id) : null
  const options = { changeLabel: "Renamed" }
  await writer.updateRecord(drawingCollection, original ?? drawing, changes, options)
}

export async function deleteDrawing(
  { writer, outbox, recovery }: Workspace,
  drawing: Drawing,
): Promise<void> {
  // A queued revision could be published before the delete, and a failed one can no longer sync.
  const obsoleteRevisions = outbox.operations.filter(
    ({ recordType, fields, status, mayBeApplied }) =>
      recordType === "drawingRevision" &&
      fields.drawingId === drawing.id &&
      (status === "failed" || !mayBeApplied),
  )
  await failLinkedRequests(
    outbox,
    obsoleteRevisions.map(({ recordId }) => recordId),
  )
  const clientNotice = "The client still sees the drawing you deleted until this syncs."
  const options = drawing.currentRevisionId ? { clientNotice } : {}
  await writer.deleteRecord(drawingCollection, drawing, options)
  for (const { id } of obsoleteRevisions) await recovery.discardOperation(id)
}

/** A queued request would be discarded with its revision. Failed, it waits in Uploads instead. */
async function failLinkedRequests(outbox: Outbox, revisionIds: string[]): Promise<void> {
  const failure = { code: "not_found", message: getErrorMessage("not_found") }
  for (const { id, recordType, referenceIds } of outbox.operations) {
    const otherIds = referenceIds.filter((referenceId) => !revisionIds.includes(referenceId))
    if (recordType !== "approval" || otherIds.length === referenceIds.length) continue
    await outbox.updateOperation(id, (request) => ({
      ...request,
      referenceIds: otherIds,
      status: "failed",
      failure,
    }))
  }
}
