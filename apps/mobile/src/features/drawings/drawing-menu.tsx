import { useNavigation } from "@react-navigation/native"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"

import { getErrorMessage } from "@/api/error-messages"
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { IconButton } from "@/components/ui/icon-button"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { listPinnedSnags } from "@/features/sheet-viewer/pin-rules"
import { useProjectRecords } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatCount } from "@/lib/text"

import { formatDrawingName } from "./drawing-naming"
import { type DrawingSummary, listApprovalStatuses } from "./drawing-rules"
import { deleteDrawing } from "./drawing-writes"

export function DrawingMenu({ summary }: { summary: DrawingSummary }): ReactNode {
  const navigation = useNavigation()
  const [overlay, setOverlay] = useState<"menu" | "delete" | null>(null)
  const closeOverlay = (): void => setOverlay(null)
  const actions: SheetAction[] = [
    {
      title: "Rename drawing",
      glyph: Pencil,
      onPress: () => navigation.navigate("RenameDrawing", { drawingId: summary.id }),
    },
    {
      title: "Delete drawing",
      glyph: Trash,
      isDestructive: true,
      onPress: () => setOverlay("delete"),
    },
  ]
  return (
    <>
      <IconButton glyph={Ellipsis} label="Drawing options" onPress={() => setOverlay("menu")} />
      {overlay === "menu" && (
        <ActionSheet
          title={formatDrawingName(summary.drawing)}
          actions={actions}
          onClose={closeOverlay}
        />
      )}
      {overlay === "delete" && <DeleteDialog summary={summary} onClose={closeOverlay} />}
    </>
  )
}

interface DeleteDialogProps {
  summary: DrawingSummary
  onClose: () => void
}

function DeleteDialog({ summary, onClose }: DeleteDialogProps): ReactNode {
  const navigation = useNavigation()
  const workspace = useWorkspace()
  const { drawing, revisions } = summary
  const statuses = listApprovalStatuses(summary, useProjectRecords("approval", drawing.projectId))
  const pinCount = listPinnedSnags(useProjectRecords("snag", drawing.projectId), revisions).length

  if (statuses.includes("approved") || statuses.includes("rejected")) {
    return (
      <Sheet title="This drawing can't be deleted" onClose={onClose}>
        <Text className="pb-4 text-muted-foreground">
          {getErrorMessage("drawing_has_decisions")}
        </Text>
      </Sheet>
    )
  }
  const sentences = [
    revisions.length > 0 &&
      `Its ${formatCount(revisions.length, "revision is", "revisions are")} deleted for the studio and the client.`,
    statuses.includes("pending") && "The approval request that is waiting on it is withdrawn.",
    pinCount > 0 && `${formatCount(pinCount, "snag loses its pin", "snags lose their pins")}.`,
    "This can't be undone.",
  ]
  return (
    <ConfirmDialog
      title={`Delete ${formatDrawingName(drawing)}?`}
      message={sentences.filter(Boolean).join(" ")}
      confirmLabel="Delete"
      onConfirm={async () => {
        await deleteDrawing(workspace, drawing)
        navigation.goBack()
      }}
      onClose={onClose}
    />
  )
}
