import User from "lucide-react-native/icons/user"
import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { useBottomClearance } from "@/components/layout/screen-list"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { useMarkEntryRead } from "@/features/activity/use-activity"
import { getMemberName } from "@/features/team/team-rules"
import { QuickVisitButton } from "@/features/visits/quick-visit-button"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { useRecord } from "@/features/workspace/use-records"
import { formatDateTime } from "@/lib/dates"
import type { ScreenProps } from "@/lib/routes"

import { ApprovalPhotos } from "./approval-photos"
import { findChosenLabel, getStatusTime, isWaiting, TYPE_LABELS } from "./approval-rules"
import { ApprovalSyncBanner } from "./approval-sync-banner"
import { ClientLinkActions } from "./client-link-actions"
import { LinkedDrawingPreview, LinkedDrawingRow, WithdrawalNote } from "./linked-drawing"
import { StatusBadge } from "./status-badge"
import { WithdrawButton } from "./withdraw-button"

export function ApprovalScreen({ route }: ScreenProps<"Approval">): ReactNode {
  const paddingBottom = useBottomClearance()
  const approval = useRecord("approval", route.params.approvalId)
  const project = useRecord("project", approval?.projectId)
  const requester = useRecord("member", approval?.createdBy)
  useMarkEntryRead(approval)

  if (!approval || !project) return <DeletedRecordScreen noun="request" />
  const chosenLabel = findChosenLabel(approval)
  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={`${TYPE_LABELS[approval.type]} approval`}
        subtitle={project.name}
      />
      <ScrollView contentContainerStyle={{ gap: 16, paddingHorizontal: 16, paddingBottom }}>
        <ApprovalSyncBanner approval={approval} />
        <View className="gap-2 pt-1">
          <Text role="heading" variant="title" selectable>
            {approval.title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2">
            <StatusBadge approval={approval} />
            {approval.status !== "pending" && (
              <Text variant="secondary">{formatDateTime(getStatusTime(approval))}</Text>
            )}
          </View>
        </View>
        {approval.respondedAt !== null && (
          <View className="gap-1 rounded-xl bg-muted p-4">
            <Text variant="strong">
              {approval.responderName ?? "The client"}{" "}
              {chosenLabel ? `chose ${chosenLabel}` : `${approval.status} this`}
            </Text>
            {approval.responderComment ? (
              <Text selectable>“{approval.responderComment}”</Text>
            ) : null}
          </View>
        )}
        <WithdrawalNote approval={approval} />
        {(isWaiting(approval) || approval.respondedAt !== null) && (
          <ClientLinkActions approval={approval} project={project} />
        )}
        <ApprovalPhotos approval={approval} />
        <LinkedDrawingPreview approval={approval} />
        {approval.description !== "" && <Text selectable>{approval.description}</Text>}
        <View className="border-t border-border">
          <LinkedDrawingRow approval={approval} />
          <ListRow
            glyph={User}
            title={requester ? getMemberName(requester) : "A studio member"}
            subtitle={`Asked ${formatDateTime(approval.createdAt)}`}
          />
        </View>
        {isWaiting(approval) && <WithdrawButton approval={approval} />}
      </ScrollView>
      <QuickVisitButton projectId={project.id} />
    </Screen>
  )
}
