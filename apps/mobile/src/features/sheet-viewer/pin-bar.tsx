import List from "lucide-react-native/icons/list"
import MapPinPlus from "lucide-react-native/icons/map-pin-plus"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { isOpen } from "@/features/snags/snag-rules"
import { formatCount } from "@/lib/text"

import type { PinnedSnag } from "./pin-rules"
import { SnagPicker } from "./snag-picker"

interface Props {
  snags: PinnedSnag[]
  pageCount: number
  isPageShown: boolean
  onAddPin: () => void
  onSelect: (snag: PinnedSnag) => void
}

export function PinBar({ snags, pageCount, isPageShown, onAddPin, onSelect }: Props): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false)

  function describeSnag(snag: PinnedSnag): string {
    const status = isOpen(snag) ? "Open" : "Closed"
    return pageCount > 1 ? `${status} · Page ${snag.pin.pageNumber}` : status
  }

  return (
    <>
      <Text variant="caption" maxFontSizeMultiplier={1.4} className="text-center">
        Pinch to zoom. Press and hold to pin a snag.
      </Text>
      <View className="flex-row gap-2">
        {snags.length > 0 && (
          <Button
            label={formatCount(snags.length, "pin")}
            glyph={List}
            variant="secondary"
            className="flex-1"
            onPress={() => setIsListOpen(true)}
          />
        )}
        <Button
          label="Add pin"
          glyph={MapPinPlus}
          className="flex-1"
          disabled={!isPageShown}
          onPress={onAddPin}
        />
      </View>
      {isListOpen && (
        <SnagPicker
          title="Pinned snags"
          snags={snags}
          getDetail={describeSnag}
          onSelect={onSelect}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  )
}
