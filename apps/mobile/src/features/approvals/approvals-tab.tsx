import type { ReactNode } from "react"

export function ApprovalsTab(_props: { projectId: string }): ReactNode {
  return null
}
