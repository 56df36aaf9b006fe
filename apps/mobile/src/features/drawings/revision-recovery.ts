import type { Records } from "@/api/types"
import { type LocalFile, type Operation, resetAttempts } from "@/sync/operation"
import { listDependants } from "@/sync/ordering"
import type { Workspace } from "@/sync/workspace"

import type { DrawingSummary } from "./drawing-rules"
import { buildRevisionCollection, describeFile, type DrawingReference } from "./drawing-writes"
import { isLabelUsed, suggestNextLabel } from "./revision-labels"

export function findUnusedLabel(label: string, usedLabels: string[]): string {
  return isLabelUsed(label, usedLabels) ? suggestNextLabel(usedLabels) : label
}

/** Returns the revisions that `failed` creates or blocks, in the order they were saved. */
export function listBlockedRevisions(
  failed: Operation,
  operations: readonly Operation[],
): Operation[] {
  return [failed, ...listDependants(failed, operations)]
    .filter(({ recordType }) => recordType === "drawingRevision")
    .sort((first, second) => first.sequence - second.sequence)
}

/**
 * Queues the revisions behind the refused create `failed` on top of the confirmed revisions of
 * `target`. If `failed` creates a duplicate of `target`, the duplicate is dropped.
 */
export function rebaseRevisions(
  { outbox }: Workspace,
  failed: Operation,
  target: DrawingSummary,
): Promise<void> {
  return outbox.editOperations(async (editor) => {
    if (outbox.findOperation(failed.id)?.status !== "failed") return
    const confirmed = target.revisions.filter(({ isConfirmed }) => isConfirmed)
    const usedLabels = confirmed.map(({ label }) => label)
    let expectedRevisionId = confirmed.at(-1)?.id ?? null
    for (const operation of listBlockedRevisions(failed, outbox.operations)) {
      const label = findUnusedLabel(operation.fields.label as string, usedLabels)
      await editor.replaceOperation(
        retargetRevision(operation, target.drawing, label, expectedRevisionId),
      )
      usedLabels.push(label)
      expectedRevisionId = operation.recordId
    }
    if (failed.recordType !== "drawing") return
    const duplicates = outbox.operations.filter(({ recordId }) => recordId === failed.recordId)
    for (const { id } of duplicates.reverse()) await editor.removeOperation(id)
  })
}

function retargetRevision(
  operation: Operation,
  drawing: DrawingReference,
  label: string,
  expectedRevisionId: string | null,
): Operation {
  const collection = buildRevisionCollection(drawing, expectedRevisionId)
  const revision = {
    ...operation.fields,
    drawingId: drawing.id,
    label,
  } as Records["drawingRevision"]
  return resetAttempts({
    ...operation,
    path: collection.getCreatePath(revision),
    referenceIds: collection.getReferenceIds(revision),
    title: collection.getTitle(revision),
    body: { ...operation.body, label, expectedRevisionId },
    fields: revision,
  })
}

export function replaceRevisionFile(
  { recovery }: Workspace,
  operationId: string,
  file: LocalFile,
): Promise<void> {
  return recovery.retryOperation(operationId, (operation) => ({
    ...operation,
    body: { ...operation.body, mediaId: file.mediaId },
    fields: { ...operation.fields, ...describeFile(file) },
    files: [file],
  }))
}
