import { postMilestone, postPayment } from "@testing/fees"
import { editMilestone, readFees, saveMilestone, savePayment } from "@tests/fee-driver"
import { TestPhone } from "@tests/phone/test-phone"
import {
  setUpSyncedPhone,
  waitForFailure,
  waitUntilIdle,
  waitUntilSynced,
} from "@tests/sync-driver"

let context, owner, phone, workspace

beforeEach(async () => {
  context = await setUpSyncedPhone()
  ;({ owner, phone, workspace } = context)
})

async function downloadMilestone() {
  const milestone = await postMilestone(owner, context.project, { receivedAmount: "100" })
  await waitUntilIdle(workspace)
  return milestone
}

/** Reconnects, and returns the received amount on the phone and on the server. */
async function syncReceivedAmounts() {
  phone.network.setOnline(true)
  await waitUntilSynced(workspace)
  const [milestone] = await owner.listRecords("milestone")
  return [readFees(context).totals.receivedAmount, milestone.receivedAmount]
}

test("equal payments added offline on two phones both count, once each", async () => {
  await downloadMilestone()
  const otherPhone = await TestPhone.createSignedIn(owner)
  const otherContext = { ...context, workspace: await otherPhone.openWorkspace() }
  await waitUntilIdle(otherContext.workspace)
  phone.network.setOnline(false)
  otherPhone.network.setOnline(false)
  await savePayment(context, 300_00)
  await savePayment(otherContext, 300_00)

  otherPhone.network.setOnline(true)
  await waitUntilSynced(otherContext.workspace)

  expect(await syncReceivedAmounts()).toEqual([700_00, "700.00"])
})

test("a payment whose response was lost counts once, before and after its retry", async () => {
  const route = `POST /milestones/${(await downloadMilestone()).id}/payments`
  const stopIntercepting = phone.network.interceptRequests(route, async (sendRequest) => {
    await sendRequest()
    return new Response(null, { status: 502 })
  })

  await savePayment(context, 300_00)
  await waitUntilIdle(workspace)
  stopIntercepting()

  expect(readFees(context).milestones).toMatchObject([
    { receivedAmount: 400_00, syncState: "pending", record: { receivedAmount: "400.00" } },
  ])
  expect(await syncReceivedAmounts()).toEqual([400_00, "400.00"])
})

test.each([
  ["a synced", downloadMilestone, () => {}],
  ["an unsent", () => {}, () => saveMilestone(context, { receivedAmount: 100_00 })],
])(
  "an edit of %s milestone includes its queued payment",
  async (_name, setUpOnline, setUpOffline) => {
    await setUpOnline()
    phone.network.setOnline(false)
    await setUpOffline()
    await savePayment(context, 300_00)

    await editMilestone(context, { receivedAmount: 450_00 })

    expect(readFees(context).totals.receivedAmount).toBe(450_00)
    expect(await syncReceivedAmounts()).toEqual([450_00, "450.00"])
  },
)

test("an edit of the received amount keeps a payment that the phone had not seen", async () => {
  const milestone = await downloadMilestone()
  phone.network.setOnline(false)
  await editMilestone(context, { receivedAmount: 150_00 })

  await postPayment(owner, milestone, "300")

  expect(await syncReceivedAmounts()).toEqual([450_00, "450.00"])
})

test("a payment for a deleted milestone stays in the outbox with its amount", async () => {
  const milestone = await downloadMilestone()
  await owner.sendJson("DELETE", `/milestones/${milestone.id}`)

  await savePayment(context, 300_00)

  expect(await waitForFailure(workspace)).toMatchObject({
    title: "Payment of 300.00 for Concept design",
    referenceIds: [context.project.id, milestone.id],
    failure: { code: "record_deleted" },
  })
})
