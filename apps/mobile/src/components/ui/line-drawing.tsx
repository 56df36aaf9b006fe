import type { ReactNode } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"

import { useColors } from "@/theme/theme"

/** SVG path data in a 180 × 104 box. `guides` is drawn fainter, like dimension lines. */
export interface Illustration {
  outline: string
  guides: string
}

export const DIMENSION_GUIDES = "M30 90v12M150 90v12M30 96h120M27 99l6-6M147 99l6-6"

export const HOUSE_ILLUSTRATION: Illustration = {
  outline:
    "M0 80h180M30 80V26M23 26h77M100 80V2M94 2h62M150 2v78M43 80V44h20v36M73 44h17v20H73zM113 16h24v22h-24zM125 16v22",
  guides: DIMENSION_GUIDES,
}

interface Props {
  illustration: Illustration
  width?: number
}

export function LineDrawing({ illustration, width = 180 }: Props): ReactNode {
  const colors = useColors()
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 104) / 180} viewBox="0 0 180 104" fill="none">
        <Path
          d={illustration.outline}
          stroke={colors.foreground}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d={illustration.guides} stroke={colors.control} strokeWidth={1} />
      </Svg>
    </View>
  )
}
