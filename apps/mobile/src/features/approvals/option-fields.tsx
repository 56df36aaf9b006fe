import ListChecks from "lucide-react-native/icons/list-checks"
import { type ReactNode, useEffect } from "react"
import { Controller, useController, type UseFormReturn } from "react-hook-form"
import { View } from "react-native"

import { SwitchRow } from "@/components/ui/switch-row"
import { TextField } from "@/components/ui/text-field"
import { MediaImage } from "@/features/photos/media-image"

import type { ApprovalFormValues } from "./approval-form-schema"

interface Props {
  form: UseFormReturn<ApprovalFormValues>
  photoIds: string[]
}

/** Turns a material request's photos into named alternatives. */
export function OptionFields({ form: { control, clearErrors }, photoIds }: Props): ReactNode {
  const { value: hasOptions, onChange } = useController({ control, name: "hasOptions" }).field

  // Photos are not form values, so the form does not revalidate when their count changes.
  useEffect(() => () => clearErrors("hasOptions"), [clearErrors, photoIds.length])

  return (
    <View className="gap-3">
      <SwitchRow
        title="Client picks one"
        subtitle="Offer the photos as alternatives"
        glyph={ListChecks}
        isOn={hasOptions}
        onChange={onChange}
      />
      {hasOptions &&
        photoIds.map((photoId, index) => (
          <View key={photoId} className="flex-row gap-3">
            <MediaImage mediaId={photoId} width={400} className="h-20 w-20 rounded-xl" />
            <View className="flex-1">
              <Controller
                control={control}
                name={`optionLabels.${photoId}`}
                defaultValue=""
                render={({ field, fieldState }) => (
                  <TextField
                    ref={field.ref}
                    label={`Option ${index + 1}`}
                    placeholder="Name or product code"
                    value={field.value}
                    onChangeText={field.onChange}
                    error={fieldState.error?.message}
                  />
                )}
              />
            </View>
          </View>
        ))}
    </View>
  )
}
