import { useNavigation } from "@react-navigation/native"
import EyeOff from "lucide-react-native/icons/eye-off"
import Plus from "lucide-react-native/icons/plus"
import { memo, type ReactNode, useMemo } from "react"
import { View } from "react-native"

import { ScreenList } from "@/components/layout/screen-list"
import { Badge } from "@/components/ui/badge"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { DIMENSION_GUIDES, type Illustration } from "@/components/ui/line-drawing"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { PhotoMosaic } from "@/features/photos/photo-mosaic"
import { getMemberName } from "@/features/team/team-rules"
import { AfterFirstDownload } from "@/features/workspace/first-download"
import { SyncBadge } from "@/features/workspace/sync-badge"
import { useProjectRecords, useRecords } from "@/features/workspace/use-records"
import { useRefresh } from "@/features/workspace/use-sync-status"
import { formatDayHeading } from "@/lib/dates"
import { formatCount } from "@/lib/text"

import { compareVisits, type Visit } from "./visit-rules"

const CAMERA_ILLUSTRATION: Illustration = {
  outline:
    "M0 80h180M42 80V22h24l8-13h32l8 13h24v58M70 50a20 20 0 1 0 40 0a20 20 0 1 0-40 0M79 50a11 11 0 1 0 22 0a11 11 0 1 0-22 0M120 32h10",
  guides: DIMENSION_GUIDES,
}

export function VisitsTab({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation()
  const visits = useProjectRecords("visit", projectId)
  const timeline = useMemo(() => [...visits].sort(compareVisits), [visits])
  return (
    <ScreenList
      data={timeline}
      renderItem={({ item }) => <VisitCard visit={item} />}
      onRefresh={useRefresh()}
      ListEmptyComponent={
        <AfterFirstDownload shape="card">
          <EmptyState
            illustration={CAMERA_ILLUSTRATION}
            title="No visits yet"
            message="Add photos and a note from the site. It works without signal."
          >
            <Button
              label="New visit"
              glyph={Plus}
              className="px-10"
              onPress={() => navigation.navigate("QuickVisit", { openProjectId: projectId })}
            />
          </EmptyState>
        </AfterFirstDownload>
      }
    />
  )
}

const VisitCard = memo(function VisitCard({ visit }: { visit: Visit }): ReactNode {
  const navigation = useNavigation()
  const members = useRecords("member")
  const author = members.find(({ id }) => id === visit.createdBy)
  // A sole member's email would only repeat on every card.
  const isAuthorShown = author && (Boolean(author.displayName) || members.length > 1)
  return (
    <Touchable
      accessibilityHint={`Opens the visit, with ${formatCount(visit.photoIds.length, "photo")}`}
      className="mb-5 mt-1 gap-2"
      onPress={() => navigation.navigate("Visit", { visitId: visit.id })}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="heading" className="shrink grow">
          {formatDayHeading(visit.date)}
        </Text>
        {!visit.visibleToClient && <Badge glyph={EyeOff} label="Hidden from client" />}
        <SyncBadge syncState={visit.syncState} />
      </View>
      <PhotoMosaic photoIds={visit.photoIds} />
      {visit.note !== "" && <Text numberOfLines={4}>{visit.note}</Text>}
      {isAuthorShown && (
        <Text variant="secondary" numberOfLines={1} className="-mt-1">
          By {getMemberName(author)}
        </Text>
      )}
    </Touchable>
  )
})
