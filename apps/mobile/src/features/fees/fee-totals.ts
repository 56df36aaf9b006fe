import { getWorstSyncState } from "@/features/workspace/sync-states"
import { compareStrings } from "@/lib/text"
import type { LocalRecord, SyncState } from "@/sync/record-view"

import { decodeAmount, sumAmounts } from "./amounts"

export type Milestone = LocalRecord<"milestone">
export type Payment = LocalRecord<"payment">

export interface FeeTotals {
  billedAmount: number
  receivedAmount: number
  /** Negative for a credit. */
  balance: number
}

export interface MilestoneSummary extends FeeTotals {
  id: string
  record: Milestone
  /** Latest first. */
  payments: Payment[]
  paymentSum: number
  receivedDate: string | null
  /** Covers the payments too. */
  syncState: SyncState
}

export interface FeeSummary {
  milestones: MilestoneSummary[]
  totals: FeeTotals
}

export function summarizeFees(records: Milestone[], payments: Payment[]): FeeSummary {
  const paymentsByMilestone = new Map(records.map(({ id }) => [id, [] as Payment[]]))
  for (const payment of [...payments].sort(comparePayments)) {
    paymentsByMilestone.get(payment.milestoneId)?.push(payment)
  }
  const milestones = [...records]
    .sort(compareMilestones)
    .map((record) => summarizeMilestone(record, paymentsByMilestone.get(record.id) ?? []))
  const totals = buildTotals(
    sumAmounts(milestones.map(({ billedAmount }) => billedAmount)),
    sumAmounts(milestones.map(({ receivedAmount }) => receivedAmount)),
  )
  return { milestones, totals }
}

/**
 * Adds the payments to the base, as the server does. The record's own `receivedAmount` is not used,
 * because it does not say which of this phone's queued changes it already includes.
 */
function summarizeMilestone(record: Milestone, payments: Payment[]): MilestoneSummary {
  const paymentSum = sumAmounts(payments.map(({ amount }) => decodeAmount(amount)))
  const dates = [record.baseDate, payments[0]?.date].flatMap((date) => date ?? [])
  return {
    ...buildTotals(decodeAmount(record.billedAmount), decodeAmount(record.baseAmount) + paymentSum),
    id: record.id,
    record,
    payments,
    paymentSum,
    receivedDate: dates.sort(compareStrings).at(-1) ?? null,
    syncState: getWorstSyncState([record, ...payments]),
  }
}

function buildTotals(billedAmount: number, receivedAmount: number): FeeTotals {
  return { billedAmount, receivedAmount, balance: billedAmount - receivedAmount }
}

function compareMilestones(first: Milestone, second: Milestone): number {
  // The server sets `createdAt` on arrival, so an unconfirmed milestone will be the later one.
  return (
    Number(second.isConfirmed) - Number(first.isConfirmed) ||
    compareStrings(first.createdAt, second.createdAt)
  )
}

function comparePayments(first: Payment, second: Payment): number {
  return (
    compareStrings(second.date, first.date) || compareStrings(second.createdAt, first.createdAt)
  )
}
