import { type ComponentType, type ReactNode, useState } from "react"

import { FailureActions, type ResolverProps } from "@/features/uploads/failure-actions"
import { useWorkspace } from "@/features/workspace/workspace-context"

import { UpgradeSheet } from "./upgrade-sheet"

function PlanLimitResolver({ operation, failure }: ResolverProps): ReactNode {
  const { recovery } = useWorkspace()
  const [isPromptOpen, setIsPromptOpen] = useState(false)
  return (
    <FailureActions
      operation={operation}
      message={`${failure.message} Your work is safe on this phone, and syncs once there is room.`}
      remedies={[
        { label: "Upgrade or archive", apply: () => setIsPromptOpen(true) },
        { label: "Retry", apply: () => recovery.retryOperation(operation.id) },
      ]}
    >
      {isPromptOpen && (
        <UpgradeSheet projectId={operation.recordId} onClose={() => setIsPromptOpen(false)} />
      )}
    </FailureActions>
  )
}

export const PLAN_RESOLVERS: Record<string, ComponentType<ResolverProps>> = {
  plan_limit: PlanLimitResolver,
}
