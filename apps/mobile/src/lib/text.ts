/** Letters that Unicode does not decompose, and the punctuation that phone keyboards substitute. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "–": "-",
}
const EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join("")}]`, "g")

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`
}

/** Returns `text` in lower case and without Latin accents, for matching. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(EQUIVALENT_PATTERN, (character) => ASCII_EQUIVALENTS[character] ?? character)
}

/** Orders by code unit, which is chronological for ISO dates and faster than `localeCompare`. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}
