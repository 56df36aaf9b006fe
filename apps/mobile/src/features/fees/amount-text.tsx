import type { ComponentProps, ReactNode } from "react"
import { StyleSheet } from "react-native"

import { Text } from "@/components/ui/text"

import { formatAmount } from "./amounts"

interface Props extends ComponentProps<typeof Text> {
  amount: number
  currency: string
}

export function AmountText({ amount, currency, ...props }: Props): ReactNode {
  return (
    <Text variant="strong" style={styles.tabularFigures} {...props}>
      {formatAmount(amount, currency)}
    </Text>
  )
}

const styles = StyleSheet.create({ tabularFigures: { fontVariant: ["tabular-nums"] } })
