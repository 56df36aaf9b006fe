import Check from "lucide-react-native/icons/check"
import Plus from "lucide-react-native/icons/plus"
import { memo, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { isOpen, UNASSIGNED_NUMBER } from "@/features/snags/snag-rules"
import { mergeClasses } from "@/lib/class-names"

import { formatSnagName, type PinnedSnag } from "./pin-rules"
import { describePoint, type PagePoint } from "./sheet-geometry"

const MARKER_SIZE = 48

interface AnchorProps {
  point: PagePoint
  /** The sheet's zoom scale. */
  scale: SharedValue<number>
}

interface SnagMarkerProps extends Pick<AnchorProps, "scale"> {
  snag: PinnedSnag
  onPress: (snagId: string) => void
}

export const SnagMarker = memo(function SnagMarker({
  snag,
  scale,
  onPress,
}: SnagMarkerProps): ReactNode {
  return (
    <MarkerAnchor point={snag.pin} scale={scale}>
      <Touchable
        aria-label={`Pin: ${formatSnagName(snag)}, ${snag.status}`}
        accessibilityHint={describePoint(snag.pin)}
        className="flex-1"
        onPress={() => onPress(snag.id)}
      >
        <MarkerShape colorClass={isOpen(snag) ? "bg-destructive" : "bg-success"}>
          {!isOpen(snag) && <Icon glyph={Check} size={12} color="on-photo" />}
          <Text allowFontScaling={false} className="text-xs font-bold text-on-photo">
            {snag.number === UNASSIGNED_NUMBER ? "New" : snag.number}
          </Text>
        </MarkerShape>
      </Touchable>
    </MarkerAnchor>
  )
})

/** Marks the position of a pin that is not saved yet. */
export function DraftMarker({ point, scale }: AnchorProps): ReactNode {
  return (
    <MarkerAnchor point={point} scale={scale}>
      <View
        accessible
        role="img"
        aria-label={`New pin, ${describePoint(point)}`}
        className="flex-1"
      >
        <MarkerShape colorClass="bg-foreground">
          <Icon glyph={Plus} size={16} color="on-photo" />
        </MarkerShape>
      </View>
    </MarkerAnchor>
  )
}

/** Holds its bottom centre on `point`, and undoes the zoom about it to keep its size on screen. */
function MarkerAnchor({
  point,
  scale,
  children,
}: AnchorProps & { children: ReactNode }): ReactNode {
  const inverseZoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: MARKER_SIZE / 2 },
      { scale: 1 / scale.get() },
      { translateY: -MARKER_SIZE / 2 },
    ],
  }))
  const position = { left: `${point.x * 100}%`, top: `${point.y * 100}%` } as const
  return (
    <Animated.View style={[styles.anchor, position, inverseZoomStyle]}>{children}</Animated.View>
  )
}

function MarkerShape({
  colorClass,
  children,
}: {
  colorClass: string
  children: ReactNode
}): ReactNode {
  return (
    <View className="flex-1 items-center justify-end">
      <View
        className={mergeClasses(
          "h-7 min-w-7 flex-row items-center justify-center rounded-full border-2 border-on-photo px-1",
          colorClass,
        )}
      >
        {children}
      </View>
      <View className={mergeClasses("-mt-0.5 h-2.5 w-[3px] rounded-b-full", colorClass)} />
    </View>
  )
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    marginTop: -MARKER_SIZE,
  },
})
