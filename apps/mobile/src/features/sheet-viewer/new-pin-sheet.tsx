import Camera from "lucide-react-native/icons/camera"
import MapPin from "lucide-react-native/icons/map-pin"
import { type ReactNode, useState } from "react"

import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { formatCount } from "@/lib/text"

import { listPinCandidates } from "./pin-rules"
import type { PagePoint } from "./sheet-geometry"
import { SnagPicker } from "./snag-picker"
import type { SheetViewer } from "./use-sheet-viewer"

/** Asks which snag belongs at `point`. */
export function NewPinSheet({
  viewer,
  point,
}: {
  viewer: SheetViewer
  point: PagePoint
}): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const candidates = listPinCandidates(viewer.projectSnags)
  const cancelPlacement = (): void => viewer.setPlacement(null)
  if (isPickerOpen) {
    return (
      <SnagPicker
        title="Pin an existing snag"
        snags={candidates}
        getDetail={({ pin }) => pin && "Already pinned, moves here"}
        onSelect={(snag) => viewer.savePin.run({ snag, point })}
        onClose={cancelPlacement}
      />
    )
  }
  return (
    <Sheet title="Pin a snag here" onClose={cancelPlacement}>
      <ListRow
        title="Log a new snag"
        glyph={Camera}
        className="border-b-0"
        onPress={() => viewer.logSnag(point)}
      />
      {candidates.length > 0 && (
        <ListRow
          title="Pin an existing snag"
          subtitle={formatCount(candidates.length, "open snag")}
          glyph={MapPin}
          className="border-b-0 border-t"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
    </Sheet>
  )
}
