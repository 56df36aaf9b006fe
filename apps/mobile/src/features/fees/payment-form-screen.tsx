import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"
import { useController } from "react-hook-form"
import { View } from "react-native"

import { DateRow } from "@/components/form/date-row"
import { FormScreen } from "@/components/form/form-screen"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListRow } from "@/components/ui/list-row"
import type { ScreenProps } from "@/lib/routes"

import { AmountField } from "./amount-field"
import { decodeAmount, formatAmount } from "./amounts"
import { usePaymentForm } from "./use-payment-form"

export function PaymentFormScreen({ route }: ScreenProps<"PaymentForm">): ReactNode {
  const { form, guard, save, milestone, original, currency, fillAmount, deleteAndClose } =
    usePaymentForm(route.params)
  const date = useController({ control: form.control, name: "date" })
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)
  return (
    <FormScreen
      title={original ? "Edit payment" : "Add payment"}
      subtitle={milestone?.record.name}
      saveLabel="Save payment"
      guard={guard}
      save={save}
    >
      <AmountField
        control={form.control}
        name="amount"
        label="Amount"
        currency={currency}
        autoFocus={!original}
      />
      {!original && milestone && milestone.balance > 0 && (
        <Button
          label={`All outstanding · ${formatAmount(milestone.balance, currency)}`}
          variant="secondary"
          size="compact"
          className="self-start"
          onPress={() => fillAmount(milestone.balance)}
        />
      )}
      <View>
        <DateRow
          label="Date"
          date={date.field.value}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
        {original && (
          <ListRow
            title="Delete payment"
            glyph={Trash}
            isDestructive
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
      </View>
      {original && isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete the payment of ${formatAmount(decodeAmount(original.amount), currency)}?`}
          message="It is taken off the milestone's amount received. This can't be undone."
          confirmLabel="Delete"
          onConfirm={() => deleteAndClose(original)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormScreen>
  )
}
