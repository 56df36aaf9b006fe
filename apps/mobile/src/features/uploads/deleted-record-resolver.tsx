import { type ReactNode, useState } from "react"

import { ErrorBanner } from "@/components/ui/banner"
import { ProjectSheet } from "@/features/projects/project-sheet"
import { useRecord } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { useAction } from "@/lib/use-action"

import { FailureActions, type ResolverProps } from "./failure-actions"

const MOVABLE_RECORD_TYPES = ["visit", "snag"]

/** Offers another project to a visit or snag whose project was deleted before it synced. */
export function DeletedRecordResolver({ operation, failure }: ResolverProps): ReactNode {
  const { recovery } = useWorkspace()
  const [isChoosing, setIsChoosing] = useState(false)
  const projectId = operation.fields.projectId as string | undefined
  const project = useRecord("project", projectId)
  const move = useAction((destinationId: string) =>
    recovery.moveToProject(operation.id, destinationId),
  )

  if (!projectId || project || !MOVABLE_RECORD_TYPES.includes(operation.recordType)) {
    return <FailureActions operation={operation} message={failure.message} remedies={[]} />
  }
  const remedy = { label: "Move to another project", apply: () => setIsChoosing(true) }
  return (
    <FailureActions
      operation={operation}
      message="Its project was deleted on another phone."
      remedies={[remedy]}
    >
      <ErrorBanner message={move.errorMessage} />
      {isChoosing && (
        <ProjectSheet
          title="Move to"
          selectedProjectId={null}
          onSelect={move.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </FailureActions>
  )
}
