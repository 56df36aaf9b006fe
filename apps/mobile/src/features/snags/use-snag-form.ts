import { useEffect, useState } from "react"
import { type UseFormReturn, useWatch } from "react-hook-form"

import { type LeaveGuard, useLeaveGuard } from "@/components/form/leave-guard"
import { type PhotoFieldState, usePhotoField } from "@/features/photos/use-photo-field"
import { useDraftForm } from "@/features/workspace/use-draft-form"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import {
  buildDraftName,
  buildSnagDetails,
  hasSnagContent,
  snagFormSchema,
  type SnagFormValues,
} from "./snag-form"
import { MAX_SNAG_PHOTO_COUNT, type Snag, type SnagPin } from "./snag-rules"
import { createSnag, updateSnag } from "./snag-writes"

export interface SnagFormOptions {
  projectId: string
  /** The snag to edit. Without it, the form creates one. */
  snag?: Snag
  initialValues: SnagFormValues
  /** A new snag's pin. A restored draft keeps its own. */
  pin?: SnagPin
}

interface SnagForm {
  form: UseFormReturn<SnagFormValues>
  photos: PhotoFieldState
  guard: LeaveGuard
  /** Whether the form opened with an unfinished draft. */
  isRestored: boolean
  /** Takes the function to call with the saved values, which must close or replace the form. */
  save: Action<(values: SnagFormValues) => void>
  errorMessage: string | null
  discardDraft: () => Promise<void>
}

export function useSnagForm({ projectId, snag, initialValues, pin }: SnagFormOptions): SnagForm {
  const { haptics } = useServices()
  const workspace = useWorkspace()
  const draftName = snag ? buildDraftName("edit", snag.id) : buildDraftName("new", projectId)
  const { form, originalValues, hasContent } = useDraftForm({
    draftName,
    schema: snagFormSchema,
    initialValues,
    shouldKeepDraft: snag ? undefined : hasSnagContent,
  })
  const [isRestored] = useState(hasContent)
  const removePhotoIds = useWatch({ control: form.control, name: "removePhotoIds" })
  const photos = usePhotoField({
    draftName,
    ownerType: "snagBefore",
    maxPhotoCount: MAX_SNAG_PHOTO_COUNT,
    recordPhotoIds: snag?.photoIds,
    removePhotoIds,
    onRemoveSavedPhoto: (photoId) => form.setValue("removePhotoIds", [...removePhotoIds, photoId]),
  })
  const guard = useLeaveGuard(hasContent || photos.isAdding)
  const hasPhoto = photos.photoIds.length > 0
  const [wasSubmittedWithoutPhoto, setWasSubmittedWithoutPhoto] = useState(false)
  const isPhotoMissing = wasSubmittedWithoutPhoto && !hasPhoto

  useEffect(() => {
    if (pin && !isRestored) form.setValue("pin", pin)
  }, [form, pin, isRestored])

  function writeSnag(values: SnagFormValues): Promise<void> {
    const draft = workspace.drafts.getDraft(draftName)
    const details = buildSnagDetails(values)
    if (!snag) return createSnag(workspace, { ...details, projectId, pin: values.pin }, draft)
    const original = { ...snag, ...buildSnagDetails(originalValues) }
    return updateSnag(workspace, original, { ...details, removePhotoIds }, draft)
  }

  const save = useAction((onSaved: (values: SnagFormValues) => void) => {
    setWasSubmittedWithoutPhoto(!hasPhoto)
    return form.handleSubmit(async (values) => {
      if (!hasPhoto) return
      await writeSnag(values)
      haptics.confirmSave()
      guard.allowLeaving()
      onSaved(values)
    })()
  })

  return {
    form,
    photos,
    guard,
    isRestored,
    save,
    errorMessage: isPhotoMissing ? "Add a photo of the snag first." : save.errorMessage,
    discardDraft: () => workspace.drafts.removeDraft(draftName),
  }
}
