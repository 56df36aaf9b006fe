import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClasses } from "@/lib/class-names"
import { useIsLargeText } from "@/lib/use-is-large-text"
import { useIsNarrowScreen } from "@/lib/use-is-narrow-screen"

import { HOUSE_ILLUSTRATION, type Illustration, LineDrawing } from "./line-drawing"
import { Text } from "./text"

interface Props {
  title: string
  message: string
  illustration?: Illustration
  /** The next action. */
  children?: ReactNode
}

export function EmptyState({
  title,
  message,
  illustration = HOUSE_ILLUSTRATION,
  children,
}: Props): ReactNode {
  const isNarrow = useIsNarrowScreen()
  const isCompact = useIsLargeText() || isNarrow
  return (
    <View
      className={mergeClasses(
        "grow items-center justify-center gap-2",
        isCompact ? "py-5" : "px-4 py-14",
      )}
    >
      <LineDrawing illustration={illustration} width={isCompact ? 132 : 180} />
      <Text
        role="heading"
        variant="title"
        className={mergeClasses("text-center", isCompact ? "mt-2" : "mt-6")}
      >
        {title}
      </Text>
      <Text className="mb-4 max-w-80 text-center text-muted-foreground">{message}</Text>
      {children}
    </View>
  )
}
