import { randomUUID } from "node:crypto"

import { summarizeFees } from "@/features/fees/fee-totals"
import { createMilestone, createPayment, updateMilestone } from "@/features/fees/fee-writes"

const DEFAULT_VALUES = {
  name: "Concept design",
  billedAmount: 1000_00,
  billedDate: null,
  receivedAmount: 0,
  receivedDate: null,
}

/** Returns the project's fees as screens see them. */
export function readFees({ workspace: { view }, project }) {
  const records = view.listRecords("milestone").filter(({ projectId }) => projectId === project.id)
  return summarizeFees(records, view.listRecords("payment"))
}

export function saveMilestone({ workspace, project }, values = {}) {
  const identity = { id: randomUUID(), projectId: project.id, currency: "INR" }
  return createMilestone(workspace, identity, { ...DEFAULT_VALUES, ...values })
}

export function editMilestone(context, changes, milestone = readFees(context).milestones[0]) {
  const { billedAmount, receivedAmount, receivedDate } = milestone
  const values = { ...DEFAULT_VALUES, billedAmount, receivedAmount, receivedDate, ...changes }
  return updateMilestone(context.workspace, milestone, values)
}

export function savePayment(context, amount, milestone = readFees(context).milestones[0]) {
  const values = { amount, date: "2026-12-08" }
  return createPayment(context.workspace, milestone.record, randomUUID(), values)
}
