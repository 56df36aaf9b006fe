import { memo, type ReactNode } from "react"
import { View } from "react-native"

import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"

import { isOpen, isOverdue, type Snag } from "./snag-rules"

export const SnagProgress = memo(function SnagProgress({ snags }: { snags: Snag[] }): ReactNode {
  const closedCount = snags.length - snags.filter(isOpen).length
  const overdueCount = snags.filter(isOverdue).length
  return (
    <View className="gap-2 py-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">
          {closedCount} of {snags.length} closed
        </Text>
        {overdueCount > 0 && <Text variant="secondary">{overdueCount} overdue</Text>}
      </View>
      <ProgressBar label="Snags closed" fraction={closedCount / snags.length} />
    </View>
  )
})
