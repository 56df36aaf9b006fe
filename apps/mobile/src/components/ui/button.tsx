import { cva } from "class-variance-authority"
import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"

import { mergeClasses } from "@/lib/class-names"
import { useIsLargeText } from "@/lib/use-is-large-text"
import { useIsNarrowScreen } from "@/lib/use-is-narrow-screen"
import { type ColorToken, useColors } from "@/theme/theme"

import { type Glyph, Icon } from "./icon"
import { CONTROL_MAX_FONT_SCALE, Text } from "./text"
import { Touchable, type TouchableProps } from "./touchable"

type Variant = "primary" | "secondary" | "ghost" | "destructive"

const CONTENT_COLORS: Record<Variant, ColorToken> = {
  primary: "background",
  secondary: "foreground",
  ghost: "foreground",
  destructive: "destructive",
}

const getButtonClasses = cva("flex-row items-center justify-center gap-2 rounded-[26px] py-2", {
  variants: {
    variant: {
      primary: "bg-foreground",
      secondary: "bg-muted",
      ghost: "",
      destructive: "bg-destructive-surface",
    },
    size: { regular: "min-h-[52px] px-5", compact: "min-h-10 px-4" },
    isNarrow: { true: "" },
  },
  compoundVariants: [{ size: "compact", isNarrow: true, className: "gap-1.5 px-3" }],
})

interface Props extends Omit<TouchableProps, "children"> {
  label: string
  glyph?: Glyph
  variant?: Variant
  size?: "regular" | "compact"
  isBusy?: boolean
  maxLineCount?: number
}

export function Button({
  label,
  glyph,
  variant = "primary",
  size = "regular",
  isBusy = false,
  maxLineCount = 2,
  disabled,
  className,
  ...props
}: Props): ReactNode {
  const colors = useColors()
  const isNarrow = useIsNarrowScreen()
  // With large text, a regular button's label needs the icon's width.
  const hasRoomForIcon = !useIsLargeText() || size === "compact"
  const color = disabled ? "muted-foreground" : CONTENT_COLORS[variant]
  const shownVariant = disabled && variant !== "ghost" ? "secondary" : variant
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      hitSlop={size === "compact" ? 4 : 0}
      className={mergeClasses(
        getButtonClasses({ variant: shownVariant, size, isNarrow }),
        className,
      )}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {glyph && hasRoomForIcon && !isBusy && (
        <Icon glyph={glyph} color={color} size={size === "compact" ? 16 : 20} />
      )}
      <Text
        variant={size === "compact" ? "label" : "strong"}
        numberOfLines={maxLineCount}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        className="shrink text-center"
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
    </Touchable>
  )
}
