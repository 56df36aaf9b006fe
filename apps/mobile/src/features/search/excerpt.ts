import { foldText } from "@/lib/text"

const LEADING_WORD_COUNT = 5
const MAX_WORD_COUNT = 30

export interface ExcerptWord {
  text: string
  isMatch: boolean
}

/** Returns the words of `text` from shortly before the first one that contains a term. */
export function buildExcerpt(text: string, terms: string[]): ExcerptWord[] {
  const words = text
    .trim()
    .split(/\s+/)
    .map((word) => ({ text: word, isMatch: terms.some((term) => foldText(word).includes(term)) }))
  const startIndex = Math.max(words.findIndex(({ isMatch }) => isMatch) - LEADING_WORD_COUNT, 0)
  const excerpt = words.slice(startIndex, startIndex + MAX_WORD_COUNT)
  return startIndex > 0 ? [{ text: "…", isMatch: false }, ...excerpt] : excerpt
}
