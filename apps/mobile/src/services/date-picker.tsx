import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { endOfDay } from "date-fns/endOfDay"
import { parseISO } from "date-fns/parseISO"
import { type ComponentType, type ReactNode, useEffect, useEffectEvent } from "react"
import { Platform } from "react-native"

import { formatIsoDate } from "@/lib/dates"

/** Dates are `YYYY-MM-DD` in the phone's calendar. */
export interface CalendarProps {
  date: string
  maxDate?: string
  /** The screen's theme, for a calendar in place. The camera is dark even on a light system. */
  themeName: "light" | "dark"
  onSelect: (date: string) => void
  onDismiss: () => void
}

export interface DatePicker {
  /** Whether mounting `Calendar` opens a system dialog. Otherwise it renders in place. */
  isDialog: boolean
  Calendar: ComponentType<CalendarProps>
}

function buildPickerOptions({ date, maxDate, onSelect }: CalendarProps): PickerOptions {
  return {
    mode: "date",
    value: parseISO(date),
    maximumDate: maxDate ? endOfDay(parseISO(maxDate)) : undefined,
    onValueChange: (_event, value) => onSelect(formatIsoDate(value)),
  }
}

interface PickerOptions {
  mode: "date"
  value: Date
  maximumDate?: Date
  onValueChange: (event: unknown, value: Date) => void
}

function IosCalendar(props: CalendarProps): ReactNode {
  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      display="inline"
      themeVariant={props.themeName}
    />
  )
}

function AndroidCalendar(props: CalendarProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    const { onDismiss } = props
    DateTimePickerAndroid.open({ ...buildPickerOptions(props), onDismiss, onError: onDismiss })
  })
  useEffect(() => openDialog(), [])
  return null
}

export const deviceDatePicker: DatePicker =
  Platform.OS === "android"
    ? { isDialog: true, Calendar: AndroidCalendar }
    : { isDialog: false, Calendar: IosCalendar }
