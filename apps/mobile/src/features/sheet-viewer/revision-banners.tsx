import { useNavigation } from "@react-navigation/native"
import History from "lucide-react-native/icons/history"
import MapPin from "lucide-react-native/icons/map-pin"
import { type ReactNode, useState } from "react"

import { Banner } from "@/components/ui/banner"
import type { DrawingSummary, Revision } from "@/features/drawings/drawing-rules"
import { formatRevisionLabel } from "@/features/drawings/revision-labels"
import { useProjectRecords } from "@/features/workspace/use-records"
import { formatCount } from "@/lib/text"

import { listEarlierSnags, type PinnedSnag } from "./pin-rules"
import { SnagPicker } from "./snag-picker"

interface EarlierPinsProps {
  summary: DrawingSummary
  revisionId: string
  className?: string
}

/** Leads to the open snags that are pinned on the revisions before `revisionId`. */
export function EarlierPinsBanner({ summary, revisionId, className }: EarlierPinsProps): ReactNode {
  const { drawing, revisions } = summary
  const navigation = useNavigation()
  const [isListOpen, setIsListOpen] = useState(false)
  const snags = listEarlierSnags(
    useProjectRecords("snag", drawing.projectId),
    revisions,
    revisionId,
  )

  function findRevisionLabel({ pin }: PinnedSnag): string | null {
    const revision = revisions.find(({ id }) => id === pin.revisionId)
    return revision ? formatRevisionLabel(revision.label) : null
  }

  if (snags.length === 0) return null
  return (
    <>
      <Banner
        glyph={MapPin}
        message={formatCount(
          snags.length,
          "open snag is pinned on an earlier revision.",
          "open snags are pinned on earlier revisions.",
        )}
        className={className}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <SnagPicker
          title="Pinned on earlier revisions"
          snags={snags}
          getDetail={findRevisionLabel}
          onSelect={({ id, pin }) =>
            navigation.navigate("SheetViewer", { revisionId: pin.revisionId, snagId: id })
          }
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  )
}

export function SupersededBanner({ newerRevision }: { newerRevision: Revision }): ReactNode {
  const navigation = useNavigation()
  return (
    <Banner
      tone="warning"
      glyph={History}
      message={`Superseded. ${formatRevisionLabel(newerRevision.label)} is current.`}
      className="mx-4 mb-2"
      onPress={() => navigation.navigate("SheetViewer", { revisionId: newerRevision.id })}
    />
  )
}
