import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { useIsLargeText } from "@/lib/use-is-large-text"

interface Props {
  summary: string
  /** The list's main action. */
  children: ReactNode
}

export function ListToolbar({ summary, children }: Props): ReactNode {
  const isStacked = useIsLargeText()
  return (
    <View className={isStacked ? "items-start gap-2" : "flex-row items-center gap-2"}>
      <Text variant="secondary" className={isStacked ? undefined : "flex-1"}>
        {summary}
      </Text>
      {children}
    </View>
  )
}
