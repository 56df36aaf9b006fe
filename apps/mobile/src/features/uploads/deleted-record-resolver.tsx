import { type ReactNode, useState } from "react"

import { ErrorBanner } from "@/components/ui/banner"
import { unlinkRevision } from "@/features/approvals/approval-writes"
import { ProjectSheet } from "@/features/projects/project-sheet"
import { VisitMoveDialog } from "@/features/visits/visit-move-dialog"
import { useRecord } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { useAction } from "@/lib/use-action"

import { FailureActions, type Remedy, type ResolverProps } from "./failure-actions"
import { UnsyncedContent } from "./unsynced-content"

const MOVABLE_RECORD_TYPES = ["visit", "snag"]

/** For an operation whose record, or a record that it references, is not on the server. */
export function DeletedRecordResolver({ operation, failure }: ResolverProps): ReactNode {
  const { recovery } = useWorkspace()
  const [isChoosing, setIsChoosing] = useState(false)
  const { id, recordType, recordId, fields } = operation
  const projectId = fields.projectId as string | undefined
  const project = useRecord("project", projectId)
  const visit = useRecord("visit", recordId)
  const [destinationId, setDestinationId] = useState<string | null>(null)
  const destination = useRecord("project", destinationId)
  const move = useAction((nextProjectId: string) => recovery.moveToProject(id, nextProjectId))

  function describeFailure(): { message: string; remedies: Remedy[] } {
    if (projectId && !project && MOVABLE_RECORD_TYPES.includes(recordType)) {
      return {
        message: "Its project was deleted on another phone.",
        remedies: [{ label: "Move to another project", apply: () => setIsChoosing(true) }],
      }
    }
    if (project && recordType === "approval" && fields.revisionId) {
      const apply = (): Promise<void> => recovery.retryOperation(id, unlinkRevision)
      return {
        message: "Its drawing was deleted.",
        remedies: [{ label: "Send without the drawing", apply }],
      }
    }
    return { message: failure.message, remedies: [] }
  }

  return (
    <FailureActions operation={operation} {...describeFailure()}>
      <UnsyncedContent operation={operation} />
      <ErrorBanner message={move.errorMessage} />
      {isChoosing && (
        <ProjectSheet
          title="Move to"
          selectedProjectId={null}
          onSelect={recordType === "visit" ? setDestinationId : move.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {destination && (
        <VisitMoveDialog
          destination={destination}
          isVisibleToClient={(fields.visibleToClient ?? visit?.visibleToClient) !== false}
          onConfirm={() => recovery.moveToProject(id, destination.id)}
          onClose={() => setDestinationId(null)}
        />
      )}
    </FailureActions>
  )
}
