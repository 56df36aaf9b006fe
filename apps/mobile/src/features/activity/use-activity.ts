import { useIsFocused } from "@react-navigation/native"
import { useEffect, useMemo } from "react"

import {
  type Approval,
  compareApprovals,
  describeAutomaticWithdrawal,
  getStatusTime,
} from "@/features/approvals/approval-rules"
import { useCurrentMember, useRecords } from "@/features/workspace/use-records"
import { useStoredValue } from "@/features/workspace/use-stored-value"

const READ_IDS_NAME = "activity-read-ids"

interface Activity {
  /** The decided and automatically withdrawn requests of every project, newest first. */
  entries: Approval[]
  unreadEntries: Approval[]
  /** The server time up to which every entry has been read, or undefined while it loads. */
  readUntil: string | undefined
  /** The ids of the entries that were read on their own screens. */
  readIds: Set<string>
  setReadUntil: (instant: string) => void
}

export function isNewerThan(entry: Approval, instant: string | undefined): boolean {
  return instant !== undefined && Date.parse(getStatusTime(entry)) > Date.parse(instant)
}

export function isUnread(
  entry: Approval,
  readUntil: string | undefined,
  readIds: Set<string>,
): boolean {
  return isNewerThan(entry, readUntil) && !readIds.has(entry.id)
}

function isActivityEntry(approval: Approval): boolean {
  return approval.respondedAt !== null || describeAutomaticWithdrawal(approval) !== null
}

export function useActivity(): Activity {
  const approvals = useRecords("approval")
  const joinedAt = useCurrentMember()?.createdAt
  const storedInstant = useStoredValue<string>("activity-read-until")
  const storedIds = useStoredValue<string[]>(READ_IDS_NAME)
  const isLoading = storedInstant.isLoading || storedIds.isLoading
  const readUntil = isLoading ? undefined : (storedInstant.value ?? joinedAt)
  const readIds = useMemo(() => new Set(storedIds.value), [storedIds.value])
  const entries = useMemo(
    () => approvals.filter(isActivityEntry).sort(compareApprovals),
    [approvals],
  )
  const unreadEntries = useMemo(
    () => entries.filter((entry) => isUnread(entry, readUntil, readIds)),
    [entries, readUntil, readIds],
  )
  return { entries, unreadEntries, readUntil, readIds, setReadUntil: storedInstant.setValue }
}

/** Marks the entry of `approval`, if it has one, as read while the calling screen is focused. */
export function useMarkEntryRead(approval: Approval | null): void {
  const isFocused = useIsFocused()
  const { value, isLoading, setValue } = useStoredValue<string[]>(READ_IDS_NAME)
  const entryId = approval && isActivityEntry(approval) ? approval.id : null
  useEffect(() => {
    if (isFocused && !isLoading && entryId && !value?.includes(entryId))
      setValue([...(value ?? []), entryId])
  }, [isFocused, isLoading, entryId, value, setValue])
}
