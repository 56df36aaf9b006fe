import type { ReactNode } from "react"

export function ActivityBanner(): ReactNode {
  return null
}
