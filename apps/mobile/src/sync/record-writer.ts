import type { Records, RecordType } from "@/api/types"

import type { Collection } from "./collection"
import type { Draft, Drafts } from "./drafts"
import { ignoreStorageError } from "./member-storage"
import {
  applyEdit,
  type Fields,
  isUnsentCreate,
  listPhotoReplacements,
  type LocalFile,
  type NewOperation,
  type Operation,
  type PhotoChanges,
  resetAttempts,
} from "./operation"
import { listDependants } from "./ordering"
import type { Outbox } from "./outbox"

export interface SaveOptions {
  /** The draft being saved. The operation takes over its files, and the draft is removed. */
  draft?: Draft
  files?: LocalFile[]
  changeLabel?: string
  clientNotice?: string
  /** For an update: the `PATCH` body of its `Retraction`. */
  retractionBody?: Fields
}

/** The fields that the server sets, with the values to show until it has. */
type ServerFields<Type extends RecordType, Body> = Omit<
  Records[Type],
  keyof Body | "createdAt" | "updatedAt"
>

interface Action<Type extends RecordType> {
  /** The path segment below the record, as in `close`. */
  name: string
  body?: Fields
  fields: Partial<Records[Type]>
}

type OperationBase = Omit<NewOperation, "kind" | "path" | "body" | "fields">

/** Saves changes to the outbox. A save is one storage write, and rejects if that write fails. */
export class RecordWriter {
  constructor(
    private readonly outbox: Outbox,
    private readonly drafts: Drafts,
  ) {}

  async createRecord<Type extends RecordType, Body extends { id: string }>(
    collection: Collection<Type>,
    body: Body,
    serverFields: ServerFields<Type, Body>,
    options: SaveOptions = {},
  ): Promise<void> {
    const now = new Date().toISOString()
    const fields: Fields = { createdAt: now, updatedAt: now, ...serverFields, ...body }
    const record = fields as Records[Type]
    const base = describeOperation(collection, record, { changeLabel: "New", ...options })
    const path = collection.getCreatePath(record)
    const deletePath = collection.isDeletable ? collection.getRecordPath(record) : undefined
    await this.outbox.editOperations((editor) =>
      editor.appendOperation({ ...base, kind: "create", path, body, fields, deletePath }),
    )
    await this.removeSavedDraft(options)
  }

  /** Saves those `values` that differ from `original`, the record as the user saw it. */
  async updateRecord<Type extends RecordType>(
    collection: Collection<Type>,
    original: Records[Type],
    values: Partial<Records[Type]> & PhotoChanges,
    options: SaveOptions = {},
  ): Promise<void> {
    const update = buildUpdate(collection, original, values, options)
    await this.outbox.editOperations(async (editor) => {
      if (!update) return
      // An action sets no editable field, so the edit can move ahead of it.
      const latest = this.listOperations(original.id)
        .filter(({ kind }) => kind !== "action")
        .at(-1)
      if (latest && isUnsentCreate(latest)) await editor.replaceOperation(mergeEdit(latest, update))
      else await editor.appendOperation(update)
    })
    await this.removeSavedDraft(options)
  }

  async runAction<Type extends RecordType>(
    collection: Collection<Type>,
    record: Records[Type],
    { name, body, fields }: Action<Type>,
    options: SaveOptions = {},
  ): Promise<void> {
    const base = describeOperation(collection, record, options)
    const path = `${collection.getRecordPath(record)}/${name}`
    await this.outbox.editOperations((editor) =>
      editor.appendOperation({ ...base, kind: "action", path, body: body ?? null, fields }),
    )
    await this.removeSavedDraft(options)
  }

