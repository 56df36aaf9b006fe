import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import { type ReactNode, useEffect, useRef, useState } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { IconButton } from "@/components/ui/icon-button"
import { formatDrawingName } from "@/features/drawings/drawing-naming"
import { type DrawingSummary, findIssuedRevision } from "@/features/drawings/drawing-rules"
import { formatRevisionLabel } from "@/features/drawings/revision-labels"
import { useDrawing } from "@/features/drawings/use-drawings"
import { isOpen } from "@/features/snags/snag-rules"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { useRecord } from "@/features/workspace/use-records"
import type { ScreenProps } from "@/lib/routes"

import { NewPinSheet } from "./new-pin-sheet"
import { PageSwitcher } from "./page-switcher"
import { PinBar } from "./pin-bar"
import type { PinnedSnag } from "./pin-rules"
import { PinSheet } from "./pin-sheet"
import { PlacementBar } from "./placement-bar"
import { EarlierPinsBanner, SupersededBanner } from "./revision-banners"
import { PAGE_CENTER } from "./sheet-geometry"
import { SheetPage } from "./sheet-page"
import { usePageImage } from "./use-page-image"
import { type SheetViewerOptions, useSheetViewer } from "./use-sheet-viewer"
import type { ZoomHandle } from "./zoomable-page"

export function SheetViewerScreen({ route, navigation }: ScreenProps<"SheetViewer">): ReactNode {
  const { revisionId, ...params } = route.params
  const revision = useRecord("drawingRevision", revisionId)
  const summary = useDrawing(revision?.drawingId ?? "")

  // From iOS 26, a swipe anywhere on the screen goes back, which would take over panning.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation])

  if (!revision || !summary) return <DeletedRecordScreen noun="drawing" />
  return <SheetContent key={revisionId} summary={summary} revision={revision} {...params} />
}

type ContentProps = Omit<SheetViewerOptions, "projectId"> & { summary: DrawingSummary }

function SheetContent({ summary, ...options }: ContentProps): ReactNode {
  const { revision } = options
  const insets = useSafeAreaInsets()
  const zoom = useRef<ZoomHandle>(null)
  const viewer = useSheetViewer({ ...options, projectId: summary.drawing.projectId })
  const { pageNumber, pinnedSnags, placement, setPlacement } = viewer
  const image = usePageImage({ revision, pageNumber })
  const [selectedSnagId, setSelectedSnagId] = useState<string | null>(null)
  const selectedSnag = pinnedSnags.find(({ id }) => id === selectedSnagId)
  const isPositioningPin = placement !== null && !placement.isChoosingSnag
  const newerRevision = revision.supersededAt ? findIssuedRevision(summary) : undefined

  function showPin({ id, pin }: PinnedSnag): void {
    if (pin.pageNumber === pageNumber) zoom.current?.focusPoint(pin)
    else viewer.showPage(pin.pageNumber, pin)
    setSelectedSnagId(id)
  }

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={formatDrawingName(summary.drawing)}
        subtitle={
          formatRevisionLabel(revision.label) + (revision.isGFC && !newerRevision ? " · GFC" : "")
        }
      >
        {!pinnedSnags.every(isOpen) && (
          <IconButton
            glyph={viewer.areClosedSnagsShown ? Eye : EyeOff}
            label={viewer.areClosedSnagsShown ? "Hide closed snags" : "Show closed snags"}
            onPress={viewer.toggleClosedSnags}
          />
        )}
      </ScreenHeader>
      {newerRevision && <SupersededBanner newerRevision={newerRevision} />}
      {!isPositioningPin && (
        <EarlierPinsBanner summary={summary} revisionId={revision.id} className="mx-4 mb-2" />
      )}
      <SheetPage
        image={image}
        zoomRef={zoom}
        label={`Page ${pageNumber} of the drawing`}
        snags={viewer.visibleSnags}
        initialPoint={viewer.initialPoint}
        draftPoint={placement?.point ?? null}
        onTap={(point) => setPlacement(placement && { ...placement, point })}
        onLongPress={(point) => setPlacement({ ...placement, point, isChoosingSnag: !placement })}
        onPressPin={setSelectedSnagId}
      />
      <View
        className="gap-2 border-t border-border px-4 pb-3 pt-2"
        style={{ marginBottom: insets.bottom }}
      >
        <PageSwitcher
          revision={revision}
          pageNumber={pageNumber}
          snags={pinnedSnags}
          onChange={viewer.showPage}
        />
        {isPositioningPin ? (
          <PlacementBar
            viewer={viewer}
            placement={placement}
            isPageShown={image.uri !== null}
            getScale={() => zoom.current?.getScale() ?? 1}
          />
        ) : (
          <PinBar
            snags={pinnedSnags}
            pageCount={revision.pageCount}
            isPageShown={image.uri !== null}
            onAddPin={() => setPlacement({ point: zoom.current?.getCenterPoint() ?? PAGE_CENTER })}
            onSelect={showPin}
          />
        )}
      </View>
      {placement?.isChoosingSnag && <NewPinSheet viewer={viewer} point={placement.point} />}
      {selectedSnag && (
        <PinSheet
          snag={selectedSnag}
          newerRevision={newerRevision}
          onMove={() => setPlacement({ point: selectedSnag.pin, snag: selectedSnag })}
          onClose={() => setSelectedSnagId(null)}
        />
      )}
    </Screen>
  )
}
