import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { OptionSheet, type SheetOption } from "@/components/ui/option-sheet"
import { formatCount } from "@/lib/text"
import { listPages, type Page } from "@/sync/page-files"

import type { PinnedSnag } from "./pin-rules"

interface Props extends Page {
  snags: PinnedSnag[]
  onChange: (pageNumber: number) => void
}

export function PageSwitcher({ revision, pageNumber, snags, onChange }: Props): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false)
  if (revision.pageCount === 1) return null
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        glyph={ChevronLeft}
        label="Previous page"
        disabled={pageNumber === 1}
        onPress={() => onChange(pageNumber - 1)}
      />
      <Button
        label={`Page ${pageNumber} of ${revision.pageCount}`}
        variant="secondary"
        size="compact"
        className="shrink"
        onPress={() => setIsListOpen(true)}
      />
      <IconButton
        glyph={ChevronRight}
        label="Next page"
        disabled={pageNumber === revision.pageCount}
        onPress={() => onChange(pageNumber + 1)}
      />
      {isListOpen && (
        <OptionSheet
          title="Go to page"
          options={listPages(revision).map((page) => buildPageOption(page, snags))}
          value={String(pageNumber)}
          onSelect={(value) => onChange(Number(value))}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  )
}

function buildPageOption({ pageNumber }: Page, snags: PinnedSnag[]): SheetOption {
  const pinCount = snags.filter(({ pin }) => pin.pageNumber === pageNumber).length
  const subtitle = pinCount > 0 ? formatCount(pinCount, "pin") : undefined
  return { value: String(pageNumber), title: `Page ${pageNumber}`, subtitle }
}
