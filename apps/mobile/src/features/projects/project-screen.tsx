import Ellipsis from "lucide-react-native/icons/ellipsis"
import Share from "lucide-react-native/icons/share"
import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { IconButton } from "@/components/ui/icon-button"
import { PillTabs } from "@/components/ui/pill-tabs"
import { SyncBanner } from "@/features/uploads/sync-banner"
import { QuickVisitButton } from "@/features/visits/quick-visit-button"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { useRecord } from "@/features/workspace/use-records"
import { useStoredValue } from "@/features/workspace/use-stored-value"
import { useWorkspace } from "@/features/workspace/workspace-context"
import type { ScreenProps } from "@/lib/routes"

import { ProjectMenu } from "./project-menu"
import { LAST_OPENED_PROJECT } from "./project-navigation"
import { PROJECT_STATUSES } from "./project-rules"
import { PROJECT_TABS } from "./project-tabs"

export function ProjectScreen({ route, navigation }: ScreenProps<"Project">): ReactNode {
  const { projectId, tab = "visits" } = route.params
  const { pageDownloads } = useWorkspace()
  const project = useRecord("project", projectId)
  const { setValue: setLastOpenedProject } = useStoredValue<string>(LAST_OPENED_PROJECT)
  const [isMenuOpen, setIsMenuOpen] = useState(false)

  useEffect(() => setLastOpenedProject(projectId), [setLastOpenedProject, projectId])
  useEffect(() => pageDownloads.enqueueProject(projectId), [pageDownloads, projectId])

  if (!project) return <DeletedRecordScreen noun="project" />
  const statusLabel = PROJECT_STATUSES.find(({ value }) => value === project.status)?.label
  const selectedTab = PROJECT_TABS.find(({ value }) => value === tab)
  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={project.name}
        subtitle={
          project.status === "active" ? project.siteAddress || project.clientName : statusLabel
        }
      >
        <IconButton
          glyph={Share}
          label="Share link"
          onPress={() => navigation.navigate("ShareLink", { projectId })}
        />
        <IconButton glyph={Ellipsis} label="Project options" onPress={() => setIsMenuOpen(true)} />
      </ScreenHeader>
      <View className="gap-3 px-4 pb-3">
        <PillTabs
          tabs={PROJECT_TABS}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
        <SyncBanner recordId={projectId} />
      </View>
      {selectedTab && <selectedTab.Content key={projectId} projectId={projectId} />}
      <QuickVisitButton projectId={projectId} />
      {isMenuOpen && <ProjectMenu project={project} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  )
}
