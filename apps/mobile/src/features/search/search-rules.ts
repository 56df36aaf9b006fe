import { compareStrings, foldText } from "@/lib/text"
import type { LocalRecord } from "@/sync/record-view"

export const SEARCH_TYPES = ["project", "visit", "drawing", "approval", "snag"] as const

export type SearchType = (typeof SEARCH_TYPES)[number]
export type SearchRecords = { [Type in SearchType]: LocalRecord<Type>[] }

const NON_ASCII_PATTERN = /[\u0080-\uffff]/
const SNAG_NUMBER_PATTERN = /(?:#|\bsnag\s+#?)\s*(\d+)\b/

const SEARCHED_TEXTS: { [Type in SearchType]: (record: LocalRecord<Type>) => (string | null)[] } = {
  project: ({ name, clientName, siteAddress }) => [name, clientName, siteAddress],
  visit: ({ note }) => [note],
  // The sheet number is repeated without separators, so that "a101" finds A-101.
  drawing: ({ sheetNumber, title }) => [
    sheetNumber,
    sheetNumber && sheetNumber.replace(/[\s._-]/g, ""),
    title,
  ],
  approval: (approval) => [
    approval.title,
    approval.description,
    approval.responderName,
    approval.responderComment,
    ...Object.values(approval.optionLabels),
  ],
  snag: ({ description, location, contractorName }) => [description, location, contractorName],
}

/** Unchanged records keep their identity, so each is folded once. */
const foldedTexts = new WeakMap<object, string>()

export function splitQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean)
}

/** Returns the records that contain every word of `query`. */
export function searchRecords(records: SearchRecords, query: string): SearchRecords {
  const terms = splitQuery(query)
  return {
    project: findMatches("project", records.project, terms),
    visit: findMatches("visit", records.visit, terms),
    drawing: findMatches("drawing", records.drawing, terms),
    approval: findMatches("approval", records.approval, terms),
    snag: findSnags(records.snag, foldText(query)),
  }
}

/** Returns the `count` most recently changed records, without sorting thousands of others. */
export function selectLatest<Item extends { updatedAt: string }>(
  records: Item[],
  count: number,
): Item[] {
  const compareItems = (first: Item, second: Item): number =>
    compareStrings(second.updatedAt, first.updatedAt)
  const latest = records.slice(0, count).sort(compareItems)
  for (const record of records.slice(count)) {
    const oldest = latest[count - 1]
    if (oldest && compareItems(record, oldest) < 0) {
      latest[count - 1] = record
      latest.sort(compareItems)
    }
  }
  return latest
}

function findSnags(snags: LocalRecord<"snag">[], query: string): LocalRecord<"snag">[] {
  const textMatches = findMatches("snag", snags, splitQuery(query))
  const number = Number(SNAG_NUMBER_PATTERN.exec(query)?.[1])
  if (!number) return textMatches
  const numberedSnags = snags.filter((snag) => snag.number === number)
  const otherTerms = splitQuery(query.replace(SNAG_NUMBER_PATTERN, " "))
  return [...new Set([...findMatches("snag", numberedSnags, otherTerms), ...textMatches])]
}

function findMatches<Type extends SearchType>(
  recordType: Type,
  records: LocalRecord<Type>[],
  terms: string[],
): LocalRecord<Type>[] {
  return records.filter((record) => {
    const text = getFoldedText(recordType, record)
    return terms.every((term) => text.includes(term))
  })
}

function getFoldedText<Type extends SearchType>(
  recordType: Type,
  record: LocalRecord<Type>,
): string {
  let text = foldedTexts.get(record)
  if (text === undefined) {
    text = SEARCHED_TEXTS[recordType](record).join(" ")
    // Folding dominates the first search, and changes only the case of ASCII text.
    text = NON_ASCII_PATTERN.test(text) ? foldText(text) : text.toLowerCase()
    foldedTexts.set(record, text)
  }
  return text
}
