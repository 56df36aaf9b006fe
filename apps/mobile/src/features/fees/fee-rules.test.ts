import { MAX_AMOUNT } from "./amounts"
import { buildMilestoneSchema, buildPaymentSchema } from "./fee-rules"

const FEES = { currency: "USD", totals: { billedAmount: MAX_AMOUNT, receivedAmount: 400_00 } }
const MILESTONE = {
  billedAmount: 1000_00,
  receivedAmount: 400_00,
  paymentSum: 300_00,
  payments: [{ date: "2020-12-08" }],
}
const VALUES = {
  name: "Concept design",
  billedAmount: "1000",
  billedDate: null,
  receivedAmount: "400",
  receivedDate: "2020-12-08",
}

function listMessages(schema, values) {
  return schema.safeParse(values).error?.issues.map(({ message }) => message)
}

test.each([
  [{ billedAmount: "1000.01" }, "over the limit of 999,999,999,999.99"],
  [{ receivedAmount: "299.99" }, "Its payments add up to 300.00"],
  [{ receivedAmount: "-1" }, "can't be negative"],
  [{ receivedDate: "2020-12-07" }, "Its latest payment is dated 8 Dec 2020"],
])("a milestone with %j is refused with its cause", (changes, expectedCause) => {
  const messages = listMessages(buildMilestoneSchema(FEES, MILESTONE), { ...VALUES, ...changes })

  expect(messages).toEqual([expect.stringContaining(expectedCause)])
})

test("a payment of zero is refused", () => {
  const messages = listMessages(buildPaymentSchema(FEES, null), { amount: "0", date: "2020-12-08" })

  expect(messages).toEqual(["A payment must be more than zero."])
})
