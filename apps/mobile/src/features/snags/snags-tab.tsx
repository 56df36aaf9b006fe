import type { ReactNode } from "react"

export function SnagsTab(_props: { projectId: string }): ReactNode {
  return null
}
