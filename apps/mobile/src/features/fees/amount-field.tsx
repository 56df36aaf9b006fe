import type { ReactNode } from "react"
import { type Control, type FieldPathByValue, type FieldValues, useWatch } from "react-hook-form"
import { View } from "react-native"

import { FormTextField } from "@/components/form/form-text-field"
import { Text } from "@/components/ui/text"
import type { TextFieldProps } from "@/components/ui/text-field"

import { parseAmount } from "./amount-parser"
import { formatAmount } from "./amounts"

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
  currency: string
}

/** Shows under the field how the typed text is read. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...props
}: Props<Values, Output>): ReactNode {
  const result = parseAmount(useWatch({ control: props.control, name: props.name }), currency)
  return (
    <View className="gap-1.5">
      {/* The keypad has the region's decimal mark, and the parser accepts either mark. */}
      <FormTextField keyboardType="decimal-pad" placeholder={`0.00 ${currency}`} {...props} />
      {"amount" in result && (
        <Text variant="secondary">
          {formatAmount(result.amount, currency)} {currency}
        </Text>
      )}
    </View>
  )
}
