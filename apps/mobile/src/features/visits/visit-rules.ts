import { z } from "zod"

import { compareStrings } from "@/lib/text"
import { elapsedDateSchema, longTextSchema } from "@/lib/validation"
import type { Draft } from "@/sync/drafts"
import type { LocalRecord } from "@/sync/record-view"

export type Visit = LocalRecord<"visit">

export const MAX_VISIT_PHOTO_COUNT = 20
export const QUICK_VISIT_DRAFT = "quick-visit"

export const visitFormSchema = z.object({
  projectId: z.string(),
  note: longTextSchema,
  date: elapsedDateSchema,
  visibleToClient: z.boolean(),
  removePhotoIds: z.array(z.string()),
})

export type VisitFormValues = z.infer<typeof visitFormSchema>

export function hasVisitContent(draft: Draft | undefined): boolean {
  return draft !== undefined && (draft.files.length > 0 || Boolean(draft.values.note))
}

/** Orders visits from the newest to the oldest. */
export function compareVisits(first: Visit, second: Visit): number {
  return (
    compareStrings(second.date, first.date) ||
    Date.parse(second.loggedAt) - Date.parse(first.loggedAt)
  )
}
