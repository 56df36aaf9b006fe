import type { ReactNode } from "react"

import { Badge } from "@/components/ui/badge"
import { useUnsyncedOperations } from "@/features/workspace/use-sync-status"

export function UploadsBadge(): ReactNode {
  const operations = useUnsyncedOperations()
  const failedCount = operations.filter(({ status }) => status === "failed").length
  if (failedCount > 0) return <Badge tone="destructive" label={`${failedCount} failed`} />
  return operations.length > 0 ? (
    <Badge tone="warning" label={`${operations.length} pending`} />
  ) : null
}
