import { z } from "zod"

import { getToday } from "@/lib/dates"

const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u

/** Text that the server accepts. `maxLength` counts code points, as the server does. */
function buildTextSchema(maxLength: number, base: z.ZodString = z.string()): z.ZodString {
  return base.superRefine((text, context) => {
    const excessCount = Array.from(text).length - maxLength
    if (excessCount > 0) {
      const limit = maxLength.toLocaleString("en")
      context.addIssue(`The limit is ${limit} characters. Shorten this by ${excessCount}.`)
    } else if (text.includes("\0")) {
      context.addIssue("This has a hidden NUL character, probably from pasting. Retype that part.")
    } else if (UNPAIRED_SURROGATE_PATTERN.test(text)) {
      context.addIssue("This has half of an emoji, probably from pasting. Retype that part.")
    }
  })
}

/** Text without its surrounding spaces. */
export function buildLineSchema(maxLength: number): z.ZodString {
  return buildTextSchema(maxLength, z.string().trim())
}

export const longTextSchema = buildTextSchema(4000)

export const elapsedDateSchema = z.iso
  .date("Choose a date.")
  .refine((date) => date <= getToday(), "The date can't be in the future.")
  .refine((date) => date >= "1900-01-01", "The date can't be before 1900.")
