import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"

import { isUnsynced, type Operation } from "@/sync/operation"
import type { SyncStatus } from "@/sync/sync-engine"

import { useWorkspace } from "./workspace-context"

export function useSyncStatus(): SyncStatus {
  return useStore(
    useWorkspace().engine.statusStore,
    useShallow((status) => status),
  )
}

export function useUnsyncedOperations(): Operation[] {
  return useStore(
    useWorkspace().outbox.store,
    useShallow(({ operations }) => operations.filter(isUnsynced)),
  )
}

/** Returns the handler for pull-to-refresh. */
export function useRefresh(): () => Promise<void> {
  const { engine } = useWorkspace()
  return () => engine.syncNow()
}
