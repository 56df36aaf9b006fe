import type { Records, RecordType } from "@/api/types"

import type { ConfirmedRecords } from "./confirmed-records"
import { applyEdit, type Fields, type Operation } from "./operation"
import type { Outbox } from "./outbox"

export type SyncState = "synced" | "pending" | "failed"

export type LocalRecord<Type extends RecordType> = Records[Type] & {
  syncState: SyncState
  /** False until a pull has delivered the record, and with it the fields that the server sets. */
  isConfirmed: boolean
}

type ViewRecord = Fields & { syncState: SyncState; isConfirmed: boolean }
type ViewRecords = ReadonlyMap<string, ViewRecord>

/** What screens show: the confirmed records with the outbox applied on top. */
export class RecordView {
  private readonly recordsByType = new Map<RecordType, ViewRecords>()
  private readonly listeners = new Set<(recordType: RecordType) => void>()

  constructor(
    private readonly confirmed: ConfirmedRecords,
    private readonly outbox: Outbox,
  ) {
    outbox.store.subscribe((state, previousState) => {
      this.invalidateTypes(findChangedTypes(state.operations, previousState.operations))
    })
  }

  listRecords<Type extends RecordType>(recordType: Type): LocalRecord<Type>[] {
    const records: unknown[] = [...this.getRecords(recordType).values()]
    return records as LocalRecord<Type>[]
  }

  findRecord<Type extends RecordType>(
    recordType: Type,
    recordId: string,
  ): LocalRecord<Type> | null {
    return (this.getRecords(recordType).get(recordId) as LocalRecord<Type> | undefined) ?? null
  }

  subscribe(listener: (recordType: RecordType) => void): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  invalidateTypes(recordTypes: Set<RecordType>): void {
    recordTypes.forEach((recordType) => this.recordsByType.delete(recordType))
    recordTypes.forEach((recordType) => this.listeners.forEach((listener) => listener(recordType)))
  }

  private getRecords(recordType: RecordType): ViewRecords {
    const records = this.recordsByType.get(recordType) ?? this.buildRecords(recordType)
    this.recordsByType.set(recordType, records)
    return records
  }

  /** Unchanged records keep their identity, so that their rows do not render again. */
  private buildRecords(recordType: RecordType): ViewRecords {
    const confirmedRecords = this.confirmed.getRecords(recordType)
    const operations = this.outbox.operations.filter(
      (operation) => operation.recordType === recordType,
    )
    if (operations.length === 0) return confirmedRecords

    const records = new Map<string, ViewRecord>(confirmedRecords)
    for (const operation of operations) {
      const record = applyOperation(records.get(operation.recordId), operation)
      if (record) records.set(operation.recordId, record)
      else records.delete(operation.recordId)
    }
    return records
  }
}

function applyOperation(record: ViewRecord | undefined, operation: Operation): ViewRecord | null {
  const syncState = combineSyncStates(record?.syncState, operation)
  if (!record) {
    const isCreate = operation.kind === "create"
    return isCreate ? { ...operation.fields, syncState, isConfirmed: false } : null
  }
  switch (operation.kind) {
    case "create":
      return { ...record, syncState }
    case "delete":
      return operation.status === "failed" ? { ...record, syncState } : null
    case "update":
    case "action":
      return { ...record, ...applyEdit(record, operation.fields, operation.body ?? {}), syncState }
  }
}

function combineSyncStates(current: SyncState | undefined, { status }: Operation): SyncState {
  if (current === "failed" || status === "failed") return "failed"
  return current === "pending" || status === "pending" ? "pending" : "synced"
}

/** Upload and retry bookkeeping changes no record, so it invalidates no type. */
function findChangedTypes(
  operations: readonly Operation[],
  previousOperations: readonly Operation[],
): Set<RecordType> {
  const changedTypes = new Set<RecordType>()
  const removed = new Map(previousOperations.map((operation) => [operation.id, operation]))
  for (const { id, recordType, status, fields, body } of operations) {
    const previous = removed.get(id)
    removed.delete(id)
    if (previous?.status !== status || previous.fields !== fields || previous.body !== body) {
      changedTypes.add(recordType)
    }
  }
  removed.forEach(({ recordType }) => changedTypes.add(recordType))
  return changedTypes
}
