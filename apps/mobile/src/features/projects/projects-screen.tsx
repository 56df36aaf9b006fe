import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import Search from "lucide-react-native/icons/search"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { ScreenList } from "@/components/layout/screen-list"
import { Button } from "@/components/ui/button"
import { ChipScroller } from "@/components/ui/chip-scroller"
import { Chips } from "@/components/ui/chips"
import { EmptyState } from "@/components/ui/empty-state"
import { IconButton } from "@/components/ui/icon-button"
import { ActivityBanner } from "@/features/activity/activity-banner"
import { SyncBanner } from "@/features/uploads/sync-banner"
import { QuickVisitButton } from "@/features/visits/quick-visit-button"
import { UnfinishedVisitBanner } from "@/features/visits/unfinished-visit-banner"
import { AfterFirstDownload } from "@/features/workspace/first-download"
import { useStudio } from "@/features/workspace/use-records"
import { useRefresh } from "@/features/workspace/use-sync-status"

import { ProjectCard } from "./project-card"
import { PROJECT_STATUSES, type ProjectStatus } from "./project-rules"
import { useProjectSummaries } from "./project-summaries"

const EMPTY_STATES: Record<ProjectStatus | "first", { title: string; message: string }> = {
  first: {
    title: "Create your first project",
    message: "Its visits, drawings and approvals go on one link for your client.",
  },
  active: { title: "No active projects", message: "Start one when the next site begins." },
  handedOver: {
    title: "Nothing handed over yet",
    message: "When a project is finished, choose Hand over in its menu.",
  },
  archived: {
    title: "Nothing archived",
    message: "Archive a project to put it away and keep its records.",
  },
}

export function ProjectsScreen(): ReactNode {
  const navigation = useNavigation()
  const studio = useStudio()
  const projects = useProjectSummaries()
  const refresh = useRefresh()
  const [status, setStatus] = useState<ProjectStatus>("active")
  const emptyState = projects.length === 0 ? "first" : status
  const openForm = (): void => navigation.navigate("ProjectForm", {})

  const choices = PROJECT_STATUSES.map(({ value, label }) => {
    const projectCount = projects.filter((project) => project.status === value).length
    return { value, label: projectCount > 0 ? `${label} ${projectCount}` : label }
  })

  return (
    <Screen>
      <ScreenHeader leading="menu" title="Projects" subtitle={studio?.name}>
        {projects.length > 0 && (
          <IconButton glyph={Search} label="Search" onPress={() => navigation.navigate("Search")} />
        )}
        <IconButton glyph={Plus} label="Add project" onPress={openForm} />
      </ScreenHeader>
      <ScreenList
        data={projects.filter((project) => project.status === status)}
        renderItem={({ item }) => <ProjectCard project={item} />}
        onRefresh={refresh}
        ListHeaderComponent={
          <View className="gap-2 pb-3">
            {projects.length > 0 && (
              <ChipScroller>
                <Chips
                  label="Project status"
                  choices={choices}
                  value={status}
                  onChange={setStatus}
                />
              </ChipScroller>
            )}
            <SyncBanner />
            <UnfinishedVisitBanner />
            <ActivityBanner />
          </View>
        }
        ListEmptyComponent={
          <AfterFirstDownload shape="card">
            <EmptyState {...EMPTY_STATES[emptyState]}>
              {(emptyState === "first" || emptyState === "active") && (
                <Button label="New project" glyph={Plus} className="px-10" onPress={openForm} />
              )}
            </EmptyState>
          </AfterFirstDownload>
        }
      />
      <QuickVisitButton />
    </Screen>
  )
}
