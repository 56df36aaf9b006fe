import type { ReactNode } from "react"

export function FeesTab(_props: { projectId: string }): ReactNode {
  return null
}
