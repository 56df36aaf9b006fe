import type { ReactNode } from "react"
import { type Control, useController } from "react-hook-form"
import { View } from "react-native"

import { DateRow } from "@/components/form/date-row"
import { FormScreen } from "@/components/form/form-screen"
import { FormTextField } from "@/components/form/form-text-field"
import { Text } from "@/components/ui/text"
import type { ScreenProps } from "@/lib/routes"
import { formatCount } from "@/lib/text"

import { AmountField } from "./amount-field"
import { formatAmount } from "./amounts"
import type { MilestoneValues } from "./fee-rules"
import { useMilestoneForm } from "./use-milestone-form"

export function MilestoneFormScreen({ route }: ScreenProps<"MilestoneForm">): ReactNode {
  const { form, guard, save, original, currency } = useMilestoneForm(route.params)
  const { control } = form
  return (
    <FormScreen
      title={original ? "Edit milestone" : "New milestone"}
      saveLabel="Save milestone"
      guard={guard}
      save={save}
    >
      <FormTextField
        control={control}
        name="name"
        label="Milestone name"
        placeholder="For example, Concept design"
        autoFocus={!original}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("billedAmount")}
      />
      <View className="gap-1">
        <AmountField
          control={control}
          name="billedAmount"
          label="Amount billed"
          currency={currency}
        />
        <OptionalDateField control={control} name="billedDate" label="Billed date" />
      </View>
      <View className="gap-1">
        <AmountField
          control={control}
          name="receivedAmount"
          label="Amount received"
          currency={currency}
          isOptional
        />
        {original && original.payments.length > 0 && (
          <Text variant="secondary">
            Includes {formatAmount(original.paymentSum, currency)} from{" "}
            {formatCount(original.payments.length, "payment")}.
          </Text>
        )}
        <OptionalDateField control={control} name="receivedDate" label="Received date" />
      </View>
    </FormScreen>
  )
}

interface DateFieldProps {
  control: Control<MilestoneValues<string>, unknown, MilestoneValues>
  name: "billedDate" | "receivedDate"
  label: string
}

function OptionalDateField({ control, name, label }: DateFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <DateRow
      label={label}
      date={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  )
}
