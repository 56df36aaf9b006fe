import { z } from "zod"

import type { Records } from "@/api/types"
import { emailSchema } from "@/features/session/credentials"
import { foldText } from "@/lib/text"
import { buildLineSchema } from "@/lib/validation"

export const studioFormSchema = z.object({
  name: buildLineSchema(80).min(1, "Enter your studio's name."),
  currency: z.string().length(3),
  timeZone: z.string().min(1),
})

export type StudioFormValues = z.infer<typeof studioFormSchema>

const PHONE_PATTERN = /^\(?\+?([ ()./-]*\d){5,17}\)?$/

/** A number copied from Contacts has direction marks, and non-breaking spaces and hyphens. */
function normalizePhone(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\u2010-\u2015]/g, "-")
    .replace(/\s+/g, " ")
    .trim()
}

export const studioDetailsSchema = studioFormSchema.extend({
  /** `id` is the saved logo while it is kept, and `uri` a newly chosen one. */
  logo: z.object({ id: z.string().nullable(), uri: z.string().nullable() }),
  contactPhone: z
    .string()
    .overwrite(normalizePhone)
    .refine(
      (phone) => phone === "" || (phone.length <= 40 && PHONE_PATTERN.test(phone)),
      "Enter one phone number, like +44 20 7946 0123.",
    )
    .transform((phone) => phone || null),
  contactEmail: z
    .string()
    .transform((email) => email.trim() || null)
    .pipe(emailSchema.nullable()),
})

export type StudioDetails = z.output<typeof studioDetailsSchema>

export function getStudioDetails(studio: Records["studio"]): z.input<typeof studioDetailsSchema> {
  return {
    name: studio.name,
    currency: studio.currency,
    timeZone: studio.timeZone,
    logo: { id: studio.logoId, uri: null },
    contactPhone: studio.contactPhone ?? "",
    contactEmail: studio.contactEmail ?? "",
  }
}

/** Ignores case, spacing, accents and the keyboard's style of apostrophe. */
export function matchesStudioName(typedName: string, studioName: string): boolean {
  const normalizeName = (name: string): string => foldText(name).replace(/\s/g, "")
  return normalizeName(typedName) === normalizeName(studioName)
}
