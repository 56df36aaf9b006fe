import { useMemo } from "react"

import { useProjectRecords, useStudio } from "@/features/workspace/use-records"

import { type FeeSummary, summarizeFees } from "./fee-totals"

export interface ProjectFees extends FeeSummary {
  currency: string
}

export function useProjectFees(projectId: string): ProjectFees {
  const milestones = useProjectRecords("milestone", projectId)
  const payments = useProjectRecords("payment", projectId)
  // During a first download, milestones can arrive before their studio.
  const currency = useStudio()?.currency ?? milestones[0]?.currency ?? ""
  return useMemo(
    () => ({ ...summarizeFees(milestones, payments), currency }),
    [milestones, payments, currency],
  )
}
