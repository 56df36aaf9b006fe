import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"

import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { SyncBadge } from "@/features/workspace/sync-badge"
import { formatDayAndDate } from "@/lib/dates"

import { decodeAmount, formatAmount } from "./amounts"
import type { Milestone, Payment } from "./fee-totals"

const CHEVRON = <Icon glyph={ChevronRight} size={18} color="muted-foreground" />

export function PaymentRow({
  payment,
  currency,
}: {
  payment: Payment
  currency: string
}): ReactNode {
  const navigation = useNavigation()
  const { id, projectId, milestoneId } = payment
  return (
    <ListRow
      title={formatAmount(decodeAmount(payment.amount), currency)}
      subtitle={formatDayAndDate(payment.date)}
      accessibilityHint="Edits the payment"
      trailing={
        <>
          <SyncBadge syncState={payment.syncState} />
          {CHEVRON}
        </>
      }
      onPress={() => navigation.navigate("PaymentForm", { projectId, milestoneId, paymentId: id })}
    />
  )
}

/** What was received apart from payments, so that the rows add up to the amount received. */
export function BaseAmountRow({
  milestone,
  currency,
}: {
  milestone: Milestone
  currency: string
}): ReactNode {
  const navigation = useNavigation()
  const { id, projectId, baseDate } = milestone
  const baseAmount = decodeAmount(milestone.baseAmount)
  if (baseAmount === 0) return null
  return (
    <ListRow
      title={formatAmount(baseAmount, currency)}
      subtitle={`${baseDate ? `${formatDayAndDate(baseDate)} · ` : ""}Entered on the milestone`}
      accessibilityHint="Edits the milestone"
      trailing={CHEVRON}
      onPress={() => navigation.navigate("MilestoneForm", { projectId, milestoneId: id })}
    />
  )
}
