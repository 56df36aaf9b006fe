import type { ReactNode } from "react"
import { View } from "react-native"

import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useIsLargeText } from "@/lib/use-is-large-text"

import { AmountText } from "./amount-text"
import { formatAmount } from "./amounts"
import type { FeeTotals } from "./fee-totals"

/** The longest amount that fits a 320 pt screen at the display size. */
const MAX_DISPLAY_LENGTH = 14

interface Props {
  label: string
  totals: FeeTotals
  currency: string
}

export function BalanceSummary({ label, totals, currency }: Props): ReactNode {
  const { balance, billedAmount, receivedAmount } = totals
  const balanceText = formatAmount(balance, currency)
  const isStacked = useIsLargeText()
  const figures = [
    { name: "Received", amount: receivedAmount, className: "items-start" },
    {
      name: "Billed",
      amount: billedAmount,
      className: isStacked ? "items-start" : "ml-auto items-end",
    },
  ]
  return (
    <View className="gap-3">
      <View accessible aria-label={`${label} ${balanceText} ${currency}`} className="gap-0.5">
        <Text variant="secondary">{label}</Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AmountText
            amount={balance}
            currency={currency}
            variant={balanceText.length > MAX_DISPLAY_LENGTH ? "title" : "display"}
          />
          <Text variant="secondary">{currency}</Text>
        </View>
      </View>
      {balance < 0 && (
        <Text className="-mt-2 text-sm text-success">In credit: more received than billed</Text>
      )}
      <ProgressBar label="Share received" fraction={receivedAmount / Math.max(billedAmount, 1)} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {figures.map(({ name, amount, className }) => (
          <View
            key={name}
            accessible
            aria-label={`${name} ${formatAmount(amount, currency)}`}
            className={className}
          >
            <Text variant="secondary">{name}</Text>
            <AmountText amount={amount} currency={currency} />
          </View>
        ))}
      </View>
    </View>
  )
}