  deleteRecord<Type extends RecordType>(
    collection: Collection<Type>,
    record: Records[Type],
    options: SaveOptions = {},
  ): Promise<void> {
    return this.outbox.editOperations(async (editor) => {
      const create = this.listOperations(record.id).find(isUnsentCreate)
      const unsent = create ? [create, ...listDependants(create, this.outbox.operations)] : []
      const unsentIds = unsent.filter(isUnsentCreate).map(({ recordId }) => recordId)
      // A synced visit that was moved into an unsent project still needs the server to delete it.
      if (create && unsent.every(({ recordId }) => unsentIds.includes(recordId))) {
        for (const { id } of unsent.reverse()) await editor.removeOperation(id)
        return
      }

      const base = describeOperation(collection, record, { changeLabel: "Deleted", ...options })
      const path = collection.getRecordPath(record)
      const failed = this.listOperations(record.id).filter(({ status }) => status === "failed")
      await editor.appendOperation({ ...base, kind: "delete", path, body: null, fields: {} })
      // A failed change to the record is now obsolete, and a failed create would block the delete.
      for (const { id } of failed) await editor.removeOperation(id).catch(ignoreStorageError)
    })
  }

  private listOperations(recordId: string): Operation[] {
    return this.outbox.operations.filter((operation) => operation.recordId === recordId)
  }

  private async removeSavedDraft({ draft }: SaveOptions): Promise<void> {
    // If this fails, the next launch recognises the draft as saved by its id.
    if (draft) await this.drafts.removeDraft(draft.name).catch(ignoreStorageError)
  }
}

function describeOperation<Type extends RecordType>(
  collection: Collection<Type>,
  record: Records[Type],
  { draft, files, changeLabel = "Edited", clientNotice }: SaveOptions,
): OperationBase {
  return {
    recordType: collection.recordType,
    recordId: record.id,
    referenceIds: collection.getReferenceIds(record),
    title: collection.getTitle(record),
    files: files ?? draft?.files ?? [],
    draftId: draft?.id,
    changeLabel,
    clientNotice,
  }
}

function buildUpdate<Type extends RecordType>(
  collection: Collection<Type>,
  original: Records[Type],
  { addPhotoIds = [], removePhotoIds = [], ...values }: Partial<Records[Type]> & PhotoChanges,
  options: SaveOptions,
): NewOperation | null {
  const fields: Fields = {}
  const previous: Fields = {}
  for (const [name, value] of Object.entries(values)) {
    const originalValue = (original as Fields)[name]
    if (value !== undefined && JSON.stringify(value) !== JSON.stringify(originalValue)) {
      fields[name] = value
      previous[name] = originalValue
    }
  }
  const hasPhotoChanges = addPhotoIds.length > 0 || removePhotoIds.length > 0
  if (!hasPhotoChanges && Object.keys(fields).length === 0) return null

  const base = describeOperation(collection, { ...original, ...fields }, options)
  const photoReplacements = listPhotoReplacements(base.files)
  const photoChanges = hasPhotoChanges && { addPhotoIds, removePhotoIds, photoReplacements }
  return {
    ...base,
    kind: "update",
    referenceIds: [...new Set([...base.referenceIds, ...collection.getReferenceIds(original)])],
    path: collection.getRecordPath(original),
    body: { ...fields, previous, ...photoChanges },
    fields,
    retraction: options.retractionBody && { body: options.retractionBody, status: "unsent" },
  }
}

/** Folds `update` into a create that was never sent, so that the client never sees the original. */
function mergeEdit(create: Operation, update: NewOperation): Operation {
  const photoChanges: PhotoChanges = update.body ?? {}
  const replacedValues = Object.values((update.body?.previous ?? {}) as Fields)
  const files = [...create.files, ...update.files]
  return resetAttempts({
    ...create,
    body: applyEdit(create.body ?? {}, update.fields, photoChanges),
    fields: applyEdit(create.fields, update.fields, photoChanges),
    files: files.filter(({ mediaId }) => !photoChanges.removePhotoIds?.includes(mediaId)),
    referenceIds: update.referenceIds.filter((id) => !replacedValues.includes(id)),
    title: update.title,
    draftId: update.draftId ?? create.draftId,
  })
}
