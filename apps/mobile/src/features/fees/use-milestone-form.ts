import { useState } from "react"

import { type ModalForm, useModalForm } from "@/components/form/use-modal-form"
import { useWorkspace } from "@/features/workspace/workspace-context"
import type { RouteParams } from "@/lib/routes"
import { useServices } from "@/services/services-context"

import { formatEditableAmount } from "./amounts"
import { buildMilestoneSchema, type MilestoneValues } from "./fee-rules"
import type { MilestoneSummary } from "./fee-totals"
import { createMilestone, updateMilestone } from "./fee-writes"
import { useProjectFees } from "./use-project-fees"

interface MilestoneForm extends ModalForm<MilestoneValues<string>, MilestoneValues> {
  original: MilestoneSummary | undefined
  currency: string
}

export function useMilestoneForm({
  projectId,
  milestoneId,
}: RouteParams["MilestoneForm"]): MilestoneForm {
  const { idGenerator } = useServices()
  const workspace = useWorkspace()
  const fees = useProjectFees(projectId)
  const { currency } = fees
  // Edits are relative to what the form showed, so a payment that arrives meanwhile still counts.
  const [original] = useState(fees.milestones.find(({ id }) => id === milestoneId))
  const defaultValues = {
    name: original?.record.name ?? "",
    billedAmount: original ? formatEditableAmount(original.billedAmount) : "",
    billedDate: original?.record.billedDate ?? null,
    receivedAmount: original?.receivedAmount ? formatEditableAmount(original.receivedAmount) : "",
    receivedDate: original?.receivedDate ?? null,
  }

  function saveMilestone(values: MilestoneValues): Promise<void> {
    if (original) return updateMilestone(workspace, original, values)
    const id = idGenerator.generateRecordId()
    return createMilestone(workspace, { id, projectId, currency }, values)
  }

  const modalForm = useModalForm(buildMilestoneSchema(fees, original), defaultValues, saveMilestone)
  return { ...modalForm, original, currency }
}
