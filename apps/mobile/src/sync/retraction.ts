import {
  isUnsynced,
  type Operation,
  type PhotoChanges,
  resetAttempts,
  type Retraction,
} from "./operation"

/** The retraction's `Idempotency-Key`, which also identifies its retry delay. */
export function getRetractionId({ id }: Operation): string {
  return `${id}/retraction`
}

/** Returns whether `operation` has an outstanding retraction that can precede `operations`. */
export function canRetract(operation: Operation, operations: readonly Operation[]): boolean {
  const { retraction, recordId, sequence, mayBeApplied } = operation
  // After the update itself, a retraction could undo a teammate's later edit.
  if (!retraction || mayBeApplied) return false
  if (retraction.status === "applied" || retraction.status === "refused") return false
  return !operations.filter(isUnsynced).some((other) => {
    if (other.kind === "create" && other.recordId === retraction.body.projectId) return true
    const isEarlier = other.recordId === recordId && other.sequence < sequence
    return isEarlier && dependsOn(retraction, other)
  })
}

function dependsOn({ body }: Retraction, earlier: Operation): boolean {
  const fieldNames = Object.keys(earlier.fields)
  if ("projectId" in body) {
    // The destination's client must not see what the earlier edit corrects or removes.
    return fieldNames.length > 0 || listRemovedPhotoIds(earlier).length > 0
  }
  return (
    fieldNames.some((name) => name in body) ||
    earlier.files.some(({ mediaId }) => body.removePhotoIds?.includes(mediaId))
  )
}

export function setRetractionStatus(operation: Operation, status: Retraction["status"]): Operation {
  return { ...operation, retraction: operation.retraction && { ...operation.retraction, status } }
}

/** An update that consists of its retraction is acknowledged with it. */
export function acknowledgeRetraction(operation: Operation): Operation {
  const body = operation.retraction?.body ?? {}
  const retracted = { ...setRetractionStatus(operation, "applied"), clientNotice: undefined }
  const isComplete =
    operation.files.length === 0 &&
    Object.keys(operation.fields).every((name) => name in body) &&
    listRemovedPhotoIds(operation).every((photoId) => body.removePhotoIds?.includes(photoId))
  return isComplete
    ? { ...resetAttempts(retracted), status: "acknowledged", mayBeApplied: true }
    : retracted
}

function listRemovedPhotoIds({ body }: Operation): string[] {
  const photoChanges: PhotoChanges = body ?? {}
  return photoChanges.removePhotoIds ?? []
}
