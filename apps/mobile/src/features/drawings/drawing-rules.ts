import { z } from "zod"

import { getWorstSyncState } from "@/features/workspace/sync-states"
import { compareStrings, foldText, formatCount } from "@/lib/text"
import { buildLineSchema } from "@/lib/validation"
import type { LocalRecord, SyncState } from "@/sync/record-view"

import {
  buildIdentityKey,
  buildSortKey,
  type DrawingName,
  formatDrawingName,
  normalizeSheetNumber,
} from "./drawing-naming"
import { MAX_LABEL_LENGTH } from "./revision-labels"

export type Drawing = LocalRecord<"drawing">
export type Revision = LocalRecord<"drawingRevision">

export const drawingNameSchema = z.object({
  sheetNumber: buildLineSchema(40),
  title: buildLineSchema(120).min(1, "Enter a title."),
})
export const revisionFormSchema = drawingNameSchema.extend({
  label: buildLineSchema(MAX_LABEL_LENGTH).min(1, "Enter a revision."),
})

export type DrawingNameValues = z.infer<typeof drawingNameSchema>
export type RevisionFormValues = z.infer<typeof revisionFormSchema>

export interface DrawingSummary {
  id: string
  drawing: Drawing
  /** Oldest first, without the revisions that failed to sync. */
  revisions: Revision[]
  current: Revision | undefined
  /** The worst state among the drawing and all of its revisions. */
  syncState: SyncState
}

/** Returns the drawings in sheet order. `revisions` has its unconfirmed records in outbox order. */
export function summarizeDrawings(drawings: Drawing[], revisions: Revision[]): DrawingSummary[] {
  const sortedDrawings = drawings
    .map((drawing) => ({ drawing, sortKey: buildSortKey(drawing) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ drawing }) => drawing)
  return buildSummaries(sortedDrawings, revisions)
}

/** Returns the drawings that `isListed` accepts, without the cost of sorting them. */
export function selectListedDrawings(drawings: Drawing[], revisions: Revision[]): Drawing[] {
  return buildSummaries(drawings, revisions)
    .filter(isListed)
    .map(({ drawing }) => drawing)
}

function buildSummaries(drawings: Drawing[], revisions: Revision[]): DrawingSummary[] {
  const revisionsByDrawingId = new Map(drawings.map(({ id }) => [id, [] as Revision[]]))
  for (const revision of revisions) revisionsByDrawingId.get(revision.drawingId)?.push(revision)
  return drawings.map((drawing) =>
    summarizeDrawing(drawing, revisionsByDrawingId.get(drawing.id) ?? []),
  )
}

function summarizeDrawing(drawing: Drawing, allRevisions: Revision[]): DrawingSummary {
  // An unconfirmed revision has the phone's time, which cannot be compared with the server's.
  const revisions = [
    ...allRevisions
      .filter(({ isConfirmed }) => isConfirmed)
      .sort((first, second) => compareStrings(first.uploadedAt, second.uploadedAt)),
    ...allRevisions.filter(({ isConfirmed, syncState }) => !isConfirmed && syncState !== "failed"),
  ]
  const syncState = getWorstSyncState([drawing, ...allRevisions])
  return { id: drawing.id, drawing, revisions, current: revisions.at(-1), syncState }
}

/** Returns the latest revision that the server has. Only such a revision has pages and pins. */
export function findIssuedRevision({ revisions }: DrawingSummary): Revision | undefined {
  return revisions.filter(({ isConfirmed }) => isConfirmed).at(-1)
}

export function findDrawingByName(
  summaries: DrawingSummary[],
  name: DrawingName,
  excludedId?: string,
): DrawingSummary | undefined {
  const key = buildIdentityKey(name)
  return summaries.find(({ id, drawing }) => id !== excludedId && buildIdentityKey(drawing) === key)
}

export function filterDrawings(summaries: DrawingSummary[], query: string): DrawingSummary[] {
  const words = foldText(query).split(/\s+/).filter(Boolean)
  if (words.length === 0) return summaries
  return summaries.filter(({ drawing, current }) => {
    const terms = [formatDrawingName(drawing), normalizeSheetNumber(drawing)]
    const text = foldText([...terms, current?.isGFC ? "GFC" : ""].join(" "))
    return words.every((word) => text.includes(word))
  })
}

/** "3 drawings · 2 GFC". */
export function formatDrawingCounts(summaries: DrawingSummary[]): string {
  const gfcCount = summaries.filter(({ current }) => current?.isGFC).length
  return formatCount(summaries.length, "drawing") + (gfcCount > 0 ? ` · ${gfcCount}\u00a0GFC` : "")
}

export function listApprovalStatuses(
  { revisions }: DrawingSummary,
  approvals: LocalRecord<"approval">[],
): LocalRecord<"approval">["status"][] {
  return approvals
    .filter(({ revisionId }) => revisions.some(({ id }) => id === revisionId))
    .map(({ status }) => status)
}

/**
 * False for a drawing whose only revision was discarded. It is not deleted, because a teammate can
 * have issued a revision that this phone has not pulled. The next upload with its name reuses it.
 */
export function isListed({ revisions, syncState }: DrawingSummary): boolean {
  return revisions.length > 0 || syncState !== "synced"
}
