import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { format } from "date-fns/format"
import { parseISO } from "date-fns/parseISO"

/** Returns `YYYY-MM-DD` for the phone's calendar day. */
export function formatIsoDate(time: Date | number): string {
  return format(time, "yyyy-MM-dd")
}

export function getToday(): string {
  return formatIsoDate(Date.now())
}

/** `value` is an ISO date or instant, here and below. A future value gives a negative count. */
export function countDaysSince(value: string): number {
  return differenceInCalendarDays(Date.now(), parseISO(value))
}

/** "5 Jan", or "5 Jan 2026" in another year. */
export function formatShortDate(value: string): string {
  const date = parseISO(value)
  return format(date, date.getFullYear() === new Date().getFullYear() ? "d MMM" : "d MMM yyyy")
}

/** "today", "yesterday", or the short date. */
export function formatRelativeDate(value: string): string {
  return findDayName(value)?.toLowerCase() ?? formatShortDate(value)
}

/** "Today", "Yesterday", or "Tue, 8 Dec 2026". */
export function formatDayHeading(value: string): string {
  return findDayName(value) ?? format(parseISO(value), "EEE, d MMM yyyy")
}

/** "Today, 9 Jan", or "Tue, 5 Jan". */
export function formatDayAndDate(value: string): string {
  return `${findDayName(value) ?? format(parseISO(value), "EEE")}, ${formatShortDate(value)}`
}

/** "7 Jan, 6:42 pm". */
export function formatDateTime(instant: string): string {
  return `${formatShortDate(instant)}, ${format(parseISO(instant), "h:mm aaa")}`
}

function findDayName(value: string): string | null {
  const dayCount = countDaysSince(value)
  if (dayCount === 0) return "Today"
  return dayCount === 1 ? "Yesterday" : null
}
