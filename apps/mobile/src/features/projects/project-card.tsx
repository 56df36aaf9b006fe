import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { OpenSnagsBadge } from "@/features/snags/snag-badges"
import { SyncBadge } from "@/features/workspace/sync-badge"
import { formatRelativeDate } from "@/lib/dates"

import { ProjectCover } from "./project-cover"
import type { ProjectSummary } from "./project-summaries"

export function ProjectCard({ project }: { project: ProjectSummary }): ReactNode {
  const navigation = useNavigation()
  const { lastVisitDate } = project
  return (
    <Touchable
      className="mb-5 gap-0.5"
      onPress={() => navigation.navigate("Project", { projectId: project.id })}
    >
      <ProjectCover
        photoId={project.coverPhotoId}
        className="mb-2 aspect-[12/5] w-full rounded-xl"
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" numberOfLines={2} className="shrink">
          {project.name}
        </Text>
        <Text variant="secondary">
          {lastVisitDate ? `Visited ${formatRelativeDate(lastVisitDate)}` : "No visits yet"}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="secondary" numberOfLines={1} className="shrink grow">
          {project.clientName}
        </Text>
        <OpenSnagsBadge projectId={project.id} />
        <SyncBadge syncState={project.syncState} />
      </View>
    </Touchable>
  )
}
