import type { ReactNode } from "react"
import { View } from "react-native"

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
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-14">
      <LineDrawing illustration={illustration} />
      <Text role="heading" variant="title" className="mt-6 text-center">
        {title}
      </Text>
      <Text className="mb-4 max-w-80 text-center text-muted-foreground">{message}</Text>
      {children}
    </View>
  )
}
