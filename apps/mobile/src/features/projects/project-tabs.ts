import type { ComponentType } from "react"

import { ApprovalsTab } from "@/features/approvals/approvals-tab"
import { DrawingsTab } from "@/features/drawings/drawings-tab"
import { FeesTab } from "@/features/fees/fees-tab"
import { SnagsTab } from "@/features/snags/snags-tab"
import { VisitsTab } from "@/features/visits/visits-tab"

export type ProjectTabName = "visits" | "drawings" | "approvals" | "snags" | "fees"

interface ProjectTab {
  value: ProjectTabName
  label: string
  Content: ComponentType<{ projectId: string }>
}

export const PROJECT_TABS: ProjectTab[] = [
  { value: "visits", label: "Visits", Content: VisitsTab },
  { value: "drawings", label: "Drawings", Content: DrawingsTab },
  { value: "approvals", label: "Approvals", Content: ApprovalsTab },
  { value: "snags", label: "Snags", Content: SnagsTab },
  { value: "fees", label: "Fees", Content: FeesTab },
]
