import { useQueryClient } from "@tanstack/react-query"
import { createContext, type ReactNode, use, useEffect } from "react"

import type { Workspace } from "@/sync/workspace"

const WorkspaceContext = createContext<Workspace | null>(null)

interface Props {
  workspace: Workspace
  children: ReactNode
}

/** Provides `workspace`, and refreshes the queries of each record type that changes. */
export function WorkspaceProvider({ workspace, children }: Props): ReactNode {
  const queryClient = useQueryClient()

  useEffect(() => {
    const { memberId } = workspace.membership
    // A pull can finish between the first render and this effect.
    void queryClient.invalidateQueries({ queryKey: [memberId] })
    return workspace.view.subscribe((recordType) => {
      void queryClient.invalidateQueries({ queryKey: [memberId, recordType] })
    })
  }, [queryClient, workspace])

  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
}

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext)
  if (!workspace) throw new Error("useWorkspace was called outside WorkspaceProvider")
  return workspace
}
