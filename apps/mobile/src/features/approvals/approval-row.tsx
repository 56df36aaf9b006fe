import { useNavigation } from "@react-navigation/native"
import { memo, type ReactNode } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { PhotoMosaic } from "@/features/photos/photo-mosaic"
import { formatDateTime } from "@/lib/dates"
import { useIsLargeText } from "@/lib/use-is-large-text"

import {
  type Approval,
  describeAutomaticWithdrawal,
  findChosenLabel,
  getStatusTime,
  isWaiting,
  summarizeRequest,
} from "./approval-rules"
import { ApprovalThumbnail } from "./approval-thumbnail"
import { StatusBadge } from "./status-badge"

interface Props {
  approval: Approval
  /** Shown above the title. */
  caption?: string
  /** Adds a badge beside `caption`. */
  isUnread?: boolean
}

export const ApprovalRow = memo(function ApprovalRow(props: Props): ReactNode {
  const navigation = useNavigation()
  const { approval } = props
  const Content = isWaiting(approval) && approval.photoIds.length > 0 ? PhotoCard : CompactRow
  return (
    <Touchable
      className="border-b border-border py-3"
      onPress={() => navigation.navigate("Approval", { approvalId: approval.id })}
    >
      <Content {...props} />
    </Touchable>
  )
})

function PhotoCard({ approval }: Props): ReactNode {
  return (
    <>
      <PhotoMosaic photoIds={approval.photoIds} />
      <View className="mt-2.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="strong" numberOfLines={2} className="shrink grow">
          {approval.title}
        </Text>
        <StatusBadge approval={approval} />
      </View>
      <Text variant="secondary">{summarizeRequest(approval)}</Text>
    </>
  )
}

function CompactRow({ approval, caption, isUnread }: Props): ReactNode {
  const maxLineCount = useIsLargeText() ? 4 : 2
  const chosenLabel = findChosenLabel(approval)
  const withdrawalNote = describeAutomaticWithdrawal(approval)
  return (
    <View className="flex-row gap-3">
      <ApprovalThumbnail approval={approval} />
      <View className="flex-1 gap-1">
        <View>
          {caption ? (
            <View className="flex-row items-center gap-2">
              <Text variant="caption" numberOfLines={1} className="flex-1">
                {caption}
              </Text>
              {isUnread && <Badge tone="solid" label="New" />}
            </View>
          ) : null}
          <Text variant="strong" numberOfLines={maxLineCount}>
            {approval.title}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <StatusBadge approval={approval} />
          <Text variant="secondary" className="shrink">
            {isWaiting(approval)
              ? summarizeRequest(approval)
              : formatDateTime(getStatusTime(approval))}
          </Text>
        </View>
        {chosenLabel ? <Text variant="label">Chose {chosenLabel}</Text> : null}
        {approval.responderComment ? (
          <Text className="text-sm" numberOfLines={3}>
            “{approval.responderComment}”
          </Text>
        ) : null}
        {withdrawalNote ? <Text variant="secondary">{withdrawalNote}</Text> : null}
      </View>
    </View>
  )
}
