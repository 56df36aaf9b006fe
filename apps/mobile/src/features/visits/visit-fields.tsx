import Eye from "lucide-react-native/icons/eye"
import type { ReactNode } from "react"
import { type Control, Controller } from "react-hook-form"
import { View } from "react-native"

import { DateRow } from "@/components/form/date-row"
import { FormTextField } from "@/components/form/form-text-field"
import { SwitchRow } from "@/components/ui/switch-row"
import { PhotoField } from "@/features/photos/photo-field"
import type { PhotoFieldState } from "@/features/photos/use-photo-field"
import { getToday } from "@/lib/dates"

import { CaptureDateBanner } from "./capture-date-banner"
import type { VisitFormValues } from "./visit-rules"

interface Props {
  control: Control<VisitFormValues>
  photos: PhotoFieldState
}

export function VisitFields({ control, photos }: Props): ReactNode {
  return (
    <>
      <CaptureDateBanner control={control} captureDate={photos.captureDate} />
      <PhotoField field={photos} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What happened on site?"
        multiline
      />
      <View className="-mt-2">
        <Controller
          control={control}
          name="date"
          render={({ field, fieldState }) => (
            <DateRow
              label="Date"
              date={field.value}
              maxDate={getToday()}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="visibleToClient"
          render={({ field }) => (
            <SwitchRow
              title="Show to client"
              glyph={Eye}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
    </>
  )
}
