import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { DIMENSION_GUIDES, type Illustration } from "@/components/ui/line-drawing"

import { hasSecondaryFilters, type SnagFilters } from "./snag-filters"

const TILED_WALL_OUTLINE = "M0 80h180M30 80V4h120v76M70 4v76M110 4v76M30 42h120"
const CRACKED_TILE_ILLUSTRATION: Illustration = {
  outline: `${TILED_WALL_OUTLINE}M80 4l7 12l-5 7l11 8l2 11M87 16l12 2l5-6`,
  guides: DIMENSION_GUIDES,
}
const FIXED_TILE_ILLUSTRATION: Illustration = {
  outline: `${TILED_WALL_OUTLINE}M80 23l7 7l14-14`,
  guides: DIMENSION_GUIDES,
}

interface Props {
  hasSnags: boolean
  filters: SnagFilters
  onClearFilters: () => void
  onNewSnag: () => void
}

export function SnagsEmptyState({
  hasSnags,
  filters,
  onClearFilters,
  onNewSnag,
}: Props): ReactNode {
  if (!hasSnags) {
    return (
      <EmptyState
        illustration={CRACKED_TILE_ILLUSTRATION}
        title="No snags yet"
        message="Photograph a defect and name who fixes it. It works without signal."
      >
        <Button label="New snag" glyph={Plus} className="px-10" onPress={onNewSnag} />
      </EmptyState>
    )
  }
  if (hasSecondaryFilters(filters)) {
    return (
      <EmptyState
        illustration={CRACKED_TILE_ILLUSTRATION}
        title="No snags match"
        message={`None of the ${filters.status} snags fit these filters.`}
      >
        <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
      </EmptyState>
    )
  }
  return filters.status === "open" ? (
    <EmptyState
      illustration={FIXED_TILE_ILLUSTRATION}
      title="Every snag is closed"
      message="Their before and after photos are under Closed."
    />
  ) : (
    <EmptyState
      illustration={CRACKED_TILE_ILLUSTRATION}
      title="Nothing closed yet"
      message="Open a snag and add an after photo to close it."
    />
  )
}
