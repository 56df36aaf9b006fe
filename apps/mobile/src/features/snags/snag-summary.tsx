import { useNavigation } from "@react-navigation/native"
import CalendarGlyph from "lucide-react-native/icons/calendar"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import CircleCheck from "lucide-react-native/icons/circle-check"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { SyncBadge } from "@/features/workspace/sync-badge"
import { formatDateTime, formatShortDate } from "@/lib/dates"
import { formatCount } from "@/lib/text"

import { ContractorRow } from "./contractor-row"
import { SnagDateBadge } from "./snag-badges"
import { SnagLocationRow } from "./snag-location-row"
import { isLongDescription, isOpen, type Snag } from "./snag-rules"

export function SnagSummary({ snag }: { snag: Snag }): ReactNode {
  const navigation = useNavigation()
  const { description, dueDate, closedAt, afterPhotoIds } = snag
  return (
    <View>
      <Text selectable variant={isLongDescription(description) ? "body" : "title"}>
        {description}
      </Text>
      <View className="my-2 flex-row flex-wrap gap-1.5">
        {isOpen(snag) && <Badge tone="warning" label="Open" />}
        <SnagDateBadge snag={snag} />
        <SyncBadge syncState={snag.syncState} />
      </View>
      <SnagLocationRow snag={snag} />
      <ContractorRow snag={snag} />
      <ListRow
        glyph={CalendarGlyph}
        title={dueDate ? `Due ${formatShortDate(dueDate)}` : "No due date"}
        subtitle={`Logged ${formatShortDate(snag.loggedAt)}`}
      />
      {closedAt !== null && (
        <ListRow glyph={CircleCheck} title={formatDateTime(closedAt)} subtitle="Closed on site" />
      )}
      {isOpen(snag) && afterPhotoIds.length > 0 && (
        <ListRow
          glyph={RotateCcw}
          title="Reopened"
          subtitle={formatCount(afterPhotoIds.length, "earlier after photo")}
          trailing={<Icon glyph={ChevronRight} />}
          onPress={() =>
            navigation.navigate("PhotoViewer", {
              photoIds: afterPhotoIds,
              index: 0,
              title: "Earlier after photos",
            })
          }
        />
      )}
    </View>
  )
}
