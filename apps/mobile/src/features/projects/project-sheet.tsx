import type { ReactNode } from "react"

import { OptionSheet } from "@/components/ui/option-sheet"

import { ProjectThumbnail } from "./project-cover"
import { type ProjectSummary, useProjectSummaries } from "./project-summaries"

interface Props {
  title: string
  selectedProjectId: string | null
  /** By default, every project that is not archived. */
  isOffered?: (project: ProjectSummary) => boolean
  onSelect: (projectId: string) => void
  onClose: () => void
}

export function ProjectSheet({
  selectedProjectId,
  isOffered = ({ status }) => status !== "archived",
  ...props
}: Props): ReactNode {
  const options = useProjectSummaries()
    .filter(isOffered)
    .map((project) => ({
      value: project.id,
      title: project.name,
      subtitle: project.clientName,
      leading: <ProjectThumbnail photoId={project.coverPhotoId} />,
    }))
  return (
    <OptionSheet
      options={options}
      value={selectedProjectId}
      emptyMessage="Create another project first."
      {...props}
    />
  )
}
