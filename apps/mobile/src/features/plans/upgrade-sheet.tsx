import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { showToast } from "@/components/ui/toast"
import { ProjectThumbnail } from "@/features/projects/project-cover"
import type { Project } from "@/features/projects/project-rules"
import { useProjectSummaries } from "@/features/projects/project-summaries"
import { archiveProject } from "@/features/projects/project-writes"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { useAction } from "@/lib/use-action"

import { FREE_ACTIVE_PROJECT_LIMIT } from "./plan-rules"
import { ProOffer } from "./pro-offer"

interface Props {
  /** The project that is to become active, if it exists. */
  projectId?: string
  /** Called once an upgrade or archiving has brought the studio under its limit. */
  onResolved?: () => void
  onClose: () => void
}

export function UpgradeSheet({ projectId, onResolved, onClose }: Props): ReactNode {
  const workspace = useWorkspace()
  const activeProjects = useProjectSummaries().filter(
    ({ id, status }) => status === "active" && id !== projectId,
  )
  const excessCount = activeProjects.length + 1 - FREE_ACTIVE_PROJECT_LIMIT

  function resolvePrompt(): void {
    onClose()
    onResolved?.()
  }

  const archive = useAction(async (project: Project) => {
    await archiveProject(workspace, project)
    showToast(`${project.name} archived`)
    if (excessCount <= 1) resolvePrompt()
  })

  return (
    <Sheet title="Upgrade for more projects" onClose={onClose}>
      <ScrollView contentContainerClassName="gap-4">
        <Text className="text-muted-foreground">
          The free plan has room for {FREE_ACTIVE_PROJECT_LIMIT} active projects.
        </Text>
        <ProOffer onUpgraded={resolvePrompt} />
        <View>
          <Text role="heading" variant="strong">
            {excessCount > 1 ? `Or archive ${excessCount} projects` : "Or archive a project"}
          </Text>
          <Text variant="secondary" className="mb-1">
            Records and client links are kept.
          </Text>
          <ErrorBanner message={archive.errorMessage} />
          {activeProjects.map((project) => (
            <ListRow
              key={project.id}
              title={project.name}
              subtitle={project.clientName}
              leading={<ProjectThumbnail photoId={project.coverPhotoId} />}
              trailing={
                <Button
                  label="Archive"
                  aria-label={`Archive ${project.name}`}
                  variant="secondary"
                  size="compact"
                  onPress={() => archive.run(project)}
                />
              }
            />
          ))}
        </View>
      </ScrollView>
    </Sheet>
  )
}
