import { useState } from "react"
import { type UseFormReturn, useWatch } from "react-hook-form"

import { type Action, useAction } from "@/lib/use-action"

import type { VisitFormValues } from "./visit-rules"

/** Submits `form` to `saveVisit`. An empty visit is refused, with an error until it has content. */
export function useVisitSave(
  form: UseFormReturn<VisitFormValues>,
  photoCount: number,
  saveVisit: (values: VisitFormValues) => Promise<void>,
): Action {
  const { control } = form
  const hasNote = useWatch({ control, name: "note", compute: (note) => note.trim() !== "" })
  const isEmpty = photoCount === 0 && !hasNote
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false)
  const save = useAction(async () => {
    setWasSubmittedEmpty(isEmpty)
    if (!isEmpty) await form.handleSubmit(saveVisit)()
  })
  const errorMessage =
    wasSubmittedEmpty && isEmpty ? "Add a photo or a note first." : save.errorMessage
  return { ...save, errorMessage }
}
