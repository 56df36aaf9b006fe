import { useNavigation } from "@react-navigation/native"
import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { SyncBadge } from "@/features/workspace/sync-badge"
import { mergeClasses } from "@/lib/class-names"
import { formatShortDate } from "@/lib/dates"
import { useIsLargeText } from "@/lib/use-is-large-text"

import { AmountText } from "./amount-text"
import { formatAmount } from "./amounts"
import type { MilestoneSummary } from "./fee-totals"

interface Props {
  milestone: MilestoneSummary
  currency: string
}

export function MilestoneRow({ milestone, currency }: Props): ReactNode {
  const navigation = useNavigation()
  const isLargeText = useIsLargeText()
  const { id, name, projectId } = milestone.record
  return (
    <Touchable
      accessibilityHint="Opens the milestone and its payments"
      className="gap-1 border-b border-border py-3.5"
      onPress={() => navigation.navigate("Milestone", { projectId, milestoneId: id })}
    >
      <View className="flex-row flex-wrap gap-x-3">
        <Text
          variant="strong"
          numberOfLines={2}
          className={isLargeText ? "w-full" : "grow basis-2/5"}
        >
          {name}
        </Text>
        <AmountText amount={milestone.billedAmount} currency={currency} />
      </View>
      <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
        <View className="shrink grow">
          {listDetails(milestone, currency).map((detail) => (
            <Text key={detail} variant="secondary" className="pt-0.5">
              {detail}
            </Text>
          ))}
        </View>
        <View
          className={mergeClasses(
            "shrink gap-1",
            isLargeText ? "items-start" : "ml-auto items-end",
          )}
        >
          <OutstandingBadge milestone={milestone} currency={currency} />
          <SyncBadge syncState={milestone.syncState} />
        </View>
      </View>
    </Touchable>
  )
}

function listDetails(milestone: MilestoneSummary, currency: string): string[] {
  const { balance, receivedAmount, receivedDate, record } = milestone
  const details = [`${formatAmount(receivedAmount, currency)} received`]
  if (balance <= 0 && receivedDate) details.push(`Paid ${formatShortDate(receivedDate)}`)
  else if (record.billedDate) details.push(`Billed ${formatShortDate(record.billedDate)}`)
  return details
}

function OutstandingBadge({ milestone: { balance, billedAmount }, currency }: Props): ReactNode {
  const amountText = formatAmount(Math.abs(balance), currency)
  if (balance > 0) return <Badge tone="warning" label={`${amountText} due`} />
  if (balance < 0) return <Badge tone="success" label={`${amountText} credit`} />
  if (billedAmount === 0) return <Badge label="Not billed" />
  return <Badge tone="success" glyph={Check} label="Paid" />
}
