import type { ReactNode } from "react"

export function ActivityBadge(): ReactNode {
  return null
}
