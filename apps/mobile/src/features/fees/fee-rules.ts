import { z } from "zod"

import { formatShortDate } from "@/lib/dates"
import { buildLineSchema } from "@/lib/validation"

import { parseAmount } from "./amount-parser"
import { decodeAmount, formatAmount, MAX_AMOUNT } from "./amounts"
import type { MilestoneSummary, Payment } from "./fee-totals"
import type { ProjectFees } from "./use-project-fees"

/** `Amount` is `string` for the typed text, and `number` for minor units once it is valid. */
export interface MilestoneValues<Amount = number> {
  name: string
  billedAmount: Amount
  billedDate: string | null
  receivedAmount: Amount
  receivedDate: string | null
}

export interface PaymentValues<Amount = number> {
  amount: Amount
  date: string
}

const dateSchema = z.iso
  .date("Choose a date.")
  .refine((date) => date >= "1900" && date < "2200", "Choose a date between 1900 and 2199.")

/** `otherTotal` is what the rest of the project adds to the same total. */
function buildAmountSchema(currency: string, otherTotal: number): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, currency)
    if ("errorMessage" in result) {
      context.addIssue(result.errorMessage)
      return z.NEVER
    }
    if (otherTotal + result.amount > MAX_AMOUNT) {
      const limit = formatAmount(MAX_AMOUNT, currency)
      context.addIssue(`This takes the project's total over the limit of ${limit}.`)
    }
    return result.amount
  })
}

export function buildMilestoneSchema(
  { currency, totals }: ProjectFees,
  original: MilestoneSummary | undefined,
): z.ZodType<MilestoneValues, MilestoneValues<string>> {
  const { billedAmount = 0, receivedAmount = 0, paymentSum = 0, payments = [] } = original ?? {}
  const latestPaymentDate = payments[0]?.date
  return z.object({
    name: buildLineSchema(120).min(1, "Enter the milestone's name."),
    billedAmount: buildAmountSchema(currency, totals.billedAmount - billedAmount),
    billedDate: dateSchema.nullable(),
    receivedAmount: z
      .string()
      .transform((text) => text.trim() || "0")
      .pipe(buildAmountSchema(currency, totals.receivedAmount - receivedAmount))
      .refine(
        (amount) => amount >= Math.min(paymentSum, receivedAmount),
        `Its payments add up to ${formatAmount(paymentSum, currency)}. To go lower, edit or delete a payment.`,
      ),
    receivedDate: dateSchema.nullable().superRefine((date, context) => {
      if (latestPaymentDate && (date === null || date < latestPaymentDate)) {
        context.addIssue(
          `Its latest payment is dated ${formatShortDate(latestPaymentDate)}. Edit that payment to change the date.`,
        )
      }
    }),
  })
}

export function buildPaymentSchema(
  { currency, totals }: ProjectFees,
  original: Payment | null,
): z.ZodType<PaymentValues, PaymentValues<string>> {
  const otherTotal = totals.receivedAmount - (original ? decodeAmount(original.amount) : 0)
  return z.object({
    amount: buildAmountSchema(currency, otherTotal).refine(
      (amount) => amount > 0,
      "A payment must be more than zero.",
    ),
    date: dateSchema,
  })
}
