import { z } from "zod"

import type { Schemas } from "@/api/types"
import { buildLineSchema } from "@/lib/validation"
import type { LocalRecord } from "@/sync/record-view"

export type Project = LocalRecord<"project">
export type ProjectStatus = Schemas["ProjectStatus"]

export const PROJECT_STATUSES: { value: ProjectStatus; label: string }[] = [
  { value: "active", label: "Active" },
  { value: "handedOver", label: "Handed over" },
  { value: "archived", label: "Archived" },
]

export const projectFormSchema = z.object({
  name: buildLineSchema(120).min(1, "Enter the project's name."),
  clientName: buildLineSchema(120).min(1, "Enter the client's name."),
  siteAddress: buildLineSchema(500),
  status: z.enum(PROJECT_STATUSES.map(({ value }) => value)),
})

export type ProjectFormValues = z.infer<typeof projectFormSchema>
