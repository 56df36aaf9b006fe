import { z } from "zod"

import { foldText } from "@/lib/text"
import { buildLineSchema, longTextSchema } from "@/lib/validation"

export const MAX_APPROVAL_PHOTO_COUNT = 5
const MIN_OPTION_COUNT = 2

const optionLabelSchema = buildLineSchema(120).min(1, "Name this option.")

const fieldsSchema = z.object({
  type: z.enum(["material", "drawing"]),
  title: buildLineSchema(120).min(1, "Enter a title."),
  description: longTextSchema,
  revisionId: z.string().nullable(),
  hasOptions: z.boolean(),
  /** By photo id. It can still hold the label of a removed photo. */
  optionLabels: z.record(z.string(), z.string()),
})

export type ApprovalFormValues = z.infer<typeof fieldsSchema>

/** The output's `optionLabels` has a label for each of `photoIds`, or is empty. */
export function buildApprovalFormSchema(
  photoIds: string[],
): z.ZodType<ApprovalFormValues, ApprovalFormValues> {
  const isChoice = (values: ApprovalFormValues): boolean =>
    values.type === "material" && values.hasOptions
  const listOptions = (values: ApprovalFormValues): [string, string][] =>
    isChoice(values) ? photoIds.map((id) => [id, values.optionLabels[id]?.trim() ?? ""]) : []

  return fieldsSchema
    .superRefine((values, context) => {
      if (isChoice(values) && photoIds.length < MIN_OPTION_COUNT) {
        const message = "Add at least two photos for the client to choose from."
        context.addIssue({ code: "custom", path: ["hasOptions"], message })
      }
      const usedLabels = new Set<string>()
      for (const [photoId, label] of listOptions(values)) {
        const message =
          optionLabelSchema.safeParse(label).error?.issues[0]?.message ??
          (usedLabels.has(foldText(label)) ? "Another option has this name." : null)
        if (message) context.addIssue({ code: "custom", path: ["optionLabels", photoId], message })
        usedLabels.add(foldText(label))
      }
    })
    .transform((values) => ({ ...values, optionLabels: Object.fromEntries(listOptions(values)) }))
}
