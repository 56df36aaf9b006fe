import type { Schemas } from "@/api/types"
import type { Collection } from "@/sync/collection"
import type { Workspace } from "@/sync/workspace"

import { decodeAmount, encodeAmount, formatAmount } from "./amounts"
import type { MilestoneValues, PaymentValues } from "./fee-rules"
import type { Milestone, MilestoneSummary, Payment } from "./fee-totals"

const milestoneCollection: Collection<"milestone"> = {
  recordType: "milestone",
  getCreatePath: () => "/milestones",
  getRecordPath: (milestone) => `/milestones/${milestone.id}`,
  isDeletable: true,
  getReferenceIds: (milestone) => [milestone.projectId],
  getTitle: (milestone) => milestone.name,
}

function buildPaymentCollection({ name, currency }: Milestone): Collection<"payment"> {
  return {
    recordType: "payment",
    getCreatePath: (payment) => `/milestones/${payment.milestoneId}/payments`,
    getRecordPath: (payment) => `/payments/${payment.id}`,
    isDeletable: true,
    getReferenceIds: (payment) => [payment.projectId, payment.milestoneId],
    getTitle: ({ amount }) =>
      `Payment of ${formatAmount(decodeAmount(amount), currency)} for ${name}`,
  }
}

export function createMilestone(
  { writer }: Workspace,
  { id, projectId, currency }: Pick<Milestone, "id" | "projectId" | "currency">,
  values: MilestoneValues,
): Promise<void> {
  const body = {
    ...values,
    id,
    projectId,
    billedAmount: encodeAmount(values.billedAmount),
    receivedAmount: encodeAmount(values.receivedAmount),
  } satisfies Schemas["MilestoneCreate"]
  return writer.createRecord(milestoneCollection, body, {
    currency,
    baseAmount: body.receivedAmount,
    baseDate: body.receivedDate,
  })
}

/** Saves the received amount as a change of the base, which cannot overwrite anyone's payment. */
export function updateMilestone(
  { writer }: Workspace,
  original: MilestoneSummary,
  { name, billedAmount, billedDate, receivedAmount, receivedDate }: MilestoneValues,
): Promise<void> {
  const changes = {
    name,
    billedAmount: encodeAmount(billedAmount),
    billedDate,
    baseAmount: encodeAmount(receivedAmount - original.paymentSum),
    baseDate: receivedDate === original.receivedDate ? original.record.baseDate : receivedDate,
  } satisfies Schemas["MilestoneUpdate"]
  return writer.updateRecord(milestoneCollection, original.record, changes)
}

export function deleteMilestone({ writer, view }: Workspace, milestone: Milestone): Promise<void> {
  const isVisible = view.findRecord("project", milestone.projectId)?.showFeesToClient
  const clientNotice = "The client still sees the milestone you deleted until this syncs."
  return writer.deleteRecord(milestoneCollection, milestone, isVisible ? { clientNotice } : {})
}

export function createPayment(
  { writer }: Workspace,
  milestone: Milestone,
  id: string,
  { amount, date }: PaymentValues,
): Promise<void> {
  const body = { id, amount: encodeAmount(amount), date } satisfies Schemas["PaymentCreate"]
  return writer.createRecord(buildPaymentCollection(milestone), body, {
    milestoneId: milestone.id,
    projectId: milestone.projectId,
  })
}

export function updatePayment(
  { writer }: Workspace,
  milestone: Milestone,
  payment: Payment,
  { amount, date }: PaymentValues,
): Promise<void> {
  const changes = { amount: encodeAmount(amount), date } satisfies Schemas["PaymentUpdate"]
  return writer.updateRecord(buildPaymentCollection(milestone), payment, changes)
}

export function deletePayment(
  { writer }: Workspace,
  milestone: Milestone,
  payment: Payment,
): Promise<void> {
  return writer.deleteRecord(buildPaymentCollection(milestone), payment)
}
