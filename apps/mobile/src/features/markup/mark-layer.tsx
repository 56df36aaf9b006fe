import { memo, type ReactNode } from "react"
import { View } from "react-native"
import Svg, { G, Path } from "react-native-svg"

import { buildMarkPath, type Mark } from "./mark-paths"
import type { Size } from "./markup-geometry"

// These become pixels of the photo, so they do not follow the theme. The outline shows on brick.
const MARK_COLOR = "#FF2D20"
const OUTLINE_COLOR = "#FFFFFF"
const OUTLINE_WIDTH_RATIO = 1.6

interface Props {
  marks: Mark[]
  photoSize: Size
}

/** Draws `marks` over its parent, which has the photo's aspect ratio. */
export const MarkLayer = memo(function MarkLayer({ marks, photoSize }: Props): ReactNode {
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${photoSize.width} ${photoSize.height}`}>
        {marks.map((mark, index) => {
          const path = buildMarkPath(mark)
          const outlineWidth = mark.strokeWidth * OUTLINE_WIDTH_RATIO
          return (
            <G key={index} fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Path d={path} stroke={OUTLINE_COLOR} strokeWidth={outlineWidth} />
              <Path testID="mark" d={path} stroke={MARK_COLOR} strokeWidth={mark.strokeWidth} />
            </G>
          )
        })}
      </Svg>
    </View>
  )
})
