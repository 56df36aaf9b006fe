import Calendar from "lucide-react-native/icons/calendar"
import type { ReactNode } from "react"
import { type Control, useController } from "react-hook-form"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { formatShortDate, getToday } from "@/lib/dates"

import type { VisitFormValues } from "./visit-rules"

interface Props {
  control: Control<VisitFormValues>
  captureDate: string | null
}

/** Offers `captureDate` as the visit's date when it is before today. */
export function CaptureDateBanner({ control, captureDate }: Props): ReactNode {
  const { value: visitDate, onChange } = useController({ control, name: "date" }).field
  if (captureDate === null || captureDate >= getToday() || captureDate === visitDate) return null
  const dateLabel = formatShortDate(captureDate)
  return (
    <Banner glyph={Calendar} message={`Photographed on ${dateLabel}. Was the visit on that day?`}>
      <Button label={`Use ${dateLabel}`} size="compact" onPress={() => onChange(captureDate)} />
    </Banner>
  )
}
