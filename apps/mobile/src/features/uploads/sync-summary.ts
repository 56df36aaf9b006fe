import type { RecordType } from "@/api/types"
import { formatCount } from "@/lib/text"
import type { Operation } from "@/sync/operation"

import { getClientNotice } from "./client-notices"

const NEW_RECORD_NOUNS: Partial<Record<RecordType, string>> = {
  project: "project",
  visit: "visit",
  drawingRevision: "sheet",
  approval: "request",
  snag: "snag",
  milestone: "milestone",
  payment: "payment",
}

export interface SyncSummary {
  state: "failed" | "visibleToClient" | "offline" | "uploading"
  message: string
}

/** Returns what the user needs to know about the unsynced `operations`, if anything. */
export function summarizeSync(operations: Operation[], isOffline: boolean): SyncSummary | null {
  const failedCount = operations.filter(({ status }) => status === "failed").length
  const notice = summarizeClientNotices(operations)
  if (failedCount > 0) {
    const message = `${formatCount(failedCount, "change")} didn't sync. ${notice ?? "Tap to see why."}`
    return { state: "failed", message }
  }
  if (notice)
    return { state: "visibleToClient", message: isOffline ? `Offline. ${notice}` : notice }

  const { count, noun } = countChanges(operations)
  const subject = formatCount(count, noun)
  if (isOffline) {
    const detail =
      operations.length === 0
        ? "You can keep working."
        : `${subject} ${count === 1 ? "is" : "are"} saved on this phone.`
    return { state: "offline", message: `Offline. ${detail}` }
  }
  const hasFiles = operations.some(({ files }) => files.length > 0)
  return hasFiles
    ? { state: "uploading", message: `Uploading ${subject}. Keep Corbel open.` }
    : null
}

function countChanges(operations: Operation[]): { count: number; noun: string } {
  // A new sheet is two operations: its drawing and its first revision.
  const referenceIds = new Set(operations.flatMap((operation) => operation.referenceIds))
  const nouns = operations
    .filter(
      ({ kind, recordType, recordId }) =>
        !(kind === "create" && recordType === "drawing" && referenceIds.has(recordId)),
    )
    .map(({ kind, recordType }) => (kind === "create" ? NEW_RECORD_NOUNS[recordType] : undefined))
  const sharedNoun = new Set(nouns).size === 1 ? nouns[0] : undefined
  return { count: nouns.length, noun: sharedNoun ?? "change" }
}

function summarizeClientNotices(operations: Operation[]): string | undefined {
  const notices = operations.flatMap((operation) => getClientNotice(operation) ?? [])
  if (notices.length <= 1) return notices[0]
  return `The client still sees ${notices.length} things you hid, moved, withdrew or removed until this syncs.`
}
