import { z } from "zod"

import type { Records } from "@/api/types"
import { buildLineSchema } from "@/lib/validation"
import type { Draft } from "@/sync/drafts"

import type { SnagPin } from "./snag-rules"

export const snagFormSchema = z.object({
  description: buildLineSchema(4000).min(1, "Say what needs fixing."),
  location: buildLineSchema(120),
  contractorName: buildLineSchema(120).min(1, "Enter the contractor's name."),
  contractorContact: buildLineSchema(120),
  dueDate: z.iso
    .date("Choose a date.")
    .refine((date) => date >= "1900" && date < "2200", "Choose a year from 1900 to 2199.")
    .nullable(),
  removePhotoIds: z.array(z.string()),
  /** Only a new snag's form holds a pin. The sheet viewer changes a saved one. */
  pin: z.custom<SnagPin>().nullish(),
})

export type SnagFormValues = z.infer<typeof snagFormSchema>
export type SnagDetails = Pick<
  Records["snag"],
  Exclude<keyof SnagFormValues, "removePhotoIds" | "pin">
>

export const EMPTY_SNAG_VALUES: SnagFormValues = {
  description: "",
  location: "",
  contractorName: "",
  contractorContact: "",
  dueDate: null,
  removePhotoIds: [],
}

export function buildFormValues(snag: SnagDetails): SnagFormValues {
  return {
    description: snag.description,
    location: snag.location ?? "",
    contractorName: snag.contractorName,
    contractorContact: snag.contractorContact ?? "",
    dueDate: snag.dueDate,
    removePhotoIds: [],
  }
}

export function buildSnagDetails(values: SnagFormValues): SnagDetails {
  return {
    description: values.description,
    location: values.location || null,
    contractorName: values.contractorName,
    contractorContact: values.contractorContact || null,
    dueDate: values.dueDate,
  }
}

/** Returns the form's values for the snag after `previous`: its location, contractor and date. */
export function buildLastUsedValues(previous: SnagDetails): SnagFormValues {
  return buildFormValues({ ...previous, description: "" })
}

/** `recordId` is the project's id for a new snag, and the snag's id otherwise. */
export function buildDraftName(purpose: "new" | "edit" | "close", recordId: string): string {
  return `${purpose}-snag/${recordId}`
}

/** The last used values alone are not content, so the form closes without a question. */
export function hasSnagContent(draft: Draft | undefined): boolean {
  return draft !== undefined && (draft.files.length > 0 || Boolean(draft.values.description))
}
