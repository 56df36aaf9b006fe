import { type ReactNode, useState } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { SyncBanner } from "@/features/uploads/sync-banner"
import { QuickVisitButton } from "@/features/visits/quick-visit-button"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { useRecord } from "@/features/workspace/use-records"
import type { ScreenProps } from "@/lib/routes"

import { ContractorCard } from "./contractor-card"
import { SnagActions } from "./snag-actions"
import { SnagMenu } from "./snag-menu"
import { SnagPhotos } from "./snag-photos"
import { formatSnagTitle, type Snag } from "./snag-rules"
import { SnagSummary } from "./snag-summary"
import { useContractorShare } from "./use-contractor-share"
import { useSnagStatus } from "./use-snag-status"

export function SnagScreen({ route }: ScreenProps<"Snag">): ReactNode {
  const snag = useRecord("snag", route.params.snagId)
  return snag ? <SnagContent snag={snag} /> : <DeletedRecordScreen noun="snag" />
}

function SnagContent({ snag }: { snag: Snag }): ReactNode {
  const insets = useSafeAreaInsets()
  const project = useRecord("project", snag.projectId)
  const controls = useSnagStatus(snag)
  const { send, cardProps } = useContractorShare(snag)
  const [actionsHeight, setActionsHeight] = useState(104)
  return (
    <Screen>
      <ScreenHeader leading="back" title={formatSnagTitle(snag)} subtitle={project?.name}>
        <SnagMenu snag={snag} onSendText={() => send.run(null)} />
      </ScreenHeader>
      <SyncBanner recordId={snag.id} className="mx-4 mb-3" />
      <View className="flex-1">
        {cardProps && <ContractorCard {...cardProps} />}
        <ScrollView className="flex-1 bg-background" contentContainerClassName="gap-4 px-4 pb-24">
          <SnagPhotos snag={snag} afterPhotos={controls.afterPhotos} />
          <SnagSummary snag={snag} />
        </ScrollView>
      </View>
      <View
        className="gap-2 px-4 py-3"
        style={{ marginBottom: insets.bottom }}
        onLayout={({ nativeEvent }) => setActionsHeight(nativeEvent.layout.height)}
      >
        <SnagActions snag={snag} controls={controls} send={send} />
      </View>
      <QuickVisitButton projectId={snag.projectId} bottomOffset={actionsHeight - 12} />
    </Screen>
  )
}
