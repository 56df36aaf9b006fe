import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { memo, type ReactNode } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { Tone } from "@/components/ui/tones"
import { Touchable } from "@/components/ui/touchable"

import { formatDrawingName } from "./drawing-naming"
import { formatRevisionLabel } from "./revision-labels"
import { hasErrors, type PlannedRevision } from "./set-plan"

/** Only primitives, so that typing in one entry renders no other row. */
interface RowContent {
  entryId: string
  name: string
  fileName: string
  label: string
  status: string
  tone: Tone
}

interface Props extends RowContent {
  isExpanded: boolean
  onExpand: (entryId: string | undefined) => void
}

export function describeRow(item: PlannedRevision): RowContent {
  return {
    entryId: item.entry.id,
    name: formatDrawingName(item.values).trim() || "Untitled",
    fileName: item.entry.fileName,
    label: formatRevisionLabel(item.values.label.trim()),
    ...describeStatus(item),
  }
}

function describeStatus(item: PlannedRevision): Pick<RowContent, "status" | "tone"> {
  const { previous, labelWarning } = item
  if (hasErrors(item)) return { status: "Needs correcting", tone: "destructive" }
  if (labelWarning) return { status: labelWarning, tone: "warning" }
  if (!previous) return { status: "New drawing", tone: "success" }
  const suffix = previous.isGFC ? " (GFC)" : ""
  return { status: `Replaces ${formatRevisionLabel(previous.label)}${suffix}`, tone: "neutral" }
}

export const SetEntryRow = memo(function SetEntryRow(props: Props): ReactNode {
  const { entryId, name, fileName, label, status, tone, isExpanded, onExpand } = props
  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint="Edits the sheet number, title and revision"
      className="flex-row items-center gap-3 py-3"
      onPress={() => onExpand(isExpanded ? undefined : entryId)}
    >
      <View className="flex-1 gap-1">
        <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {label !== "" && <Text variant="label">{label}</Text>}
          <Badge label={status} tone={tone} />
        </View>
      </View>
      <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="muted-foreground" />
    </Touchable>
  )
})
