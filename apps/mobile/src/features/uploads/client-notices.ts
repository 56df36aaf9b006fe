import type { Operation, Retraction } from "@/sync/operation"

const DELETION_CODES = ["not_found", "record_deleted"]

/** With a `projectId`, the failure can refer to the project instead of the operation's record. */
function isRecordDeleted({ failure, fields }: Operation): boolean {
  return failure !== undefined && DELETION_CODES.includes(failure.code) && !("projectId" in fields)
}

/** Returns what the client still sees until `operation` has synced, if anything. */
export function getClientNotice(operation: Operation): string | null {
  return isRecordDeleted(operation) ? null : (operation.clientNotice ?? null)
}

/** Returns what has synced ahead of `operation`, if anything. A move leaves nothing else to sync. */
export function describeAppliedRetraction(operation: Operation): string | null {
  const { retraction } = operation
  if (retraction?.status !== "applied" || isRecordDeleted(operation)) return null
  return `${describeRetraction(retraction)} has already synced.`
}

/** Returns the subject of a sentence about `retraction`. */
export function describeRetraction({ body }: Retraction): string {
  if (body.removePhotoIds) return "Removing the photos"
  return body.projectId ? "Moving it" : "Hiding it from the client"
}
