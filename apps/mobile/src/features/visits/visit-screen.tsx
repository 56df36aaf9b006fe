import Eye from "lucide-react-native/icons/eye"
import Pencil from "lucide-react-native/icons/pencil"
import User from "lucide-react-native/icons/user"
import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { useBottomClearance } from "@/components/layout/screen-list"
import { ErrorBanner } from "@/components/ui/banner"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { SwitchRow } from "@/components/ui/switch-row"
import { Text } from "@/components/ui/text"
import { PhotoGallery } from "@/features/photos/photo-gallery"
import { getMemberName } from "@/features/team/team-rules"
import { SyncBanner } from "@/features/uploads/sync-banner"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { SyncBadge } from "@/features/workspace/sync-badge"
import { useRecord } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatDateTime, formatDayHeading } from "@/lib/dates"
import type { ScreenProps } from "@/lib/routes"
import { useAction } from "@/lib/use-action"

import { QuickVisitButton } from "./quick-visit-button"
import { VisitMenu } from "./visit-menu"
import { updateVisit } from "./visit-writes"

export function VisitScreen({ route, navigation }: ScreenProps<"Visit">): ReactNode {
  const { visitId } = route.params
  const workspace = useWorkspace()
  const paddingBottom = useBottomClearance()
  const visit = useRecord("visit", visitId)
  const project = useRecord("project", visit?.projectId)
  const author = useRecord("member", visit?.createdBy)
  const setVisibility = useAction(async (visibleToClient: boolean) => {
    if (visit) await updateVisit(workspace, visit, { visibleToClient })
  })

  if (!visit) return <DeletedRecordScreen noun="visit" />
  const title = formatDayHeading(visit.date)
  return (
    <Screen>
      <ScreenHeader leading="back" title={title} subtitle={project?.name}>
        <IconButton
          glyph={Pencil}
          label="Edit visit"
          onPress={() => navigation.navigate("EditVisit", { visitId })}
        />
        <VisitMenu visit={visit} />
      </ScreenHeader>
      <SyncBanner recordId={visitId} className="mx-4 mb-3" />
      <ScrollView contentContainerStyle={{ gap: 16, paddingHorizontal: 16, paddingBottom }}>
        {visit.note !== "" && (
          <Text selectable className="pt-2">
            {visit.note}
          </Text>
        )}
        <PhotoGallery photoIds={visit.photoIds} title={title} />
        <View className="border-t border-border">
          <SwitchRow
            title="Show to client"
            glyph={Eye}
            isOn={visit.visibleToClient}
            onChange={setVisibility.run}
          />
          <ListRow
            glyph={User}
            title={author ? getMemberName(author) : "A studio member"}
            subtitle={`Logged ${formatDateTime(visit.loggedAt)}`}
            trailing={<SyncBadge syncState={visit.syncState} />}
          />
        </View>
        <ErrorBanner message={setVisibility.errorMessage} />
      </ScrollView>
      <QuickVisitButton projectId={visit.projectId} />
    </Screen>
  )
}
