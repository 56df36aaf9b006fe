import { formatAmount } from "./amounts"
import { useProjectFees } from "./use-project-fees"

/** Returns the formatted balance, as in "1,40,000.00", or null without milestones. */
export function useBalanceLabel(projectId: string): string | null {
  const { milestones, totals, currency } = useProjectFees(projectId)
  return milestones.length > 0 ? formatAmount(totals.balance, currency) : null
}
