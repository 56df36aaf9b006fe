import { useNavigation } from "@react-navigation/native"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import FileText from "lucide-react-native/icons/file-text"
import FolderInput from "lucide-react-native/icons/folder-input"
import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { IconButton } from "@/components/ui/icon-button"
import { ProjectSheet } from "@/features/projects/project-sheet"
import { buildVisitReport } from "@/features/reports/report-requests"
import { ReportSheets } from "@/features/reports/report-sheets"
import { useReportSharing } from "@/features/reports/use-report-sharing"
import { useRecord } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatCount } from "@/lib/text"

import { VisitMoveDialog } from "./visit-move-dialog"
import type { Visit } from "./visit-rules"
import { deleteVisit, updateVisit, visitCollection } from "./visit-writes"

export function VisitMenu({ visit }: { visit: Visit }): ReactNode {
  const navigation = useNavigation()
  const workspace = useWorkspace()
  const [overlay, setOverlay] = useState<"menu" | "move" | "delete" | null>(null)
  const [destinationId, setDestinationId] = useState<string | null>(null)
  const destination = useRecord("project", destinationId)
  const closeOverlay = (): void => setOverlay(null)
  const photoCount = visit.photoIds.length

  const project = useRecord("project", visit.projectId)
  const reports = useReportSharing()

  function shareReport(includeSnags: boolean): void {
    if (project) reports.shareReport(buildVisitReport(project, visit, includeSnags))
  }

  const actions: SheetAction[] = [
    {
      title: "Share report",
      subtitle: "A PDF of the note and photos",
      glyph: FileText,
      onPress: () => shareReport(false),
    },
    {
      title: "Share report with snags",
      subtitle: "Adds the snags opened and closed that day",
      glyph: ClipboardList,
      onPress: () => shareReport(true),
    },
    { title: "Move to another project", glyph: FolderInput, onPress: () => setOverlay("move") },
    {
      title: "Delete visit",
      glyph: Trash,
      isDestructive: true,
      onPress: () => setOverlay("delete"),
    },
  ]

  return (
    <>
      <IconButton glyph={Ellipsis} label="Visit options" onPress={() => setOverlay("menu")} />
      {overlay === "menu" && (
        <ActionSheet
          title={visitCollection.getTitle(visit)}
          actions={actions}
          onClose={closeOverlay}
        />
      )}
      <ReportSheets reports={reports} />
      {overlay === "move" && (
        <ProjectSheet
          title="Move to"
          selectedProjectId={null}
          isOffered={({ id, status }) => id !== visit.projectId && status !== "archived"}
          onSelect={setDestinationId}
          onClose={closeOverlay}
        />
      )}
      {destination && (
        <VisitMoveDialog
          destination={destination}
          isVisibleToClient={visit.visibleToClient}
          onConfirm={() => updateVisit(workspace, visit, { projectId: destination.id })}
          onClose={() => setDestinationId(null)}
        />
      )}
      {overlay === "delete" && (
        <ConfirmDialog
          title="Delete this visit?"
          message={`${photoCount > 0 ? `The visit and its ${formatCount(photoCount, "photo")} are` : "The visit is"} deleted for the studio and the client. This can't be undone.`}
          confirmLabel="Delete"
          onConfirm={async () => {
            await deleteVisit(workspace, visit)
            navigation.goBack()
          }}
          onClose={closeOverlay}
        />
      )}
    </>
  )
}
