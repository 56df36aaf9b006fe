import type { FileStore } from "@/services/file-store"

import type { ConfirmedRecords } from "./confirmed-records"
import { ignoreStorageError, throwStorageError } from "./member-storage"
import {
  type Fields,
  type LocalFile,
  mayBeRetracted,
  type Operation,
  type PhotoChanges,
  resetAttempts,
} from "./operation"
import { listDependants } from "./ordering"
import type { Outbox } from "./outbox"

export interface FieldConflict {
  fieldName: string
  localValue: unknown
  serverValue: unknown
}

/** What the user can do about an operation that has not synced. */
export class Recovery {
  constructor(
    private readonly outbox: Outbox,
    private readonly confirmed: ConfirmedRecords,
    private readonly fileStore: FileStore,
  ) {}

  /** Queues a failed operation again, optionally after `revise` has corrected it. */
  retryOperation(operationId: string, revise?: (operation: Operation) => Operation): Promise<void> {
    return this.outbox.updateOperation(operationId, (operation) =>
      operation.status === "failed" ? resetAttempts(revise?.(operation) ?? operation) : operation,
    )
  }

  /** Returns the other operations that discarding `operation` also discards. */
  listDiscardedDependants(operation: Operation): Operation[] {
    return operation.kind === "create" ? listDependants(operation, this.outbox.operations) : []
  }

  discardOperation(operationId: string): Promise<void> {
    return this.outbox.editOperations(async (editor) => {
      const operation = this.outbox.findOperation(operationId)
      if (!operation) return
      const discarded = [operation, ...this.listDiscardedDependants(operation)]
      // The server can hold a create whose response was lost, and the client would then see it.
      if (operation.mayBeApplied && operation.deletePath) {
        const { recordType, recordId, title, deletePath } = operation
        await editor.appendOperation({
          kind: "delete",
          recordType,
          recordId,
          referenceIds: operation.referenceIds,
          title,
          changeLabel: "Discarded",
          path: deletePath,
          body: null,
          fields: {},
          files: [],
        })
      }
      for (const { id } of discarded.reverse()) await editor.removeOperation(id)
      for (const edit of rebaseLaterEdits(operation, this.outbox.operations)) {
        await editor.replaceOperation(edit).catch(ignoreStorageError)
      }
    })
  }

  moveToProject(operationId: string, projectId: string): Promise<void> {
    return this.retryOperation(operationId, (operation) => ({
      ...operation,
      body: { ...operation.body, projectId },
      fields: { ...operation.fields, projectId },
      referenceIds: [projectId, ...operation.referenceIds],
    }))
  }

  removeFile(operationId: string, mediaId: string): Promise<void> {
    return this.retryOperation(operationId, (operation) => omitFile(operation, mediaId))
  }

  async replaceFile(operationId: string, file: LocalFile, sourceUri: string): Promise<void> {
    await this.fileStore.importFile(sourceUri, file.path).catch(throwStorageError)
    await this.retryOperation(operationId)
  }

  listConflicts({ recordType, recordId, fields, body }: Operation): FieldConflict[] {
    const serverRecord = this.confirmed.getRecords(recordType).get(recordId)
    if (!serverRecord) return []
    const previous = (body?.previous ?? {}) as Fields
    return Object.entries(fields).flatMap(([fieldName, localValue]) => {
      const serverValue = serverRecord[fieldName]
      const compatibleValues = [localValue, previous[fieldName]].map((value) =>
        JSON.stringify(value),
      )
      const isConflict = !compatibleValues.includes(JSON.stringify(serverValue))
      return isConflict ? [{ fieldName, localValue, serverValue }] : []
    })
  }

  /** Settles the conflicting fields and sends the rest of the edit, photos included, either way. */
  resolveConflict(operationId: string, winner: "local" | "server"): Promise<void> {
    return this.retryOperation(operationId, (operation) => {
      const fields = { ...operation.fields }
      const previous = { ...(operation.body?.previous as Fields) }
      for (const { fieldName, serverValue } of this.listConflicts(operation)) {
        previous[fieldName] = serverValue
        if (winner === "server") fields[fieldName] = serverValue
      }
      return { ...operation, fields, body: { ...operation.body, ...fields, previous } }
    })
  }
}

/** Returns the edits whose `previous` came from `discarded`, corrected to avoid a false conflict. */
function rebaseLaterEdits(discarded: Operation, operations: readonly Operation[]): Operation[] {
  if (discarded.kind !== "update" || discarded.mayBeApplied) return []
  const retractedFields = (mayBeRetracted(discarded) && discarded.retraction?.body) || {}
  let baseEntries = Object.entries(discarded.body?.previous as Fields).filter(
    ([name]) => !(name in retractedFields),
  )
  return operations.flatMap((edit) => {
    const isLater = edit.recordId === discarded.recordId && edit.sequence > discarded.sequence
    const entries = baseEntries.filter(([name]) => name in edit.fields)
    if (!isLater || edit.kind !== "update" || entries.length === 0) return []
    baseEntries = baseEntries.filter((entry) => !entries.includes(entry))
    const previous = { ...(edit.body?.previous as Fields), ...Object.fromEntries(entries) }
    return { ...edit, body: { ...edit.body, previous } }
  })
}

function omitFile(operation: Operation, mediaId: string): Operation {
  const { files } = operation
  const body: Fields & PhotoChanges = omitArrayItem(operation.body ?? {}, mediaId)
  // Without its marked-up copy, the original photo must stay.
  const originalId = files.find((file) => file.mediaId === mediaId)?.replacedPhotoId
  return {
    ...operation,
    body: { ...body, removePhotoIds: body.removePhotoIds?.filter((id) => id !== originalId) },
    fields: omitArrayItem(operation.fields, mediaId),
    files: files.filter((file) => file.mediaId !== mediaId),
  }
}

function omitArrayItem(fields: Fields, omittedItem: string): Fields {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    Array.isArray(value) ? value.filter((item) => item !== omittedItem) : value,
  ])
  return Object.fromEntries(entries)
}
