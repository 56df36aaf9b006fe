export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`
}

/** Returns `text` in lower case and without Latin accents, for matching. */
export function foldText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
}

/** Orders by code unit, which is chronological for ISO dates and faster than `localeCompare`. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}
