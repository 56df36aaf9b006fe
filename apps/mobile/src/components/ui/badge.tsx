import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClasses } from "@/lib/class-names"

import { type Glyph, Icon } from "./icon"
import { CONTROL_MAX_FONT_SCALE, Text } from "./text"
import { type Tone, TONES } from "./tones"

interface Props {
  label: string
  tone?: Tone
  glyph?: Glyph
}

export function Badge({ label, tone = "neutral", glyph }: Props): ReactNode {
  const { surfaceClass, textClass, color } = TONES[tone]
  return (
    <View
      className={mergeClasses(
        "max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1",
        surfaceClass,
      )}
    >
      {glyph && <Icon glyph={glyph} size={13} color={color} />}
      <Text
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        className={mergeClasses("shrink text-xs font-semibold", textClass)}
      >
        {label}
      </Text>
    </View>
  )
}
