import type { OwnerType, RecordType, Schemas } from "@/api/types"

export type Fields = Record<string, unknown>

/** A file in the document directory that a draft or an operation owns. */
export interface LocalFile {
  mediaId: string
  ownerType: OwnerType
  path: string
  /** The name by which the user knows a document. Photos have none. */
  displayName?: string
  /** The saved photo of which this is a marked-up copy. */
  replacedPhotoId?: string
  isUploaded?: boolean
}

export interface Failure {
  code: string
  message: string
  /** Set when one file caused the failure. */
  mediaId?: string
}

/**
 * The part of an update that takes something away from the client. It is sent on its own while the
 * update cannot be. The update repeats it, so a refusal loses nothing.
 */
export interface Retraction {
  body: Fields & PhotoChanges
  status: "unsent" | "sent" | "applied" | "refused"
}

/** One saved change to one record. It describes itself, so the sync code knows no record type. */
export interface Operation {
  /** Sent as the `Idempotency-Key`. */
  id: string
  sequence: number
  kind: "create" | "update" | "action" | "delete"
  recordType: RecordType
  recordId: string
  /** The records that this one references, before or after the change. */
  referenceIds: string[]
  path: string
  body: Fields | null
  /** What screens show until a pull confirms the change. For a create, the whole record. */
  fields: Fields
  files: LocalFile[]
  /** Names the record for the user, as in "Visit on 9 Jan". */
  title: string
  /** What the user did, as in "Edited". */
  changeLabel: string
  /** Tells the user what the client still sees until this operation has synced. */
  clientNotice?: string
  retraction?: Retraction
  /** The draft that this operation was saved from. */
  draftId?: string
  /** For a create: the path that deletes the record, if its type has one. */
  deletePath?: string
  status: "pending" | "acknowledged" | "failed"
  /** True from just before the request is sent, unless the server refuses it. */
  mayBeApplied: boolean
  attemptCount: number
  failure?: Failure
}

export type NewOperation = Omit<
  Operation,
  "id" | "sequence" | "status" | "mayBeApplied" | "attemptCount" | "failure"
>

export interface PhotoChanges {
  addPhotoIds?: string[]
  removePhotoIds?: string[]
  /** The added photos that take the index of another, instead of going last. */
  photoReplacements?: Schemas["PhotoReplacement"][]
}

export function isUnsynced(operation: Operation): boolean {
  return operation.status !== "acknowledged"
}

export function isUnsentCreate(operation: Operation): boolean {
  return operation.kind === "create" && !operation.mayBeApplied
}

export function resetAttempts(operation: Operation): Operation {
  return { ...operation, status: "pending", attemptCount: 0, failure: undefined }
}

export function mayBeRetracted({ retraction }: Operation): boolean {
  return retraction?.status === "sent" || retraction?.status === "applied"
}

export function listPhotoReplacements(files: LocalFile[]): Schemas["PhotoReplacement"][] {
  return files.flatMap(({ mediaId, replacedPhotoId }) =>
    replacedPhotoId ? { photoId: mediaId, replacedPhotoId } : [],
  )
}

/** Returns `record` with `fields` set and `photoChanges` applied to its `photoIds`. */
export function applyEdit(record: Fields, fields: Fields, photoChanges: PhotoChanges): Fields {
  const edited = { ...record, ...fields }
  if (photoChanges.addPhotoIds?.length || photoChanges.removePhotoIds?.length) {
    edited.photoIds = applyPhotoChanges(record.photoIds as string[], photoChanges)
  }
  return edited
}

/** Mirrors the server's `apply_photo_changes`. */
export function applyPhotoChanges(
  photoIds: string[],
  { addPhotoIds = [], removePhotoIds = [], photoReplacements = [] }: PhotoChanges,
): string[] {
  const allIds = [...new Set([...photoIds, ...addPhotoIds])]
  function getSortIndex(id: string): number {
    const replacedId = photoReplacements.find(({ photoId }) => photoId === id)?.replacedPhotoId
    return allIds.indexOf(replacedId && allIds.includes(replacedId) ? replacedId : id)
  }
  return allIds
    .filter((id) => !removePhotoIds.includes(id))
    .sort((first, second) => getSortIndex(first) - getSortIndex(second))
}
