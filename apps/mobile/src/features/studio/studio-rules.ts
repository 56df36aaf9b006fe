import { z } from "zod"

import { buildLineSchema } from "@/lib/validation"

export const studioFormSchema = z.object({
  name: buildLineSchema(80).min(1, "Enter your studio's name."),
  currency: z.string().length(3),
  timeZone: z.string().min(1),
})

export type StudioFormValues = z.infer<typeof studioFormSchema>
