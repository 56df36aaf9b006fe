import { useNavigation } from "@react-navigation/native"
import Flag from "lucide-react-native/icons/flag"
import Link from "lucide-react-native/icons/link"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactNode } from "react"
import { ScrollView } from "react-native"

import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { ProjectDocuments } from "@/features/reports/project-documents"
import { ReportSheets } from "@/features/reports/report-sheets"
import { useReportSharing } from "@/features/reports/use-report-sharing"

import type { Project } from "./project-rules"

export function ProjectMenu({
  project,
  onClose,
}: {
  project: Project
  onClose: () => void
}): ReactNode {
  const navigation = useNavigation()
  const reports = useReportSharing()

  function openScreen(
    name: "ProjectForm" | "ShareLink" | "SnagLists",
    params?: { isHandover: boolean },
  ): void {
    onClose()
    navigation.navigate(name, { projectId: project.id, ...params })
  }

  if (reports.request) return <ReportSheets reports={reports} />
  return (
    <Sheet title={project.name} onClose={onClose}>
      <ScrollView>
        <ListRow title="Edit project" glyph={Pencil} onPress={() => openScreen("ProjectForm")} />
        <ListRow title="Share link" glyph={Link} onPress={() => openScreen("ShareLink")} />
        {project.status === "active" && (
          <ListRow
            title="Hand over"
            glyph={Flag}
            onPress={() => openScreen("ProjectForm", { isHandover: true })}
          />
        )}
        <ProjectDocuments
          project={project}
          onShare={reports.shareReport}
          onOpenSnagLists={() => openScreen("SnagLists")}
        />
      </ScrollView>
    </Sheet>
  )
}
