import type { Records, RecordType } from "@/api/types"

/** What the outbox needs to know about one record type. */
export interface Collection<Type extends RecordType> {
  recordType: Type
  /** The path that creates `record`. */
  getCreatePath(record: Records[Type]): string
  /** The path that edits and deletes `record`. Actions are posted below it. */
  getRecordPath(record: Records[Type]): string
  isDeletable: boolean
  /** The ids of the records that `record` references, including its project. */
  getReferenceIds(record: Records[Type]): string[]
  getTitle(record: Records[Type]): string
}
