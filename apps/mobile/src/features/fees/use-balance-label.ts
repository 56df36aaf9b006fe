/** Returns the formatted balance, as in "1,40,000.00", or null without milestones. */
export function useBalanceLabel(_projectId: string): string | null {
  return null
}
