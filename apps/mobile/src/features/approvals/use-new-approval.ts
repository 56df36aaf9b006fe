import type { UseFormReturn } from "react-hook-form"

import { type LeaveGuard, useLeaveGuard } from "@/components/form/leave-guard"
import { type PhotoFieldState, usePhotoField } from "@/features/photos/use-photo-field"
import { useDraftForm } from "@/features/workspace/use-draft-form"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { UserFacingError } from "@/lib/errors"
import type { ScreenProps } from "@/lib/routes"
import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import {
  type ApprovalFormValues,
  buildApprovalFormSchema,
  MAX_APPROVAL_PHOTO_COUNT,
} from "./approval-form-schema"
import { createApproval } from "./approval-writes"

const EMPTY_VALUES: ApprovalFormValues = {
  type: "material",
  title: "",
  description: "",
  revisionId: null,
  hasOptions: false,
  optionLabels: {},
}

interface NewApproval {
  form: UseFormReturn<ApprovalFormValues>
  photos: PhotoFieldState
  guard: LeaveGuard
  save: Action
  discardDraft: () => Promise<void>
}

export function useNewApproval({ route, navigation }: ScreenProps<"NewApproval">): NewApproval {
  const { projectId, initialValues } = route.params
  const { haptics } = useServices()
  const workspace = useWorkspace()
  const { drafts, view } = workspace
  const draftName = `new-approval-${initialValues?.revisionId ?? projectId}`
  const photos = usePhotoField({
    draftName,
    ownerType: "approval",
    maxPhotoCount: MAX_APPROVAL_PHOTO_COUNT,
  })
  const { form, hasContent } = useDraftForm({
    draftName,
    schema: buildApprovalFormSchema(photos.photoIds),
    initialValues: { ...EMPTY_VALUES, ...initialValues },
  })
  const guard = useLeaveGuard(hasContent || photos.isAdding)

  async function saveAndLeave(values: ApprovalFormValues): Promise<void> {
    const revision = view.findRecord("drawingRevision", values.revisionId ?? "")
    if (values.revisionId && (!revision || revision.supersededAt)) {
      throw new UserFacingError("That revision was replaced or deleted. Choose the drawing again.")
    }
    const draft = drafts.getDraft(draftName)
    await createApproval(workspace, projectId, values, draft)
    haptics.confirmSave()
    guard.allowLeaving()
    navigation.replace("Approval", { approvalId: draft.id })
  }

  return {
    form,
    photos,
    guard,
    save: useAction(() => form.handleSubmit(saveAndLeave)()),
    discardDraft: () => drafts.removeDraft(draftName),
  }
}
