import { screen } from "@testing-library/react-native"
import { postMilestone, postPayment } from "@testing/fees"
import { readClientPage } from "@testing/studio-client"
import {
  chooseDate,
  expectServerRecords,
  fillField,
  launchApp,
  openProject,
  pressControl,
  setUpStudio,
  waitUntilTextIsGone,
} from "@tests/app-driver"

let owner, project, phone

beforeEach(async () => {
  ;({ owner, project, phone } = await setUpStudio())
})

async function openFees() {
  launchApp(phone)
  await openProject("Courtyard House", "Fees")
}

/** Opens a milestone that is billed at 1000 and has one payment of 300. */
async function openMilestone() {
  const milestone = await postPayment(owner, await postMilestone(owner, project), "300")
  await openFees()
  await pressControl(/Concept design/)
  await screen.findByLabelText("Outstanding 700.00 INR")
  return milestone
}

async function addMilestone(name, billedAmount, receivedAmount) {
  await pressControl("Add milestone")
  await fillField("Milestone name", name)
  await fillField("Amount billed", billedAmount)
  await fillField("Amount received", receivedAmount)
  await pressControl("Save milestone")
}

test("acceptance 9: 1000 and 500 billed with 800 received leave a balance of 700.00", async () => {
  await openFees()

  await addMilestone("Concept design", "1000", "800")
  await waitUntilTextIsGone("New milestone")
  await addMilestone("Working drawings", "500", "")

  expect(await screen.findByLabelText("Balance 700.00 INR")).toHaveTextContent(/700\.00/)
  await expectServerRecords(owner, "milestone", [
    { billedAmount: "1000.00", receivedAmount: "800.00" },
    { billedAmount: "500.00", receivedAmount: "0.00" },
  ])
})

test("a credit is shown as a negative balance", async () => {
  await postMilestone(owner, project, { receivedAmount: "1500" })

  await openFees()

  expect(await screen.findByLabelText("Balance −500.00 INR")).toHaveTextContent(/−500\.00/)
})

test("an ambiguous amount stays in the form with its cause", async () => {
  await openFees()

  await addMilestone("Concept design", "1.234", "")

  expect(await screen.findByText(/“1.234” is ambiguous/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Amount billed")).toHaveDisplayValue("1.234")
})

test("a payment added offline counts at once and syncs later", async () => {
  await openMilestone()
  phone.network.setOnline(false)

  await pressControl("Add payment")
  await fillField("Amount", "₹ 200,50")
  await chooseDate("Date", "2026-12-20")
  await pressControl("Save payment")

  await screen.findByLabelText("Outstanding 499.50 INR")
  phone.network.setOnline(true)
  await expectServerRecords(owner, "milestone", [
    { receivedAmount: "500.50", receivedDate: "2026-12-20" },
  ])
})

test("the outstanding amount is a one-tap payment", async () => {
  await openMilestone()

  await pressControl("Add payment")
  await pressControl("All outstanding · 700.00")
  await pressControl("Save payment")

  await expectServerRecords(owner, "milestone", [{ receivedAmount: "1000.00" }])
})

test("a mistyped payment can be corrected", async () => {
  await openMilestone()

  await pressControl("300.00")
  await fillField("Amount", "30")
  await pressControl("Save payment")

  await screen.findByLabelText("Outstanding 970.00 INR")
  await expectServerRecords(owner, "milestone", [{ receivedAmount: "30.00" }])
})

test("a deleted payment is taken off the amount received", async () => {
  await openMilestone()

  await pressControl("300.00")
  await pressControl("Delete payment")
  await pressControl("Delete")

  await screen.findByLabelText("Outstanding 1,000.00 INR")
  await expectServerRecords(owner, "milestone", [{ receivedAmount: "0.00" }])
})

test("deleting a milestone names its payments", async () => {
  await openMilestone()

  await pressControl("Delete milestone")
  await screen.findByText(/The milestone and its 1 payment are removed/)
  await pressControl("Delete")

  await screen.findByText("No milestones yet")
  await expectServerRecords(owner, "payment", [])
})

test("a conflict shows both amounts formatted", async () => {
  const milestone = await openMilestone()
  await pressControl("Edit milestone")
  await fillField("Amount billed", "150000")
  await owner.sendJson("PATCH", `/milestones/${milestone.id}`, { billedAmount: "140000" })

  await pressControl("Save milestone")
  await pressControl(/1 change didn't sync/)

  expect(await screen.findByText("1,40,000.00 INR")).toBeOnTheScreen()
  expect(screen.getByText("1,50,000.00 INR")).toBeOnTheScreen()
})

test("the client sees fees only once the switch is turned on", async () => {
  await postMilestone(owner, project)
  await openFees()
  expect(await readClientPage(project)).not.toMatch(/Concept design|1,000\.00/)

  await pressControl("Hidden from client")
  await pressControl("Show fees to client", "switch")

  await screen.findByRole("switch", { name: "Show fees to client", checked: true })
  expect(await readClientPage(project)).toContain("Concept design")
})
