import type { ReactNode } from "react"

export function DrawingsTab(_props: { projectId: string }): ReactNode {
  return null
}
