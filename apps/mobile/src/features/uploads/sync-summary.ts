import { formatCount } from "@/lib/text"
import type { Operation } from "@/sync/operation"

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

  const isOnlyVisits = operations.every(
    ({ kind, recordType }) => kind === "create" && recordType === "visit",
  )
  const subject = formatCount(operations.length, isOnlyVisits ? "visit" : "change")
  if (isOffline) {
    const detail =
      operations.length === 0
        ? "You can keep working."
        : `${subject} ${operations.length === 1 ? "is" : "are"} saved on this phone.`
    return { state: "offline", message: `Offline. ${detail}` }
  }
  const hasFiles = operations.some(({ files }) => files.length > 0)
  return hasFiles
    ? { state: "uploading", message: `Uploading ${subject}. Keep Corbel open.` }
    : null
}

function summarizeClientNotices(operations: Operation[]): string | undefined {
  const notices = operations.flatMap(({ clientNotice }) => clientNotice ?? [])
  if (notices.length <= 1) return notices[0]
  return `The client still sees ${notices.length} things you hid, moved, withdrew or removed until this syncs.`
}
