import type { ReactNode } from "react"

/** Shown in the project form while its status is being changed to handed over. */
export function HandoverSummary(_props: { projectId: string }): ReactNode {
  return null
}
