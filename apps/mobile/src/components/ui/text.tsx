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

type Props = TextProps & VariantProps<typeof getTextClasses>

export function Text({ variant, className, ...props }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "display" ? 1.3 : 2}
      className={mergeClasses(getTextClasses({ variant }), className)}
      {...props}
    />
  )
}
