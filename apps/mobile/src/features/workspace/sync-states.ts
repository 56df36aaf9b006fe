import type { SyncState } from "@/sync/record-view"

/** Returns the state of a group of records: failed if any has failed, else pending if any is. */
export function getWorstSyncState(records: { syncState: SyncState }[]): SyncState {
  const syncStates = records.map(({ syncState }) => syncState)
  if (syncStates.includes("failed")) return "failed"
  return syncStates.includes("pending") ? "pending" : "synced"
}
