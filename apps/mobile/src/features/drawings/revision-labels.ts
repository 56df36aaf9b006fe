import { padNumbers } from "./drawing-naming"

export const MAX_LABEL_LENGTH = 20

const FIRST_LABEL = "A"
const BARE_LABEL_PATTERN = /^(?![RV]\d)([A-Z]{1,2}|[A-Z]?\d[\d.]*[A-Z]?)$/i

/** "Rev B" for "B". A label that explains itself ("R2", "Tender") is unchanged. */
export function formatRevisionLabel(label: string): string {
  return BARE_LABEL_PATTERN.test(label) ? `Rev ${label}` : label
}

/** Equal for "B" and "rev b", and for "R2" and "02". Orders the labels of one series. */
export function buildLabelKey(label: string): string {
  const prefixPattern = /^(rev(ision)?[\s.-]+|r(?=\d))/
  return padNumbers(label.trim().toLowerCase().replace(prefixPattern, ""))
}

export function isLabelUsed(label: string, usedLabels: string[]): boolean {
  return usedLabels.map(buildLabelKey).includes(buildLabelKey(label))
}

/** False for labels of different series, such as "P03" and "C01", which have no order. */
export function isEarlierLabel(label: string, otherLabel: string): boolean {
  const getSeries = (key: string): string => key.replace(/^[a-z]$/, "").replace(/\d+/g, "0")
  const [key, otherKey] = [buildLabelKey(label), buildLabelKey(otherLabel)]
  return getSeries(key) === getSeries(otherKey) && key < otherKey
}

/** Returns the first unused label after the last of `usedLabels`. */
export function suggestNextLabel(usedLabels: string[]): string {
  let label = usedLabels.at(-1) || FIRST_LABEL
  while (isLabelUsed(label, usedLabels)) label = incrementLabel(label)
  return label.length <= MAX_LABEL_LENGTH ? label : String(usedLabels.length + 1)
}

function incrementLabel(label: string): string {
  if (/\d$/.test(label)) {
    return label.replace(/\d{1,9}$/, (digits) =>
      String(Number(digits) + 1).padStart(digits.length, "0"),
    )
  }
  if (/(^|[^a-z])z$/i.test(label)) return `${label.slice(0, -1)}AA`
  if (/(^[a-z]?|[\s\d.-])[a-y]$/i.test(label)) {
    return label.slice(0, -1) + String.fromCharCode(label.charCodeAt(label.length - 1) + 1)
  }
  return `${label} 2`
}
