import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import MapPin from "lucide-react-native/icons/map-pin"
import { type ReactNode, useState } from "react"

import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { OptionSheet, type SheetOption } from "@/components/ui/option-sheet"
import { formatDrawingName } from "@/features/drawings/drawing-naming"
import { type DrawingSummary, findIssuedRevision } from "@/features/drawings/drawing-rules"
import { formatRevisionLabel } from "@/features/drawings/revision-labels"
import { RevisionThumbnail } from "@/features/drawings/revision-thumbnail"
import { useDrawings } from "@/features/drawings/use-drawings"
import { usePinLabel } from "@/features/sheet-viewer/use-pin-label"

import type { Snag } from "./snag-rules"

/** The snag's location. It opens the sheet at the snag's pin, or offers to place one. */
export function SnagLocationRow({ snag }: { snag: Snag }): ReactNode {
  const { id: snagId, location, pin } = snag
  const navigation = useNavigation()
  const pinLabel = usePinLabel(pin)
  const drawings = useDrawings(snag.projectId)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const actionLabel = pinLabel ?? "Pin on a drawing"

  function openSheet(): void {
    if (pin && pinLabel) navigation.navigate("SheetViewer", { revisionId: pin.revisionId, snagId })
    else setIsPickerOpen(true)
  }

  if (!drawings.some(findIssuedRevision)) {
    return location !== null && <ListRow glyph={MapPin} title={location} subtitle="Location" />
  }
  return (
    <>
      <ListRow
        glyph={MapPin}
        title={location ?? actionLabel}
        subtitle={location && actionLabel}
        trailing={<Icon glyph={ChevronRight} />}
        onPress={openSheet}
      />
      {isPickerOpen && (
        <OptionSheet
          title="Choose a drawing"
          options={drawings.flatMap((summary) => buildDrawingOption(summary) ?? [])}
          value={null}
          onSelect={(revisionId) =>
            navigation.navigate("SheetViewer", { revisionId, snagId, isPlacing: true })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  )
}

function buildDrawingOption(summary: DrawingSummary): SheetOption | null {
  const revision = findIssuedRevision(summary)
  if (!revision) return null
  return {
    value: revision.id,
    title: formatDrawingName(summary.drawing),
    subtitle: formatRevisionLabel(revision.label),
    leading: <RevisionThumbnail revision={revision} className="w-16" />,
  }
}
