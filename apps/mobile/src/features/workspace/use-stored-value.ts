import { useQuery, useQueryClient } from "@tanstack/react-query"
import { useCallback } from "react"

import { ignoreStorageError } from "@/sync/member-storage"

import { useWorkspace } from "./workspace-context"

interface StoredValue<Value> {
  value: Value | null
  isLoading: boolean
  setValue: (value: Value) => void
}

/** A member's value that stays on this phone and can be lost without harm. */
export function useStoredValue<Value>(name: string): StoredValue<Value> {
  const { storage, membership } = useWorkspace()
  const queryClient = useQueryClient()
  const key = `values/${name}`
  const { data, isPending } = useQuery({
    queryKey: [membership.memberId, key],
    queryFn: () => storage.readValue<Value>(key),
  })
  const setValue = useCallback(
    (value: Value) => {
      const queryKey = [membership.memberId, key]
      void queryClient.cancelQueries({ queryKey })
      queryClient.setQueryData(queryKey, value)
      void storage.writeValue(key, value).catch(ignoreStorageError)
    },
    [queryClient, storage, membership.memberId, key],
  )
  return { value: data ?? null, isLoading: isPending, setValue }
}
