import { compareSnags, isOverdue, type Snag } from "./snag-rules"
import { normalizeName } from "./snag-suggestions"

export type NameField = "contractorName" | "location"

/** A null name matches every snag, and an empty one the snags without a value. */
export interface SnagFilters extends Record<NameField, string | null> {
  status: Snag["status"]
  isOverdueOnly: boolean
}

export interface NameGroup {
  name: string
  snagCount: number
}

export const DEFAULT_FILTERS: SnagFilters = {
  status: "open",
  contractorName: null,
  location: null,
  isOverdueOnly: false,
}

export function hasSecondaryFilters(filters: SnagFilters): boolean {
  return filters.contractorName !== null || filters.location !== null || filters.isOverdueOnly
}

export function filterSnags(snags: Snag[], filters: SnagFilters): Snag[] {
  const matchesName = (snag: Snag, field: NameField): boolean =>
    filters[field] === null || normalizeName(snag[field]) === normalizeName(filters[field])
  return snags
    .filter((snag) => snag.status === filters.status)
    .filter((snag) => matchesName(snag, "contractorName") && matchesName(snag, "location"))
    .filter((snag) => !filters.isOverdueOnly || isOverdue(snag))
    .sort(compareSnags)
}

/** Counts `snags` by the value of `field`, in alphabetical order. */
export function groupByName(snags: Snag[], field: NameField): NameGroup[] {
  const groups = new Map<string, NameGroup>()
  for (const snag of snags) {
    const key = normalizeName(snag[field])
    const group = groups.get(key) ?? { name: snag[field] ?? "", snagCount: 0 }
    groups.set(key, { ...group, snagCount: group.snagCount + 1 })
  }
  return [...groups.values()].sort((first, second) => first.name.localeCompare(second.name))
}
