import { useNavigation, useRoute } from "@react-navigation/native"
import { type ComponentType, type ReactNode, useState } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListRow } from "@/components/ui/list-row"
import { FailureActions, type Remedy, type ResolverProps } from "@/features/uploads/failure-actions"
import { useRecord } from "@/features/workspace/use-records"
import { useUnsyncedOperations } from "@/features/workspace/use-sync-status"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatDateTime } from "@/lib/dates"

import { formatDrawingName } from "./drawing-naming"
import { type DrawingSummary, findDrawingByName } from "./drawing-rules"
import { formatRevisionLabel } from "./revision-labels"
import { findUnusedLabel, listBlockedRevisions, rebaseRevisions } from "./revision-recovery"
import { GfcBadge } from "./revision-status"
import { RevisionThumbnail } from "./revision-thumbnail"
import { buildGfcConfirmation } from "./set-plan"
import { useDrawing, useDrawings } from "./use-drawings"

export const DRAWING_RESOLVERS: Record<string, ComponentType<ResolverProps>> = {
  drawing_exists: DuplicateDrawingResolver,
  drawing_has_decisions: RefusedDeleteResolver,
  revision_conflict: RevisionConflictResolver,
}

function RefusedDeleteResolver({ operation, failure }: ResolverProps): ReactNode {
  return <FailureActions operation={operation} message={failure.message} remedies={[]} />
}

function RevisionConflictResolver({ operation, failure }: ResolverProps): ReactNode {
  const target = useDrawing(operation.fields.drawingId as string)
  return <NextRevisionOffer operation={operation} message={failure.message} target={target} />
}

function DuplicateDrawingResolver({ operation, failure }: ResolverProps): ReactNode {
  const navigation = useNavigation()
  const isOnDrawingScreen = useRoute().name === "Drawing"
  const drawingId = operation.recordId
  const drawing = useRecord("drawing", drawingId)
  const drawings = useDrawings(drawing?.projectId ?? "")
  const isCreate = operation.kind === "create"
  const target = drawing && isCreate ? findDrawingByName(drawings, drawing, drawingId) : undefined
  return (
    <NextRevisionOffer
      operation={operation}
      message={isCreate ? "A teammate added this drawing before yours synced." : failure.message}
      target={target}
      alternative={{
        label: "Rename mine",
        apply: () => navigation.navigate("RenameDrawing", { drawingId }),
      }}
      // The duplicate no longer exists afterwards, so its screen moves to the teammate's drawing.
      onRebased={({ id }) => isOnDrawingScreen && navigation.navigate("Drawing", { drawingId: id })}
    />
  )
}

interface OfferProps extends Pick<ResolverProps, "operation"> {
  message: string
  /** The drawing on the server. Undefined until a pull has delivered it. */
  target: DrawingSummary | undefined
  alternative?: Remedy
  onRebased?: (target: DrawingSummary) => void
}

/** Shows the teammate's revision, and offers to issue the user's own after it. */
function NextRevisionOffer(props: OfferProps): ReactNode {
  const { operation, message, target, alternative, onRebased } = props
  const workspace = useWorkspace()
  const [isConfirming, setIsConfirming] = useState(false)
  const [blocked] = listBlockedRevisions(operation, useUnsyncedOperations())
  const localRevision = useRecord("drawingRevision", blocked?.recordId)
  const confirmed = target?.revisions.filter(({ isConfirmed }) => isConfirmed) ?? []
  const serverRevision = confirmed.at(-1)

  async function issueAsNext(drawing: DrawingSummary): Promise<void> {
    await rebaseRevisions(workspace, operation, drawing)
    onRebased?.(drawing)
  }

  function buildMainRemedy(): Remedy {
    if (!target || !localRevision) {
      return { label: "Retry", apply: () => workspace.recovery.retryOperation(operation.id) }
    }
    const usedLabels = confirmed.map(({ label }) => label)
    const isDowngrade = serverRevision?.isGFC && !localRevision.isGFC
    return {
      label: `Issue mine as ${formatRevisionLabel(findUnusedLabel(localRevision.label, usedLabels))}`,
      apply: () => (isDowngrade ? setIsConfirming(true) : issueAsNext(target)),
    }
  }

  const remedies = [buildMainRemedy(), ...(alternative ? [alternative] : [])]
  return (
    <FailureActions operation={operation} message={message} remedies={remedies}>
      {serverRevision && (
        <ListRow
          title={`The client sees their ${formatRevisionLabel(serverRevision.label)}`}
          subtitle={`Issued ${formatDateTime(serverRevision.uploadedAt)}`}
          leading={<RevisionThumbnail revision={serverRevision} className="w-16" />}
          trailing={<GfcBadge revision={serverRevision} />}
          className="rounded-xl border-b-0 bg-muted px-3"
        />
      )}
      {isConfirming && target && (
        <ConfirmDialog
          {...buildGfcConfirmation(formatDrawingName(target.drawing))}
          confirmLabel="Issue anyway"
          onConfirm={() => issueAsNext(target)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FailureActions>
  )
}
