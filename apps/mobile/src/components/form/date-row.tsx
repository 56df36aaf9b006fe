import CalendarGlyph from "lucide-react-native/icons/calendar"
import X from "lucide-react-native/icons/x"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { FieldError } from "@/components/ui/text-field"
import { formatDayAndDate, getToday } from "@/lib/dates"
import type { CalendarProps } from "@/services/date-picker"
import { useServices } from "@/services/services-context"
import { useThemeName } from "@/theme/theme"

interface Props {
  label: string
  date: string | null
  maxDate?: string
  error?: string
  onChange: (date: string) => void
  /** Makes the date optional. */
  onClear?: () => void
}

export function DateRow({ label, date, maxDate, error, onChange, onClear }: Props): ReactNode {
  const { datePicker } = useServices()
  const themeName = useThemeName()
  const [isOpen, setIsOpen] = useState(false)
  const value = date ? formatDayAndDate(date) : "Not set"
  const calendarProps: CalendarProps = {
    date: date ?? getToday(),
    maxDate,
    themeName,
    onDismiss: () => setIsOpen(false),
    onSelect(selectedDate) {
      setIsOpen(false)
      onChange(selectedDate)
    },
  }
  return (
    <View className="gap-2">
      <View className="flex-row items-center border-b border-border">
        <ListRow
          glyph={CalendarGlyph}
          title={label}
          aria-label={`${label}, ${value}`}
          value={value}
          className="flex-1 border-b-0"
          onPress={() => setIsOpen(true)}
        />
        {date !== null && onClear && (
          <IconButton
            glyph={X}
            label={`Clear ${label.toLowerCase()}`}
            className="-mr-3"
            onPress={onClear}
          />
        )}
      </View>
      <FieldError message={error} />
      {isOpen && datePicker.isDialog && <datePicker.Calendar {...calendarProps} />}
      {isOpen && !datePicker.isDialog && <CalendarSheet title={label} {...calendarProps} />}
    </View>
  )
}

/** iOS reports each turn of the month wheel as a selection, so the choice ends with a button. */
function CalendarSheet({ title, ...props }: CalendarProps & { title: string }): ReactNode {
  const { datePicker } = useServices()
  const [date, setDate] = useState(props.date)
  return (
    <Sheet title={title} onClose={props.onDismiss}>
      <View className="items-center pb-3">
        <datePicker.Calendar {...props} date={date} onSelect={setDate} />
      </View>
      <Button label="Done" onPress={() => props.onSelect(date)} />
    </Sheet>
  )
}
