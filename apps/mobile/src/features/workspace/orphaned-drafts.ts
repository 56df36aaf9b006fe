import type { RecordType } from "@/api/types"
import type { Workspace } from "@/sync/workspace"

/**
 * Matches the drafts that only their record's screens open, and captures that record's id. Quick
 * visit and the camera's snag do not match, because they offer another project.
 */
const RECORD_DRAFT_NAME_PATTERN = /^(?:new|edit|close|drawing)-[a-z]+[/-]([0-9a-f-]{36})$/
const DRAFT_OWNER_TYPES: RecordType[] = ["project", "visit", "snag", "drawingRevision"]

/** Removes the drafts of deleted records, except `openDraftName`, which releases their files. */
export async function removeOrphanedDrafts(
  workspace: Workspace,
  openDraftName: string,
): Promise<void> {
  const { drafts, engine } = workspace
  // Drafts outlive a sign-out, so until then a missing record may only not be downloaded yet.
  if (!engine.statusStore.getState().hasDownloaded) return
  for (const { name } of drafts.listDrafts()) {
    const recordId = RECORD_DRAFT_NAME_PATTERN.exec(name)?.[1]
    if (name !== openDraftName && recordId && isRecordDeleted(workspace, recordId))
      await drafts.removeDraft(name)
  }
}

function isRecordDeleted({ outbox, view }: Workspace, recordId: string): boolean {
  // The server can still refuse a queued delete, which restores the record.
  if (outbox.operations.some((operation) => operation.recordId === recordId)) return false
  return DRAFT_OWNER_TYPES.every((recordType) => view.findRecord(recordType, recordId) === null)
}
