import fc from "fast-check"

import { parseAmount } from "./amount-parser"
import {
  decodeAmount,
  encodeAmount,
  formatAmount,
  formatEditableAmount,
  MAX_AMOUNT,
} from "./amounts"

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 1000 }
// Choosing the digit count first covers small amounts as often as large ones.
const amountArbitrary = fc
  .integer({ min: 1, max: String(MAX_AMOUNT).length })
  .chain((digitCount) => fc.integer({ min: 0, max: 10 ** digitCount - 1 }))

test.each([
  ["1000", "1000.00"],
  ["1,000", "1000.00"],
  ["1,000.50", "1000.50"],
  ["1,00,000", "100000.00"],
  ["1 000,50", "1000.50"],
  ["1\u00a0000\u202f000\u2009000", "1000000000.00"],
  ["1.234,50", "1234.50"],
  ["1.234.567", "1234567.00"],
  ["12,5", "12.50"],
  ["1'000.50", "1000.50"],
  ["1’000.–", "1000.00"],
  [".5", "0.50"],
  ["500.", "500.00"],
  ["0", "0.00"],
  ["₹ 500", "500.00"],
  ["Rs. 500/-", "500.00"],
  ["rs.50", "50.00"],
  ["INR 1,40,000.00\n", "140000.00"],
  ["$.50", "0.50"],
  ["500,- €", "500.00"],
  ["\u200e1.234,56\u00a0€", "1234.56"],
  ["१,२५०.५०", "1250.50"],
  ["١٬٢٥٠٫٥", "1250.50"],
  ["１，２５０", "1250.00"],
])("%j is read as %s", (text, expectedDecimal) => {
  expect(encodeAmount(parseAmount(text, "INR").amount)).toBe(expectedDecimal)
})

describe.each([
  ["negative", ["-500", "−500.00", "(500)", "500-", "₹ -500", "-₹500", "Rs.-500", "-.5"]],
  ["ambiguous", ["1.234", "1.000", "€ 999.999", "₹.50"]],
  ["two decimal places", ["1234.567", "0.125", "0,500", "1,000.505", "1.2345", "1234,567"]],
  ["separator", ["1,00,00", "1.2.3", "12 34", "1,,000", "1,000,50", "1.000.50", "1,000 000"]],
  ["in digits", ["5k", "1.5 lakh", "2 Cr", "1e3", "NaN", "5²", "10%", "USD 5", "1+2", "100\n200"]],
  ["too large", ["1000000000000", "9".repeat(40)]],
  ["Enter an amount", ["", " ", "₹", "."]],
])("the message says %j", (expectedCause, texts) => {
  test.each(texts)("for %j", (text) => {
    expect(parseAmount(text, "INR")).toEqual({
      errorMessage: expect.stringContaining(expectedCause),
    })
  })
})

test.each([
  ["for INR", (amount) => formatAmount(amount, "INR")],
  ["for USD", (amount) => formatAmount(amount, "USD")],
  ["for editing", formatEditableAmount],
  ...["de-DE", "de-CH", "fr-FR", "en-IN", "mr-IN", "ar-EG"].map((locale) => {
    const { format } = new Intl.NumberFormat(locale, { style: "currency", currency: "INR" })
    return [`in ${locale}`, (amount) => format(encodeAmount(amount))]
  }),
])("every amount formatted %s parses back to itself", (_name, format) => {
  const property = fc.property(amountArbitrary, (amount) => {
    expect(parseAmount(format(amount), "INR")).toEqual({ amount })
  })

  fc.assert(property, PROPERTY_OPTIONS)
})

test("every amount survives conversion to a decimal string", () => {
  const property = fc.property(amountArbitrary, amountArbitrary, (billed, received) => {
    expect(decodeAmount(encodeAmount(billed - received))).toBe(billed - received)
  })

  fc.assert(property, PROPERTY_OPTIONS)
})
