import Check from "lucide-react-native/icons/check"
import Clock from "lucide-react-native/icons/clock"
import Undo2 from "lucide-react-native/icons/undo-2"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"

import { Badge } from "@/components/ui/badge"
import { SyncBadge } from "@/features/workspace/sync-badge"

import { type Approval, formatWaitingTime, isWaiting } from "./approval-rules"

const OUTCOME_BADGES = {
  approved: { tone: "success", glyph: Check, label: "Approved" },
  rejected: { tone: "destructive", glyph: X, label: "Rejected" },
  withdrawn: { tone: "neutral", glyph: Undo2, label: "Withdrawn" },
} as const

export function StatusBadge({ approval }: { approval: Approval }): ReactNode {
  const { status, syncState } = approval
  if (status !== "pending") return <Badge {...OUTCOME_BADGES[status]} />
  if (!isWaiting(approval) && syncState !== "failed") {
    return <Badge tone="warning" glyph={Undo2} label="Withdrawing" />
  }
  if (syncState !== "synced") return <SyncBadge syncState={syncState} />
  return <Badge tone="warning" glyph={Clock} label={formatWaitingTime(approval)} />
}
