/** An amount in the app is an integer count of minor units, so sums are exact. */
export const MAX_AMOUNT = 999_999_999_999_99

/** Converts an API decimal string, such as "1000.50", to minor units. */
export function decodeAmount(decimal: string): number {
  const [integerDigits, fractionDigits = ""] = decimal.split(".")
  return Number(`${integerDigits}${fractionDigits.padEnd(2, "0")}`)
}

/** Converts minor units to an API decimal string. */
export function encodeAmount(amount: number): string {
  const digits = String(Math.abs(amount)).padStart(3, "0")
  return `${amount < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`
}

/** "1,40,000.00" for INR, otherwise "140,000.00". `Intl` differs between phones, so is not used. */
export function formatAmount(amount: number, currency: string): string {
  const groupEndPattern = currency === "INR" ? /\d(?=(\d{2})*\d{3}\.)/g : /\d(?=(\d{3})+\.)/g
  return encodeAmount(amount).replace(groupEndPattern, "$&,").replace("-", "−")
}

/** Has no grouping, which typing or deleting a digit would break. */
export function formatEditableAmount(amount: number): string {
  return encodeAmount(amount).replace(/\.00$/, "")
}

export function sumAmounts(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0)
}
