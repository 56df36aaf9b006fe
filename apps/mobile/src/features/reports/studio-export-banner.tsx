import FolderArchive from "lucide-react-native/icons/folder-archive"
import { type ReactNode, useState } from "react"

import { Banner } from "@/components/ui/banner"
import { ProjectSheet } from "@/features/projects/project-sheet"
import { useRecords } from "@/features/workspace/use-records"

import { buildExport } from "./report-requests"
import { ReportSheets } from "./report-sheets"
import { useReportSharing } from "./use-report-sharing"

/** Offers each project's export before the studio is deleted. */
export function StudioExportBanner(): ReactNode {
  const projects = useRecords("project")
  const reports = useReportSharing()
  const [isChoosing, setIsChoosing] = useState(false)
  if (projects.length === 0) return null

  function exportProject(projectId: string): void {
    const project = projects.find(({ id }) => id === projectId)
    if (project) reports.shareReport(buildExport(project))
  }

  return (
    <>
      <Banner
        glyph={FolderArchive}
        message="Export your projects first"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ProjectSheet
          title="Export a project"
          selectedProjectId={null}
          isOffered={() => true}
          onSelect={exportProject}
          onClose={() => setIsChoosing(false)}
        />
      )}
      <ReportSheets reports={reports} />
    </>
  )
}
