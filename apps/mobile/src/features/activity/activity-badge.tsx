import type { ReactNode } from "react"

import { Badge } from "@/components/ui/badge"

import { useActivity } from "./use-activity"

export function ActivityBadge(): ReactNode {
  const unreadCount = useActivity().unreadEntries.length
  return unreadCount > 0 ? <Badge tone="solid" label={`${unreadCount} new`} /> : null
}
