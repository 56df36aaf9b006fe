import { useState } from "react"

import { type ModalForm, useModalForm } from "@/components/form/use-modal-form"
import { useRecord } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { getToday } from "@/lib/dates"
import { UserFacingError } from "@/lib/errors"
import type { RouteParams } from "@/lib/routes"
import { useServices } from "@/services/services-context"

import { decodeAmount, formatEditableAmount } from "./amounts"
import { buildPaymentSchema, type PaymentValues } from "./fee-rules"
import type { Milestone, MilestoneSummary, Payment } from "./fee-totals"
import { createPayment, deletePayment, updatePayment } from "./fee-writes"
import { useProjectFees } from "./use-project-fees"

interface PaymentForm extends ModalForm<PaymentValues<string>, PaymentValues> {
  milestone: MilestoneSummary | undefined
  original: Payment | null
  currency: string
  fillAmount: (amount: number) => void
  deleteAndClose: (payment: Payment) => Promise<void>
}

export function usePaymentForm(params: RouteParams["PaymentForm"]): PaymentForm {
  const { idGenerator } = useServices()
  const workspace = useWorkspace()
  const fees = useProjectFees(params.projectId)
  const milestone = fees.milestones.find(({ id }) => id === params.milestoneId)
  // Edits are compared with the payment as it was when the form opened.
  const [original] = useState(useRecord("payment", params.paymentId))
  const defaultValues = {
    amount: original ? formatEditableAmount(decodeAmount(original.amount)) : "",
    date: original?.date ?? getToday(),
  }

  function getMilestoneRecord(): Milestone {
    if (!milestone) throw new UserFacingError("Someone in your studio deleted this milestone.")
    return milestone.record
  }

  const modalForm = useModalForm(buildPaymentSchema(fees, original), defaultValues, (values) =>
    original
      ? updatePayment(workspace, getMilestoneRecord(), original, values)
      : createPayment(workspace, getMilestoneRecord(), idGenerator.generateRecordId(), values),
  )

  return {
    ...modalForm,
    milestone,
    original,
    currency: fees.currency,
    fillAmount(amount) {
      const options = { shouldDirty: true, shouldValidate: true }
      modalForm.form.setValue("amount", formatEditableAmount(amount), options)
    },
    async deleteAndClose(payment) {
      await deletePayment(workspace, getMilestoneRecord(), payment)
      modalForm.closeForm()
    },
  }
}
