import type { ReactNode } from "react"
import { useController, type UseFormReturn, useWatch } from "react-hook-form"
import { View } from "react-native"

import { DateRow } from "@/components/form/date-row"
import { FormTextField } from "@/components/form/form-text-field"

import type { SnagFormValues } from "./snag-form"
import { chooseContact, type SnagSuggestions } from "./snag-suggestions"
import { SuggestionChips } from "./suggestion-chips"

interface FieldProps {
  form: UseFormReturn<SnagFormValues>
}

interface SuggestedFieldProps extends FieldProps {
  suggestions: SnagSuggestions
}

export function SnagFields({ form, suggestions }: SuggestedFieldProps): ReactNode {
  return (
    <>
      <DescriptionField form={form} />
      <LocationField form={form} suggestions={suggestions} />
      <ContractorField form={form} suggestions={suggestions} />
      <FormTextField
        control={form.control}
        name="contractorContact"
        label="Contact"
        placeholder="Phone or email"
        isOptional
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DueDateField form={form} />
    </>
  )
}

export function DescriptionField({
  form,
  autoFocus,
}: FieldProps & { autoFocus?: boolean }): ReactNode {
  return (
    <FormTextField
      control={form.control}
      name="description"
      label="Description"
      placeholder="What needs fixing?"
      autoFocus={autoFocus}
      multiline
      className="min-h-[72px]"
    />
  )
}

export function LocationField({ form, suggestions }: SuggestedFieldProps): ReactNode {
  const location = useWatch({ control: form.control, name: "location" })
  return (
    <View className="gap-1">
      <FormTextField
        control={form.control}
        name="location"
        label="Location"
        placeholder="Room or area"
        isOptional
      />
      <SuggestionChips
        names={suggestions.locations}
        text={location}
        onSelect={(name) => form.setValue("location", name, { shouldValidate: true })}
      />
    </View>
  )
}

/** Also keeps `contractorContact` in step with the name. */
export function ContractorField({ form, suggestions }: SuggestedFieldProps): ReactNode {
  const contractorName = useWatch({ control: form.control, name: "contractorName" })

  function setContractor(name: string): void {
    const contact = chooseContact(suggestions, form.getValues(), name)
    form.setValue("contractorContact", contact, { shouldValidate: true })
    form.setValue("contractorName", name, {
      shouldValidate: form.getFieldState("contractorName").invalid,
    })
  }

  return (
    <View className="gap-1">
      <FormTextField
        control={form.control}
        name="contractorName"
        label="Contractor"
        placeholder="Who will fix it?"
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={setContractor}
      />
      <SuggestionChips
        names={suggestions.contractorNames}
        text={contractorName}
        onSelect={setContractor}
      />
    </View>
  )
}

export function DueDateField({ form }: FieldProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: "dueDate" })
  return (
    <DateRow
      label="Due date"
      date={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  )
}
