import type { ChangePage, RecordType } from "@/api/types"

import type { MemberStorage } from "./member-storage"
import type { Fields } from "./operation"

const CURSOR_KEY = "cursor"
const SHARD_KEY_PREFIX = "records/"

const CONFIRMED_STATE = { syncState: "synced", isConfirmed: true } as const

export type ConfirmedRecord = Fields & typeof CONFIRMED_STATE

interface Entry {
  type: RecordType
  id: string
  record: Fields | null
}

/**
 * The server's records as of the last pull. They are stored in 256 shards, which keeps each value
 * under Android's 2 MB row limit and out of the manifest that iOS rewrites on every write.
 */
export class ConfirmedRecords {
  cursor = ""
  private storedCursor = ""
  private readonly shards = new Map<string, Map<string, Entry>>()
  private readonly recordsByType = new Map<RecordType, Map<string, ConfirmedRecord>>()
  private readonly changedShardNames = new Set<string>()
  /** During a download from the feed's beginning: the records that it has not repeated yet. */
  private readonly unrepeatedEntries = new Map<string, Entry>()

  constructor(
    private readonly storage: MemberStorage,
    private readonly onChange: (recordTypes: Set<RecordType>) => void,
  ) {}

  async loadRecords(): Promise<void> {
    this.storedCursor = (await this.storage.readValue<string>(CURSOR_KEY)) ?? ""
    this.cursor = this.storedCursor
    this.applyEntries((await this.storage.readValues<Entry[]>(SHARD_KEY_PREFIX)).flat())
    this.changedShardNames.clear()
  }

  getRecords(recordType: RecordType): ReadonlyMap<string, ConfirmedRecord> {
    return getOrCreateMap(this.recordsByType, recordType)
  }

  hasRecord(recordId: string): boolean {
    return this.shards.get(getShardName(recordId))?.has(recordId) ?? false
  }

  /** Applies `page` in memory. `storeChanges` persists it. */
  applyPage(page: ChangePage): void {
    if (page.isReset) {
      for (const shard of this.shards.values()) {
        shard.forEach((entry) => this.unrepeatedEntries.set(entry.id, entry))
      }
    }
    this.applyEntries(page.changes)
    if (!page.hasMore) {
      const staleEntries = [...this.unrepeatedEntries.values()]
      this.applyEntries(staleEntries.map((entry) => ({ ...entry, record: null })))
    }
    this.cursor = page.cursor
  }

  applyEntries(entries: Entry[]): void {
    for (const entry of entries) {
      const { type, id, record } = entry
      const shardName = getShardName(id)
      const shard = getOrCreateMap(this.shards, shardName)
      const records = getOrCreateMap(this.recordsByType, type)
      if (record) {
        shard.set(id, entry)
        // In place: a copy of each record would double the memory and delay the first screen.
        records.set(id, Object.assign(record, CONFIRMED_STATE))
      } else {
        shard.delete(id)
        records.delete(id)
      }
      this.changedShardNames.add(shardName)
      this.unrepeatedEntries.delete(id)
    }
    this.onChange(new Set(entries.map(({ type }) => type)))
  }

  /** Writes the cursor last: after an interruption, the next pull repeats the same changes. */
  async storeChanges(): Promise<void> {
    for (const shardName of this.changedShardNames) {
      const entries = [...getOrCreateMap(this.shards, shardName).values()]
      await this.storage.writeValue(SHARD_KEY_PREFIX + shardName, entries.map(omitConfirmedState))
      this.changedShardNames.delete(shardName)
    }
    if (this.cursor !== this.storedCursor) {
      await this.storage.writeValue(CURSOR_KEY, this.cursor)
      this.storedCursor = this.cursor
    }
  }
}

export async function removeConfirmedRecords(storage: MemberStorage): Promise<void> {
  await storage.removeValue(CURSOR_KEY)
  await storage.removeValues(SHARD_KEY_PREFIX)
}

function omitConfirmedState({ type, id, record }: Entry): Entry {
  return { type, id, record: { ...record, syncState: undefined, isConfirmed: undefined } }
}

function getShardName(recordId: string): string {
  return recordId.slice(0, 2)
}

function getOrCreateMap<Key, Value>(
  maps: Map<Key, Map<string, Value>>,
  key: Key,
): Map<string, Value> {
  const map = maps.get(key) ?? new Map<string, Value>()
  maps.set(key, map)
  return map
}
