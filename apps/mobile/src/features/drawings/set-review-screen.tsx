import { type ReactNode, useEffect } from "react"

import { FormBody } from "@/components/form/form-body"
import { LeaveDialog } from "@/components/form/leave-guard"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListSkeleton } from "@/components/ui/skeleton"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { useRecord } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import type { ScreenProps } from "@/lib/routes"
import type { LocalRecord } from "@/sync/record-view"

import { removeSet } from "./set-draft"
import { SetFields } from "./set-fields"
import { useSetReview } from "./use-set-review"

export function SetReviewScreen({ route }: ScreenProps<"DrawingSet">): ReactNode {
  const { projectId } = route.params
  const workspace = useWorkspace()
  const project = useRecord("project", projectId)

  useEffect(() => {
    if (!project) void removeSet(workspace, projectId)
  }, [project, workspace, projectId])

  return project ? <SetReviewForm project={project} /> : <DeletedRecordScreen noun="project" />
}

function SetReviewForm({ project }: { project: LocalRecord<"project"> }): ReactNode {
  const review = useSetReview(project.id)
  const sheetCount = review.plan.length
  return (
    <Screen>
      <ScreenHeader leading="close" title="Review and issue" subtitle={project.name} />
      <FormBody
        errorMessage={review.errorMessage}
        footer={
          <Button
            label={sheetCount > 1 ? `Issue ${sheetCount} sheets` : "Issue sheet"}
            disabled={sheetCount === 0 && !review.isIssuing}
            isBusy={review.isIssuing}
            onPress={review.requestIssue}
          />
        }
      >
        {review.isIssuing ? (
          <ListSkeleton shape="text" />
        ) : (
          <SetFields projectId={project.id} review={review} />
        )}
      </FormBody>
      <LeaveDialog
        guard={review.guard}
        title={sheetCount > 1 ? `Discard these ${sheetCount} sheets?` : "Discard this sheet?"}
        message="Nothing here has been issued yet. Your original files aren't affected."
        canFinishLater
        onDiscard={review.discardSet}
      />
      {review.confirmation && (
        <ConfirmDialog
          {...review.confirmation}
          confirmLabel="Issue anyway"
          cancelLabel="Go back"
          onConfirm={review.confirmIssue}
          onClose={review.closeConfirmation}
        />
      )}
    </Screen>
  )
}
