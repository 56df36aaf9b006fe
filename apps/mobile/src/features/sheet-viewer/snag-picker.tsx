import type { ReactNode } from "react"

import { OptionSheet } from "@/components/ui/option-sheet"
import { MediaImage } from "@/features/photos/media-image"
import type { Snag } from "@/features/snags/snag-rules"

import { formatSnagName } from "./pin-rules"

interface Props<Item extends Snag> {
  title: string
  snags: Item[]
  /** Returns the text that follows a snag's location. */
  getDetail: (snag: Item) => string | null
  onSelect: (snag: Item) => void
  onClose: () => void
}

export function SnagPicker<Item extends Snag>({
  snags,
  getDetail,
  onSelect,
  ...props
}: Props<Item>): ReactNode {
  const options = snags.map((snag) => ({
    value: snag.id,
    title: formatSnagName(snag),
    subtitle: [snag.location, getDetail(snag)].filter(Boolean).join(" · "),
    leading: snag.photoIds[0] !== undefined && (
      <MediaImage mediaId={snag.photoIds[0]} width={400} className="h-11 w-11 rounded-lg" />
    ),
  }))

  function selectSnag(snagId: string): void {
    const snag = snags.find(({ id }) => id === snagId)
    if (snag) onSelect(snag)
  }

  return <OptionSheet options={options} value={null} onSelect={selectSnag} {...props} />
}
