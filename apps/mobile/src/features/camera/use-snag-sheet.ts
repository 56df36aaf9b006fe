import { useState } from "react"
import type { UseFormReturn } from "react-hook-form"
import { AccessibilityInfo } from "react-native"

import { type PhotoFieldState, usePhotoField } from "@/features/photos/use-photo-field"
import {
  buildSnagDetails,
  hasSnagContent,
  snagFormSchema,
  type SnagFormValues,
} from "@/features/snags/snag-form"
import { createSnag } from "@/features/snags/snag-writes"
import { useDraftForm } from "@/features/workspace/use-draft-form"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import { buildNextSnagValues, buildSnagDestination } from "./camera-snag"

interface SnagSheetState {
  form: UseFormReturn<SnagFormValues>
  photos: PhotoFieldState
  /** Takes the id of the project to file the snag under. */
  save: Action<string>
  discardDraft: () => Promise<void>
}

export function useSnagSheet(draftProjectId: string, onSaved: () => void): SnagSheetState {
  const { haptics } = useServices()
  const workspace = useWorkspace()
  const { drafts, membership, view } = workspace
  const destination = buildSnagDestination(draftProjectId)
  const { draftName } = destination
  const [initialValues] = useState(() => {
    const snags = view.listRecords("snag").filter(({ projectId }) => projectId === draftProjectId)
    return buildNextSnagValues(snags, membership.memberId)
  })
  const { form } = useDraftForm({
    draftName,
    schema: snagFormSchema,
    initialValues,
    shouldKeepDraft: hasSnagContent,
  })
  const photos = usePhotoField(destination)

  const save = useAction((projectId: string) =>
    form.handleSubmit(async (values) => {
      const fields = { ...buildSnagDetails(values), projectId }
      await createSnag(workspace, fields, drafts.getDraft(draftName))
      haptics.confirmSave()
      AccessibilityInfo.announceForAccessibility("Snag saved")
      onSaved()
    })(),
  )

  return { form, photos, save, discardDraft: () => drafts.removeDraft(draftName) }
}
