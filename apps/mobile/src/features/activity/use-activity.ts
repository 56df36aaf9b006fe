import { useMemo } from "react"

import {
  type Approval,
  compareApprovals,
  describeAutomaticWithdrawal,
  getStatusTime,
} from "@/features/approvals/approval-rules"
import { useCurrentMember, useRecords } from "@/features/workspace/use-records"
import { useStoredValue } from "@/features/workspace/use-stored-value"

interface Activity {
  /** The decided and automatically withdrawn requests of every project, newest first. */
  entries: Approval[]
  unreadEntries: Approval[]
  /** The server time of the newest entry that has been read, or undefined while it loads. */
  readUntil: string | undefined
  setReadUntil: (instant: string) => void
}

export function isNewerThan(entry: Approval, instant: string | undefined): boolean {
  return instant !== undefined && Date.parse(getStatusTime(entry)) > Date.parse(instant)
}

function isActivityEntry(approval: Approval): boolean {
  return approval.respondedAt !== null || describeAutomaticWithdrawal(approval) !== null
}

export function useActivity(): Activity {
  const approvals = useRecords("approval")
  const joinedAt = useCurrentMember()?.createdAt
  const stored = useStoredValue<string>("activity-read-until")
  const readUntil = stored.isLoading ? undefined : (stored.value ?? joinedAt)
  const entries = useMemo(
    () => approvals.filter(isActivityEntry).sort(compareApprovals),
    [approvals],
  )
  const unreadEntries = useMemo(
    () => entries.filter((entry) => isNewerThan(entry, readUntil)),
    [entries, readUntil],
  )
  return { entries, unreadEntries, readUntil, setReadUntil: stored.setValue }
}
