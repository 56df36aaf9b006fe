import type { ReactNode } from "react"
import { View } from "react-native"
import Svg, { Path, Rect } from "react-native-svg"

import { useColors } from "@/theme/theme"

export function CorbelMark(): ReactNode {
  const colors = useColors()
  return (
    <View accessible role="img" aria-label="Corbel" className="self-start">
      <Svg width={56} height={56} viewBox="0 0 56 56">
        <Rect width={56} height={56} rx={14} fill={colors.foreground} />
        <Path d="M15 14h27v8h-7v7h-6v7h-6v7h-8z" fill={colors.background} />
      </Svg>
    </View>
  )
}
