import { showFeesToClient } from "@testing/fees"
import { readClientPage } from "@testing/studio-client"
import { editMilestone, readFees, saveMilestone, savePayment } from "@tests/fee-driver"
import { setUpSyncedPhone, waitUntilSynced } from "@tests/sync-driver"
import fc from "fast-check"

import { formatAmount } from "./amounts"
import { deleteMilestone, deletePayment, updatePayment } from "./fee-writes"

const amountArbitrary = fc
  .integer({ min: 1, max: 12 })
  .chain((digitCount) => fc.integer({ min: 1, max: 10 ** digitCount }))

const ACTIONS = {
  addMilestone: (context, { amount, otherAmount }) =>
    saveMilestone(context, { billedAmount: amount, receivedAmount: otherAmount }),
  addPayment: (context, { amount }, milestone) => savePayment(context, amount, milestone),
  editMilestone: (context, { amount, otherAmount }, milestone) =>
    editMilestone(
      context,
      { billedAmount: amount, receivedAmount: milestone.paymentSum + otherAmount },
      milestone,
    ),
  editPayment: ({ workspace }, { amount }, { record, payments: [payment] }) =>
    payment && updatePayment(workspace, record, payment, { amount, date: payment.date }),
  deletePayment: ({ workspace }, _step, { record, payments: [payment] }) =>
    payment && deletePayment(workspace, record, payment),
  deleteMilestone: (context, _step, { record }) =>
    readFees(context).milestones.length > 1 && deleteMilestone(context.workspace, record),
  syncChanges,
}

const stepArbitrary = fc.record({
  actionName: fc.constantFrom("addPayment", "addPayment", ...Object.keys(ACTIONS)),
  milestoneIndex: fc.nat(),
  amount: amountArbitrary,
  otherAmount: amountArbitrary,
})

async function syncChanges({ phone, workspace }) {
  phone.network.setOnline(true)
  await waitUntilSynced(workspace)
  phone.network.setOnline(false)
}

async function applySteps(context, steps) {
  await ACTIONS.addMilestone(context, steps[0])
  for (const step of steps) {
    const { milestones } = readFees(context)
    await ACTIONS[step.actionName](
      context,
      step,
      milestones[step.milestoneIndex % milestones.length],
    )
  }
}

/** Returns the amounts in the order of the client page. */
function listAppAmounts(context, currency) {
  const { totals, milestones } = readFees(context)
  return [
    totals.balance,
    totals.billedAmount,
    totals.receivedAmount,
    ...milestones.flatMap((row) => [row.billedAmount, row.receivedAmount, row.balance]),
  ].map((amount) => formatAmount(amount, currency))
}

async function listPageAmounts(project) {
  return (await readClientPage(project)).match(/(?<=>)−?[\d,]+\.\d+/g)
}

test.each([
  ["INR", 20270109],
  ["USD", 20270110],
])("the app and the client page agree on every total in %s", async (currency, seed) => {
  const context = await setUpSyncedPhone()
  const { owner, project, phone, workspace } = context
  await owner.sendJson("PATCH", "/studio", { currency })
  await showFeesToClient(owner, project)
  phone.network.setOnline(false)
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 6, maxLength: 11 })

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    for (const { record } of readFees(context).milestones) await deleteMilestone(workspace, record)
    await applySteps(context, steps)
    const offlineAmounts = listAppAmounts(context, currency)

    await syncChanges(context)

    expect(await listPageAmounts(project)).toEqual(offlineAmounts)
    expect(listAppAmounts(context, currency)).toEqual(offlineAmounts)
  })

  await fc.assert(property, { seed, numRuns: 8, endOnFailure: true })
})
