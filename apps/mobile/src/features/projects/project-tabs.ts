import type { ComponentType } from "react"

import { VisitsTab } from "@/features/visits/visits-tab"

export type ProjectTabName = "visits" | "drawings" | "approvals" | "snags" | "fees"

interface ProjectTab {
  value: ProjectTabName
  label: string
  Content: ComponentType<{ projectId: string }>
}

export const PROJECT_TABS: ProjectTab[] = [{ value: "visits", label: "Visits", Content: VisitsTab }]
