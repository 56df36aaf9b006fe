import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import { useRef } from "react"
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form"
import type { z } from "zod"

import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import { type LeaveGuard, useLeaveGuard } from "./leave-guard"

export interface ModalForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>
  guard: LeaveGuard
  save: Action
  closeForm: () => void
}

/** A modal form that closes once `saveValues` has succeeded. */
export function useModalForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  saveValues: (values: Output) => Promise<void>,
): ModalForm<Input, Output> {
  const navigation = useNavigation()
  const { haptics } = useServices()
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues })
  const guard = useLeaveGuard(form.formState.isDirty)
  // The button is pressable while the modal closes, and a second save would duplicate the record.
  const isClosing = useRef(false)

  function closeForm(): void {
    isClosing.current = true
    guard.allowLeaving()
    // The user can close the modal during a slow save.
    if (navigation.isFocused()) navigation.goBack()
  }

  async function saveAndClose(values: Output): Promise<void> {
    if (isClosing.current) return
    await saveValues(values)
    haptics.confirmSave()
    closeForm()
  }

  return { form, guard, save: useAction(() => form.handleSubmit(saveAndClose)()), closeForm }
}
