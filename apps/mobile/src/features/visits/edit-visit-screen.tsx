import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { useWatch } from "react-hook-form"

import { FormBody } from "@/components/form/form-body"
import { LeaveDialog, useLeaveGuard } from "@/components/form/leave-guard"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Button } from "@/components/ui/button"
import { usePhotoField } from "@/features/photos/use-photo-field"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { useDraftForm } from "@/features/workspace/use-draft-form"
import { useRecord } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import type { ScreenProps } from "@/lib/routes"
import { useServices } from "@/services/services-context"

import { useVisitSave } from "./use-visit-save"
import { VisitFields } from "./visit-fields"
import {
  MAX_VISIT_PHOTO_COUNT,
  type Visit,
  visitFormSchema,
  type VisitFormValues,
} from "./visit-rules"
import { updateVisit } from "./visit-writes"

export function EditVisitScreen({ route }: ScreenProps<"EditVisit">): ReactNode {
  // The form outlives a teammate's delete, so that what was typed can still be read in Uploads.
  const [visit] = useState(useRecord("visit", route.params.visitId))
  return visit ? <EditVisitForm visit={visit} /> : <DeletedRecordScreen noun="visit" />
}

function EditVisitForm({ visit }: { visit: Visit }): ReactNode {
  const navigation = useNavigation()
  const { haptics } = useServices()
  const workspace = useWorkspace()
  const { projectId, note, date, visibleToClient } = visit
  const draftName = `edit-visit/${visit.id}`
  const { form, originalValues, hasContent } = useDraftForm({
    draftName,
    schema: visitFormSchema,
    initialValues: { projectId, note, date, visibleToClient, removePhotoIds: [] },
  })
  const removePhotoIds = useWatch({ control: form.control, name: "removePhotoIds" })
  const photos = usePhotoField({
    draftName,
    ownerType: "visit",
    maxPhotoCount: MAX_VISIT_PHOTO_COUNT,
    recordPhotoIds: visit.photoIds,
    removePhotoIds,
    onRemoveSavedPhoto: (photoId) => form.setValue("removePhotoIds", [...removePhotoIds, photoId]),
  })
  const guard = useLeaveGuard(hasContent || photos.isAdding)

  async function saveAndLeave(values: VisitFormValues): Promise<void> {
    await updateVisit(
      workspace,
      { ...visit, ...originalValues },
      values,
      workspace.drafts.getDraft(draftName),
    )
    haptics.confirmSave()
    guard.allowLeaving()
    navigation.goBack()
  }
  const save = useVisitSave(form, photos.photoIds.length, saveAndLeave)

  return (
    <Screen>
      <ScreenHeader leading="close" title="Edit visit" />
      <FormBody
        errorMessage={save.errorMessage}
        footer={
          <Button
            label="Save changes"
            disabled={photos.isAdding}
            isBusy={save.isPending}
            onPress={() => save.run()}
          />
        }
      >
        <VisitFields control={form.control} photos={photos} />
      </FormBody>
      <LeaveDialog guard={guard} onDiscard={() => workspace.drafts.removeDraft(draftName)} />
    </Screen>
  )
}
