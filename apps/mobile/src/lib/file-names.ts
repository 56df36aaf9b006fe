/** File systems allow 255 bytes, and a code unit takes up to three. */
const MAX_STEM_LENGTH = 80
const KEPT_END_LENGTH = 24
// Android's URI parser also refuses brackets, braces and carets.
const RESERVED_CHARACTER_PATTERN = /[<>:"/\\|?*[\]{}^`]/g
const CONTROL_CHARACTER_PATTERN = /[\s\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]+/g
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu

/** Returns a name that any file system accepts. A long `stem` loses its middle. */
export function buildFileName(stem: string, extension: string): string {
  const safeStem = stem
    .replace(CONTROL_CHARACTER_PATTERN, " ")
    .replace(RESERVED_CHARACTER_PATTERN, "-")
    .replace(/^[ .-]+|[ .-]+$/g, "")
  return `${shortenStem(safeStem) || "File"}.${extension}`
}

function shortenStem(stem: string): string {
  if (stem.length <= MAX_STEM_LENGTH) return stem
  const start = stem.slice(0, MAX_STEM_LENGTH - KEPT_END_LENGTH - 1)
  return `${start}…${stem.slice(-KEPT_END_LENGTH)}`.replace(UNPAIRED_SURROGATE_PATTERN, "")
}
