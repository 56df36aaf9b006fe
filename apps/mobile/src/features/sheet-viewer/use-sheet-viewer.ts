import { useNavigation } from "@react-navigation/native"
import { useMemo, useState } from "react"

import { showToast } from "@/components/ui/toast"
import type { Revision } from "@/features/drawings/drawing-rules"
import { formatSnagTitle, isOpen, type Snag, type SnagPin } from "@/features/snags/snag-rules"
import { updateSnag } from "@/features/snags/snag-writes"
import { useProjectRecords } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import { listPinnedSnags, type PinnedSnag } from "./pin-rules"
import { PAGE_CENTER, type PagePoint } from "./sheet-geometry"

/** A pin that is being positioned. */
export interface Placement {
  point: PagePoint
  /** The snag as it was when the placement began. Without it, the user chooses one afterwards. */
  snag?: Snag
  isChoosingSnag?: boolean
}

type PinChange = Required<Pick<Placement, "point" | "snag">>

export interface SheetViewerOptions {
  projectId: string
  revision: Revision
  snagId?: string
  isPlacing?: boolean
}

export interface SheetViewer {
  pageNumber: number
  initialPoint: PagePoint | null
  projectSnags: Snag[]
  /** The snags on every page of the revision. */
  pinnedSnags: PinnedSnag[]
  visibleSnags: PinnedSnag[]
  areClosedSnagsShown: boolean
  placement: Placement | null
  savePin: Action<PinChange>
  /** Opens the snag form with a pin at `point`. */
  logSnag: (point: PagePoint) => void
  setPlacement: (placement: Placement | null) => void
  showPage: (pageNumber: number, initialPoint?: PagePoint) => void
  toggleClosedSnags: () => void
}

export function useSheetViewer(options: SheetViewerOptions): SheetViewer {
  const { projectId, revision, snagId, isPlacing } = options
  const navigation = useNavigation()
  const { haptics } = useServices()
  const workspace = useWorkspace()
  const projectSnags = useProjectRecords("snag", projectId)
  const initialSnag = projectSnags.find(({ id }) => id === snagId)
  // A pin that moves from an earlier revision starts at its old position.
  const initialPin = initialSnag?.pin ?? null
  const [pageNumber, setPageNumber] = useState(
    Math.min(initialPin?.pageNumber ?? 1, revision.pageCount),
  )
  const [initialPoint, setInitialPoint] = useState<PagePoint | null>(initialPin)
  const [areClosedSnagsShown, setAreClosedSnagsShown] = useState(true)
  const [placement, setPlacement] = useState<Placement | null>(
    isPlacing ? { point: initialPin ?? PAGE_CENTER, snag: initialSnag } : null,
  )
  const pinnedSnags = useMemo(
    () => listPinnedSnags(projectSnags, [revision]),
    [projectSnags, revision],
  )
  const pageSnags = pinnedSnags.filter(
    ({ id, pin }) => pin.pageNumber === pageNumber && id !== placement?.snag?.id,
  )
  const closedSnags = areClosedSnagsShown ? pageSnags.filter((snag) => !isOpen(snag)) : []

  function buildPin({ x, y }: PagePoint): SnagPin {
    return { revisionId: revision.id, pageNumber, x, y }
  }

  const savePin = useAction(async ({ point, snag }: PinChange) => {
    // If the write fails, the placement bar shows the reason and offers the save again.
    setPlacement({ point, snag })
    await updateSnag(workspace, snag, { pin: buildPin(point) })
    haptics.confirmSave()
    setPlacement(null)
    showToast(`${formatSnagTitle(snag)} pinned`)
  })

  return {
    pageNumber,
    initialPoint,
    projectSnags,
    pinnedSnags,
    // Open pins come last, so that they are drawn on top.
    visibleSnags: [...closedSnags, ...pageSnags.filter(isOpen)],
    areClosedSnagsShown,
    placement,
    savePin,
    logSnag(point) {
      setPlacement(null)
      navigation.navigate("NewSnag", { projectId, pin: buildPin(point) })
    },
    setPlacement(nextPlacement) {
      savePin.clearError()
      setPlacement(nextPlacement)
    },
    showPage(nextPageNumber, point) {
      setPageNumber(nextPageNumber)
      setInitialPoint(point ?? null)
    },
    toggleClosedSnags: () => setAreClosedSnagsShown(!areClosedSnagsShown),
  }
}
