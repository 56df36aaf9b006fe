import type { OwnerType, RecordType } from "@/api/types"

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

/** Returns `record` with `fields` set and `photoChanges` applied to its `photoIds`. */
export function applyEdit(record: Fields, fields: Fields, photoChanges: PhotoChanges): Fields {
  const { addPhotoIds = [], removePhotoIds = [] } = photoChanges
  const edited = { ...record, ...fields }
  if (addPhotoIds.length > 0 || removePhotoIds.length > 0) {
    const photoIds = new Set([...(record.photoIds as string[]), ...addPhotoIds])
    edited.photoIds = [...photoIds].filter((photoId) => !removePhotoIds.includes(photoId))
  }
  return edited
}
