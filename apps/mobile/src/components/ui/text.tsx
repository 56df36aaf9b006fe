import { cva, type VariantProps } from "class-variance-authority"
import type { ReactNode } from "react"
import { Text as NativeText, type TextProps } from "react-native"

import { mergeClasses } from "@/lib/class-names"

const getTextClasses = cva("text-foreground", {
  variants: {
    variant: {
      display: "text-4xl font-bold tracking-tight",
      title: "text-xl font-semibold",
      heading: "text-lg font-semibold",
      strong: "text-base font-semibold",
      body: "text-base",
      label: "text-sm font-semibold",
      secondary: "text-sm text-muted-foreground",
      caption: "text-xs text-muted-foreground",
    },
  },
  defaultVariants: { variant: "body" },
})

/** Headings start larger, so they scale only until they match body text at 200%. */
const MAX_FONT_SCALES: Record<string, number> = { display: 1.3, title: 1.55, heading: 1.8 }

/** The limit for labels of buttons, tabs and badges, which share a row. */
export const CONTROL_MAX_FONT_SCALE = 1.5

type Props = TextProps & VariantProps<typeof getTextClasses>

export function Text({ variant, className, ...props }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant ?? "body"] ?? 2}
      className={mergeClasses(getTextClasses({ variant }), className)}
      {...props}
    />
  )
}
