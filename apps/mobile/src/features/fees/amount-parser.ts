import { decodeAmount, formatAmount, MAX_AMOUNT } from "./amounts"

export type ParsedAmount = { amount: number } | { errorMessage: string }

/** The digit zero of Arabic, Persian, nine Indic scripts, Thai and full-width text. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xff10,
]
// Other words are refused, because "5 lakh" and "5k" are not 5.
const CURRENCY_SYMBOLS = "(?:US|AU|CA|NZ|HK|[ACRS])?\\$|[£¥￥৳฿\\u20a0-\\u20c0]"
const CURRENCY_ABBREVIATIONS = "(?:Rs|Rp|RM|kr|Fr|zł|Dhs|रु|रू)\\.?"
const NEGATIVE_PATTERN = /^\D*-\D*\d|\d\s*-\D*$|\(.*\d.*\)/
/** In India, "₹.50" is also written for fifty rupees, by analogy with "Rs.50". */
const AMBIGUOUS_RUPEE_PATTERN = /^(?:₹ ?|INR ?|Rs )\. ?\d/i
/** Marks a whole amount, as in "500/-" and "500,-". */
const WHOLE_AMOUNT_SUFFIX_PATTERN = /(\d) ?(?:\/[-=]|[.,]-+)(?=\D*$)/
/** Groups of three, or Indian groups of two before the last three, with one separator throughout. */
const GROUPED_INTEGER_PATTERNS = [
  /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$/,
  /^[1-9]\d?([, '])(\d{2}\1)+\d{3}$/,
]

/** Reads `input` as people type amounts. It never rounds. */
export function parseAmount(input: string, currency: string): ParsedAmount {
  const text = normalizeCharacters(input).replace(WHOLE_AMOUNT_SUFFIX_PATTERN, "$1")
  if (NEGATIVE_PATTERN.test(text)) return { errorMessage: "An amount can't be negative." }
  if (AMBIGUOUS_RUPEE_PATTERN.test(text)) {
    return {
      errorMessage: "The first point is ambiguous. Remove it, or put 0 before it for paise.",
    }
  }
  const numeral = removeCurrency(text, currency)
  const unknownText = /[^\d., ']+/.exec(numeral)?.[0]
  if (unknownText) {
    return {
      errorMessage: `Remove “${unknownText}”, and enter the full amount in ${currency}, in digits.`,
    }
  }
  if (!/\d/.test(numeral)) return { errorMessage: "Enter an amount." }
  return parseNumeral(numeral, currency)
}

function parseNumeral(numeral: string, currency: string): ParsedAmount {
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(numeral)) {
    return {
      errorMessage: `“${numeral}” is ambiguous: the point could mark thousands or a third decimal. Enter ${numeral.replace(".", "")}, or use at most two decimal places.`,
    }
  }
  const [integerPart, decimalMark, fractionDigits] = splitNumeral(numeral)
  const isMarkRepeated = decimalMark !== "" && integerPart.includes(decimalMark)
  if (isMarkRepeated || !isInteger(integerPart) || /\D/.test(fractionDigits)) {
    return {
      errorMessage: `A separator is out of place. Group the digits as in ${formatAmount(14_000_050, currency)}, or not at all.`,
    }
  }
  if (fractionDigits.length > 2) {
    return { errorMessage: "Use at most two decimal places. Amounts are never rounded." }
  }
  const amount = decodeAmount(`${integerPart.replace(/\D/g, "")}.${fractionDigits}`)
  if (amount > MAX_AMOUNT) {
    return {
      errorMessage: `This is too large. The limit is ${formatAmount(MAX_AMOUNT, currency)}.`,
    }
  }
  return { amount }
}

/** Returns the text before the decimal mark, the mark, and the text after it. */
function splitNumeral(numeral: string): [string, string, string] {
  const markIndex = Math.max(numeral.lastIndexOf("."), numeral.lastIndexOf(","))
  if (markIndex < 0 || isInteger(numeral)) return [numeral, "", ""]
  return [numeral.slice(0, markIndex), numeral.charAt(markIndex), numeral.slice(markIndex + 1)]
}

function isInteger(text: string): boolean {
  return /^\d*$/.test(text) || GROUPED_INTEGER_PATTERNS.some((pattern) => pattern.test(text))
}

function removeCurrency(text: string, currency: string): string {
  const label = `(?:${currency}|${CURRENCY_SYMBOLS}|${CURRENCY_ABBREVIATIONS})`
  return text.replace(new RegExp(`^(?:${label} ?){1,2}| ?${label}$`, "gi"), "")
}

function normalizeCharacters(input: string): string {
  return input
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\u0660-\uff19]/g, convertDigit)
    .replace(/[‐‑‒–—−－]/g, "-")
    .replace(/[’‘ʼ٬]/g, "'")
    .replace(/[٫．]/g, ".")
    .replace(/，/g, ",")
    .replace(/[^\S\t\r\n]+/g, " ")
    .trim()
    .replace(/[\t\r\n]+/g, "↵")
}

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0)
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9)
  return zero === undefined ? character : String(codePoint - zero)
}
