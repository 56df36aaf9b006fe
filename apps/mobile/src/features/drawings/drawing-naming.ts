/** A drawing's identity and display names. The server's `drawings/naming.py` has the same rules. */

const TITLE_SEPARATOR_PATTERN = /\s+/g
const SHEET_NUMBER_SEPARATOR_PATTERN = /[\s._/\u2010-\u2015-]+/g
const SORT_DIGIT_COUNT = 12

export interface DrawingName {
  sheetNumber: string | null
  title: string
}

/** Drops case and separators. One between digits is significant: A1.01 is not A10.1. */
function normalizeText(text: string, separatorPattern: RegExp): string {
  const lowercaseText = text.normalize("NFKC").toLowerCase()
  const isDigitAt = (index: number): boolean => /\d/.test(lowercaseText.charAt(index))
  return lowercaseText.replace(separatorPattern, (separator: string, index: number) =>
    isDigitAt(index - 1) && isDigitAt(index + separator.length) ? " " : "",
  )
}

export function normalizeSheetNumber({ sheetNumber }: DrawingName): string {
  return normalizeText(sheetNumber ?? "", SHEET_NUMBER_SEPARATOR_PATTERN)
}

export function normalizeTitle({ title }: DrawingName): string {
  return normalizeText(title, TITLE_SEPARATOR_PATTERN)
}

/** Two drawings of one project cannot have the same key. */
export function buildIdentityKey(name: DrawingName): string {
  return `${normalizeSheetNumber(name)}\n${normalizeTitle(name)}`
}

/** Orders A-2 before A-10, and sheets without a number last. */
export function buildSortKey(name: DrawingName): string {
  return `${name.sheetNumber ? 0 : 1}${padNumbers(buildIdentityKey(name))}`
}

export function padNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(SORT_DIGIT_COUNT, "0"))
}

export function formatDrawingName({ sheetNumber, title }: DrawingName): string {
  return sheetNumber && sheetNumber !== title ? `${sheetNumber} ${title}` : title
}
