import type { LucideIcon } from "lucide-react-native"
import type { ReactNode } from "react"
import { View } from "react-native"

import { type ColorToken, useColors } from "@/theme/theme"

export type Glyph = LucideIcon

interface Props {
  glyph: Glyph
  size?: number
  color?: ColorToken
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ glyph: GlyphComponent, size = 20, color = "foreground" }: Props): ReactNode {
  const colors = useColors()
  return (
    <View aria-hidden>
      <GlyphComponent size={size} color={colors[color]} />
    </View>
  )
}
