export type PlanId = "pro"

export interface StorePlan {
  id: PlanId
  /** The store's localised price and period, as in "£19.00 a month". */
  priceLabel: string
  /** Whether this phone's store account holds the plan. Only the server decides a studio's plan. */
  isPurchased: boolean
}

export type BillingResult =
  | { status: "purchased"; receipt: string }
  | { status: "cancelled" | "failed" | "nothingToRestore" }

/** The interface that a store adapter implements. */
export interface Billing {
  getPlan(): Promise<StorePlan>
  purchase(planId: PlanId): Promise<BillingResult>
  restore(): Promise<BillingResult>
}
