import type { DrawingName } from "@/features/drawings/drawing-naming"
import type { Revision } from "@/features/drawings/drawing-rules"
import { formatRevisionLabel } from "@/features/drawings/revision-labels"
import {
  compareSnags,
  formatSnagNumber,
  isOpen,
  type Snag,
  type SnagPin,
  truncateDescription,
} from "@/features/snags/snag-rules"

export type PinnedSnag = Snag & { pin: SnagPin }

/** Returns the snags that are pinned on any of `revisions`, in number order. */
export function listPinnedSnags(snags: Snag[], revisions: Pick<Revision, "id">[]): PinnedSnag[] {
  const revisionIds = new Set(revisions.map(({ id }) => id))
  return snags
    .filter((snag): snag is PinnedSnag => snag.pin !== null && revisionIds.has(snag.pin.revisionId))
    .sort(compareSnags)
}

/** Returns the open snags pinned on a revision before `revisionId`. `revisions` is oldest first. */
export function listEarlierSnags(
  snags: Snag[],
  revisions: Pick<Revision, "id">[],
  revisionId: string,
): PinnedSnag[] {
  const index = revisions.findIndex(({ id }) => id === revisionId)
  return listPinnedSnags(snags, revisions.slice(0, Math.max(index, 0))).filter(isOpen)
}

/** Returns the open snags, those without a pin first. */
export function listPinCandidates(snags: Snag[]): Snag[] {
  const openSnags = snags.filter(isOpen).sort(compareSnags)
  return [...openSnags.filter(({ pin }) => !pin), ...openSnags.filter(({ pin }) => pin)]
}

/** "Pinned on A-101, Rev B", with the page if the revision has several. */
export function describePin(
  { pageNumber }: SnagPin,
  drawing: DrawingName,
  { label, pageCount }: Pick<Revision, "label" | "pageCount">,
): string {
  const sheetName = `${drawing.sheetNumber ?? drawing.title}, ${formatRevisionLabel(label)}`
  return `Pinned on ${sheetName}${pageCount > 1 ? `, page ${pageNumber}` : ""}`
}

/** "#15 Cracked floor tile". */
export function formatSnagName(snag: Snag): string {
  return [formatSnagNumber(snag), truncateDescription(snag)].filter(Boolean).join(" ")
}
