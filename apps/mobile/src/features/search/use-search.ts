import { useMemo, useState } from "react"

import { useListedDrawings } from "@/features/drawings/use-drawings"
import { useRecords } from "@/features/workspace/use-records"
import type { LocalRecord } from "@/sync/record-view"

import {
  SEARCH_TYPES,
  searchRecords,
  type SearchType,
  selectLatest,
  splitQuery,
} from "./search-rules"

const COLLAPSED_RESULT_COUNT = 4

export type SearchResult = {
  [Type in SearchType]: { type: Type; record: LocalRecord<Type> }
}[SearchType]

export type SearchItem =
  | { id: string; kind: "heading" | "expander"; type: SearchType; resultCount: number }
  | { id: string; kind: "result"; result: SearchResult }

interface Search {
  query: string
  terms: string[]
  items: SearchItem[]
  setQuery: (query: string) => void
  expandGroup: (type: SearchType) => void
}

export function useSearch(): Search {
  const [query, setQuery] = useState("")
  const [expandedTypes, setExpandedTypes] = useState<SearchType[]>([])
  const project = useRecords("project")
  const visit = useRecords("visit")
  const drawing = useListedDrawings()
  const approval = useRecords("approval")
  const snag = useRecords("snag")

  // FlashList mutates its layouts while rendering, so `useDeferredValue` would corrupt them.
  const searchedQuery = query.trim()

  const items = useMemo(() => {
    if (searchedQuery === "") return []
    const matches = searchRecords({ project, visit, drawing, approval, snag }, searchedQuery)
    return SEARCH_TYPES.flatMap((type) =>
      buildGroup(type, matches[type], expandedTypes.includes(type)),
    )
  }, [project, visit, drawing, approval, snag, searchedQuery, expandedTypes])

  return {
    query,
    terms: splitQuery(searchedQuery),
    items,
    setQuery(nextQuery) {
      setQuery(nextQuery)
      if (expandedTypes.length > 0) setExpandedTypes([])
    },
    expandGroup: (type) => setExpandedTypes([...expandedTypes, type]),
  }
}

function buildGroup(
  type: SearchType,
  records: LocalRecord<SearchType>[],
  isExpanded: boolean,
): SearchItem[] {
  const resultCount = records.length
  if (resultCount === 0) return []
  const shownRecords = selectLatest(records, isExpanded ? resultCount : COLLAPSED_RESULT_COUNT)
  const items: SearchItem[] = [{ id: `${type}-heading`, kind: "heading", type, resultCount }]
  for (const record of shownRecords) {
    items.push({ id: record.id, kind: "result", result: { type, record } as SearchResult })
  }
  if (shownRecords.length < resultCount)
    items.push({ id: `${type}-expander`, kind: "expander", type, resultCount })
  return items
}
