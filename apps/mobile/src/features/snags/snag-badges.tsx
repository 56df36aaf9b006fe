import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"

import { Badge } from "@/components/ui/badge"
import { useProjectRecords } from "@/features/workspace/use-records"
import { formatRelativeDate, formatShortDate } from "@/lib/dates"
import { formatCount } from "@/lib/text"

import { countOverdueDays, isOpen, type Snag } from "./snag-rules"

/** When the snag was closed, how late it is, or when it is due. */
export function SnagDateBadge({ snag }: { snag: Snag }): ReactNode {
  if (snag.closedAt)
    return <Badge tone="success" glyph={Check} label={`Closed ${formatShortDate(snag.closedAt)}`} />
  const overdueDayCount = countOverdueDays(snag)
  if (overdueDayCount > 0)
    return <Badge tone="destructive" label={`${formatCount(overdueDayCount, "day")} overdue`} />
  return snag.dueDate ? <Badge label={`Due ${formatRelativeDate(snag.dueDate)}`} /> : null
}

export function OpenSnagsBadge({ projectId }: { projectId: string }): ReactNode {
  const openCount = useProjectRecords("snag", projectId).filter(isOpen).length
  if (openCount === 0) return <Badge label="No open snags" />
  return <Badge tone="warning" label={formatCount(openCount, "open snag")} />
}
