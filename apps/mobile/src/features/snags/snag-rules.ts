import type { Records } from "@/api/types"
import { countDaysSince } from "@/lib/dates"
import type { LocalRecord } from "@/sync/record-view"

export type Snag = LocalRecord<"snag">
export type SnagPin = NonNullable<Snag["pin"]>

const MAX_TITLE_DESCRIPTION_LENGTH = 60

/** Limits the before photos, and the after photos of one close. */
export const MAX_SNAG_PHOTO_COUNT = 5
/** A snag's number until the server has assigned one. */
export const UNASSIGNED_NUMBER = 0

/** "#15", or null until the snag has synced. */
export function formatSnagNumber({ number }: Records["snag"]): string | null {
  return number === UNASSIGNED_NUMBER ? null : `#${number}`
}

/** "Snag #15", or "Snag" until the snag has synced. */
export function formatSnagTitle(snag: Records["snag"]): string {
  const number = formatSnagNumber(snag)
  return number ? `Snag ${number}` : "Snag"
}

export function truncateDescription({ description }: Pick<Snag, "description">): string {
  const start = Array.from(description).slice(0, MAX_TITLE_DESCRIPTION_LENGTH).join("")
  return start === description ? description : `${start}…`
}

export function isOpen({ status }: Snag): boolean {
  return status === "open"
}

/** Returns 0 for a snag that is closed, has no due date, or is due today or later. */
export function countOverdueDays(snag: Snag): number {
  return isOpen(snag) && snag.dueDate ? Math.max(countDaysSince(snag.dueDate), 0) : 0
}

export function isOverdue(snag: Snag): boolean {
  return countOverdueDays(snag) > 0
}

/** Orders by number. Snags without one come last, in the order in which they were logged. */
export function compareSnags(first: Snag, second: Snag): number {
  return (
    getSortNumber(first) - getSortNumber(second) ||
    Date.parse(first.loggedAt) - Date.parse(second.loggedAt)
  )
}

function getSortNumber({ number }: Snag): number {
  return number === UNASSIGNED_NUMBER ? Number.MAX_SAFE_INTEGER : number
}

/** A long description is set as body text instead of as a title. */
export function isLongDescription(description: string): boolean {
  return description.length > 200
}
