import ArrowDown from "lucide-react-native/icons/arrow-down"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import ArrowRight from "lucide-react-native/icons/arrow-right"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import type { ReactNode } from "react"
import { AccessibilityInfo, View } from "react-native"

import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { formatSnagNumber } from "@/features/snags/snag-rules"

import { describePoint, movePoint, type Vector } from "./sheet-geometry"
import type { Placement, SheetViewer } from "./use-sheet-viewer"

const ARROWS = [
  { label: "Move left", glyph: ArrowLeft, direction: { x: -1, y: 0 } },
  { label: "Move up", glyph: ArrowUp, direction: { x: 0, y: -1 } },
  { label: "Move down", glyph: ArrowDown, direction: { x: 0, y: 1 } },
  { label: "Move right", glyph: ArrowRight, direction: { x: 1, y: 0 } },
]

interface Props {
  viewer: SheetViewer
  placement: Placement
  isPageShown: boolean
  getScale: () => number
}

/** Positions a pin without any gesture, so it also works with a screen reader. */
export function PlacementBar({ viewer, placement, isPageShown, getScale }: Props): ReactNode {
  const { savePin, setPlacement } = viewer
  const { point, snag } = placement

  function movePin(direction: Vector): void {
    const nextPoint = movePoint(point, direction, getScale())
    setPlacement({ point: nextPoint, snag })
    AccessibilityInfo.announceForAccessibility(describePoint(nextPoint))
  }

  return (
    <>
      <Text variant="caption" maxFontSizeMultiplier={1.4} className="text-center">
        Tap the sheet or use the arrows to place {(snag && formatSnagNumber(snag)) ?? "the pin"}.
      </Text>
      <View className="flex-row justify-center gap-3">
        {ARROWS.map(({ direction, ...arrow }) => (
          <IconButton
            key={arrow.label}
            {...arrow}
            className="bg-muted"
            onPress={() => movePin(direction)}
          />
        ))}
      </View>
      <ErrorBanner message={savePin.errorMessage} />
      <View className="flex-row gap-2">
        <Button
          label="Cancel"
          variant="secondary"
          className="flex-1"
          onPress={() => setPlacement(null)}
        />
        <Button
          label="Pin here"
          className="flex-1"
          disabled={!isPageShown}
          isBusy={savePin.isPending}
          onPress={() =>
            snag ? savePin.run({ snag, point }) : setPlacement({ point, isChoosingSnag: true })
          }
        />
      </View>
    </>
  )
}
