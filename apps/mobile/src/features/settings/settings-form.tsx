import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form"
import type { z } from "zod"

import { FormBody } from "@/components/form/form-body"
import { LeaveDialog, type LeaveGuard, useLeaveGuard } from "@/components/form/leave-guard"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Button } from "@/components/ui/button"
import { type Action, useAction } from "@/lib/use-action"

interface FormActions {
  guard: LeaveGuard
  save: Action
}

/** A modal form that closes once `onSave` has resolved. */
export function useSettingsForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
  onSave: (values: Output) => Promise<void>,
): FormActions & { form: UseFormReturn<Input, unknown, Output> } {
  const navigation = useNavigation()
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  })
  const guard = useLeaveGuard(form.formState.isDirty)

  async function saveAndLeave(values: Output): Promise<void> {
    await onSave(values)
    guard.allowLeaving()
    if (navigation.isFocused()) navigation.goBack()
  }

  return { form, guard, save: useAction(() => form.handleSubmit(saveAndLeave)()) }
}

interface Props extends FormActions {
  title: string
  saveLabel?: string
  children: ReactNode
}

export function SettingsFormLayout({
  title,
  saveLabel = "Save changes",
  guard,
  save,
  children,
}: Props): ReactNode {
  return (
    <Screen>
      <ScreenHeader leading="close" title={title} />
      <FormBody
        errorMessage={save.errorMessage}
        footer={<Button label={saveLabel} isBusy={save.isPending} onPress={() => save.run()} />}
      >
        {children}
      </FormBody>
      <LeaveDialog guard={guard} />
    </Screen>
  )
}
