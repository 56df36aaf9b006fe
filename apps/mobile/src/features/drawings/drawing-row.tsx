import { useNavigation } from "@react-navigation/native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import History from "lucide-react-native/icons/history"
import { memo, type ReactNode } from "react"
import { View } from "react-native"
import { shallow } from "zustand/shallow"

import { Badge } from "@/components/ui/badge"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { FieldError } from "@/components/ui/text-field"
import { Touchable } from "@/components/ui/touchable"
import { OfflineMark } from "@/features/offline-drawings/offline-mark"
import { SyncBadge } from "@/features/workspace/sync-badge"
import { useIsLargeText } from "@/lib/use-is-large-text"

import type { DrawingSummary } from "./drawing-rules"
import { formatRevisionLabel } from "./revision-labels"
import { describeSupersession, RevisionStatus } from "./revision-status"
import { RevisionThumbnail } from "./revision-thumbnail"
import { describeFailure, useDrawingFailures } from "./use-drawing-failures"

interface Props {
  summary: DrawingSummary
}

/** A sync rebuilds every summary and unsynced record, and a set causes one for each sheet. */
export const DrawingRow = memo(
  DrawingRowContent,
  ({ summary: first }, { summary: second }) =>
    first.syncState === second.syncState &&
    shallow(first.drawing, second.drawing) &&
    shallow(first.current, second.current) &&
    shallow(first.revisions.at(-2), second.revisions.at(-2)),
)

function DrawingRowContent({ summary }: Props): ReactNode {
  const { drawing, revisions, current, syncState } = summary
  const navigation = useNavigation()
  const isLargeText = useIsLargeText()
  const previous = revisions.at(-2)
  return (
    <Touchable
      accessibilityHint="Opens the drawing and its history"
      className="gap-2 border-b border-border py-3"
      onPress={() => navigation.navigate("Drawing", { drawingId: drawing.id })}
    >
      <View className="flex-row items-center gap-3">
        {!isLargeText && <RevisionThumbnail revision={current} className="w-[32%] max-w-36" />}
        <View className="flex-1 gap-0.5">
          {drawing.sheetNumber !== null && <Text variant="caption">{drawing.sheetNumber}</Text>}
          <View className="flex-row items-center gap-2">
            <Text variant="strong" numberOfLines={2} className="flex-1">
              {drawing.title}
            </Text>
            {current && <OfflineMark revision={current} isCompact />}
          </View>
          <RevisionStatus revision={current}>
            {syncState === "failed" ? (
              <Badge tone="destructive" glyph={CircleAlert} label="Failed" />
            ) : (
              <SyncBadge syncState={syncState} />
            )}
          </RevisionStatus>
          {previous && (
            <View className="mt-1 flex-row items-center gap-1.5">
              <Icon glyph={History} size={14} color="muted-foreground" />
              <Text variant="caption" className="flex-1">
                {formatRevisionLabel(previous.label)} · {describeSupersession(previous)}
              </Text>
            </View>
          )}
        </View>
      </View>
      {syncState === "failed" && <FailureReasons drawingId={drawing.id} />}
    </Touchable>
  )
}

function FailureReasons({ drawingId }: { drawingId: string }): ReactNode {
  return <FieldError message={useDrawingFailures(drawingId).map(describeFailure).join("\n")} />
}
