export interface ParsedFileName {
  sheetNumber: string
  title: string
  /** Null when the name has no revision. */
  label: string | null
}

const DAY = "(?:0?[1-9]|[12]\\d|3[01])"
const PADDED_DAY = "(?:0[1-9]|[12]\\d|3[01])"
const PADDED_MONTH = "(?:0[1-9]|1[0-2])"
const MONTH_NAME =
  "(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|" +
  "sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
const DATE_FORMATS = [
  `20[1-4]\\d[-. ]?${PADDED_MONTH}[-. ]?${PADDED_DAY}`,
  `${PADDED_DAY} ?${PADDED_MONTH} ?20[1-4]\\d`,
  `${DAY}[-.]${DAY}[-.](?:20)?[2-4]\\d`,
  `${DAY}(?:st|nd|rd|th)?[-. ]?${MONTH_NAME}[-. ]?(?:20)?[2-4]\\d`,
  `[23]\\d${PADDED_MONTH}${PADDED_DAY}`,
]

/** What file managers, CAD exports and office habits add to a name, removed in this order. */
const NOISE_PATTERNS = [
  /(\.(pdf|jpe?g|png|hei[cf]|webp|avif|dwg|dxf|rvt|skp))+\s*$/i,
  /^copy of /i,
  /(\s*\(\d{1,2}\)|[ -]+copy( \d+)?)+$/i,
  /-(Model|Layout\d)$/,
  new RegExp(`\\b(?:dated |dt\\.? ?)?(?:${DATE_FORMATS.join("|")})\\b`, "gi"),
  /\b(?:issued for |no[nt][- ])?GFC\b/gi,
]

const LABEL_PATTERNS = [
  /\brev(?:ision)?[ .#-]*(?:no[ .]*)?([A-Z]?\d{1,3}(?:\.\d{1,2})?[A-Z]?|[A-Z])(?![^ ,.)\]-])/i,
  /\b(?:[Rr]ev|REV)[ .-]+([A-Z]{2})\b/,
  /[ .([-]([RV]\d{1,2})[ )\]-]*$/i,
  /[ .([-](R\d{1,2})(?![^ ,)\]-])/,
]
/** Without a sheet number, these can be what tells two sheets apart: "Column C01", "Block (B)". */
const AMBIGUOUS_LABEL_PATTERNS = [
  /[ ([-]([PC]\d\d)[ )\]-]*$/,
  /(?<=\d{3})[ -]([PC]\d\d)\b/,
  /[([]([A-Z])[)\]][ -]*$/,
]

const SHEET_NUMBER_SUFFIX = "(?:[.-]\\d{1,3})*[A-Za-z]?"
const LEADING_SHEET_NUMBER_FORMATS = [
  // ISO 19650, as in CH-SV-ZZ-00-DR-A-0101.
  "(?:[A-Z\\d]{1,6}-){3,}\\d{3,5}",
  `(?:\\d{2,5}-)?(?:[A-Z]{1,4}(?:-[A-Z]{1,4}){0,2}|[A-Za-z]{1,2})[-.]?\\d{1,4}${SHEET_NUMBER_SUFFIX}`,
  `[A-Za-z]{1,2}(?: | - )\\d{2,4}${SHEET_NUMBER_SUFFIX}`,
  // A bare number needs more evidence, because of "22 Hill Street" and "3 BHK".
  "0\\d{1,3}(?:\\.\\d+)?|\\d{1,2}\\.\\d{1,2}|\\d{3}|\\d{1,4}(?= - |\\. )",
]
const SHEET_NUMBER_PATTERNS = [
  new RegExp(`^[([]?(${LEADING_SHEET_NUMBER_FORMATS.join("|")})(?![^ ,.)\\]-])`),
  /\b([A-Z]{1,2}[-.]?\d{3}[A-Za-z]?|[A-Z]{1,2}\d\.\d\d)\b/,
]
const SHEET_WORD_PATTERN = /^(?:sheet|dwg|drg|drawing)(?: no)?[ .-]+(?=[A-Z]{0,2}[-.]?\d)/i
const CAMERA_NAME_PATTERN = /^(?:IMG|DSC[NF]?|PXL|DOC|SCAN)[ -]?\d/i

/** Proposes a sheet number, title and revision from a name such as "A-101 Plan Rev B.pdf". */
export function parseFileName(fileName: string): ParsedFileName {
  const spacedName = fileName
    .normalize("NFC")
    .replace(/(?:%20|[\s_])+/g, " ")
    .replace(/[\u2010-\u2015]/g, "-")
  const stem = trimSeparators(
    NOISE_PATTERNS.reduce((text, pattern) => text.replace(pattern, ""), spacedName),
  )
  const hasSheetNumber = splitSheetNumber(stem).sheetNumber !== ""
  const labelPatterns = [...LABEL_PATTERNS, ...(hasSheetNumber ? AMBIGUOUS_LABEL_PATTERNS : [])]
  const { before, value: label, after } = splitAtFirstPattern(stem, labelPatterns)
  const { sheetNumber, title } = splitSheetNumber(trimSeparators(`${before} ${after}`))
  return {
    sheetNumber,
    title: title || sheetNumber || trimSeparators(spacedName.replace(/\.\w+$/, "")),
    label: label?.toUpperCase() ?? null,
  }
}

function splitSheetNumber(text: string): Omit<ParsedFileName, "label"> {
  if (CAMERA_NAME_PATTERN.test(text)) return { sheetNumber: "", title: text }
  const { before, value, after } = splitAtFirstPattern(
    text.replace(SHEET_WORD_PATTERN, ""),
    SHEET_NUMBER_PATTERNS,
  )
  if (!value) return { sheetNumber: "", title: formatTitle(text) }
  // In "Courtyard House - A-101 - Plan", the text before the number names the project.
  return { sheetNumber: value.toUpperCase(), title: formatTitle(after) || formatTitle(before) }
}

function splitAtFirstPattern(
  text: string,
  patterns: RegExp[],
): { before: string; value?: string; after: string } {
  const match = patterns.map((pattern) => pattern.exec(text)).find(Boolean)
  if (!match) return { before: text, after: "" }
  const end = match.index + match[0].length
  return { before: text.slice(0, match.index), value: match[1], after: text.slice(end) }
}

function formatTitle(text: string): string {
  const title = trimSeparators(text)
  // In a name without spaces, hyphens and dots separate the words, except in "A-A" and "1.5".
  const words = title.includes(" ") ? title : title.replace(/([a-z]{2})[-.+]+/gi, "$1 ")
  return words.charAt(0).toUpperCase() + words.slice(1)
}

function trimSeparators(text: string): string {
  return text
    .replace(/[([][ -]*[)\]]/g, " ")
    .replace(/ +/g, " ")
    .replace(/ ?-( ?-)+ ?/g, " - ")
    .replace(/^[ ,.)\]-]+|[ ,.([-]+$/g, "")
}
