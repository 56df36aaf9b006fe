import type { ReactNode } from "react"

import type { CalendarProps, DatePicker } from "@/services/date-picker"

function BrowserCalendar({ date, maxDate, onSelect }: CalendarProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={date}
      max={maxDate}
      onChange={({ target }) => target.value >= "1900" && onSelect(target.value)}
      style={{ padding: 16, borderRadius: 14, font: "16px system-ui" }}
    />
  )
}

export const browserDatePicker: DatePicker = { isDialog: false, Calendar: BrowserCalendar }
