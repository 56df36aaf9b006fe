import { useNavigation } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { type UseFormReturn, useWatch } from "react-hook-form"

import { type LeaveGuard, useLeaveGuard } from "@/components/form/leave-guard"
import { useUnsavedSnagProjectId } from "@/features/camera/camera-snag"
import { type PhotoFieldState, usePhotoField } from "@/features/photos/use-photo-field"
import { buildShowProjectAction } from "@/features/projects/project-navigation"
import { type ProjectSummary, useProjectSummaries } from "@/features/projects/project-summaries"
import { useDraftForm } from "@/features/workspace/use-draft-form"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { getToday } from "@/lib/dates"
import type { Action } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import type { Filing } from "./automatic-filing"
import { useVisitSave } from "./use-visit-save"
import {
  hasVisitContent,
  MAX_VISIT_PHOTO_COUNT,
  QUICK_VISIT_DRAFT,
  visitFormSchema,
  type VisitFormValues,
} from "./visit-rules"
import { createVisit } from "./visit-writes"

export interface QuickVisit {
  form: UseFormReturn<VisitFormValues>
  photos: PhotoFieldState
  /** Undefined if no project is chosen, or the chosen one has been deleted. */
  project: ProjectSummary | undefined
  /** True if the form opened with the photos or note of an unfinished visit. */
  isRestored: boolean
  /** True if the app was killed while the camera's snag sheet was open. */
  hasUnsavedSnag: boolean
  guard: LeaveGuard
  save: Action
  discardDraft: () => Promise<void>
}

export function useQuickVisit(filing: Filing): QuickVisit {
  const navigation = useNavigation()
  const { haptics } = useServices()
  const workspace = useWorkspace()
  const { drafts } = workspace
  const snagProjectId = useUnsavedSnagProjectId()
  const [isRestored] = useState(() => hasVisitContent(drafts.findDraft(QUICK_VISIT_DRAFT)))
  const { form, hasContent } = useDraftForm({
    draftName: QUICK_VISIT_DRAFT,
    schema: visitFormSchema,
    initialValues: {
      projectId: snagProjectId ?? filing.projectId,
      note: "",
      date: getToday(),
      visibleToClient: true,
      removePhotoIds: [],
    },
    shouldKeepDraft: hasVisitContent,
  })
  const photos = usePhotoField({
    draftName: QUICK_VISIT_DRAFT,
    ownerType: "visit",
    maxPhotoCount: MAX_VISIT_PHOTO_COUNT,
  })
  const projectId = useWatch({ control: form.control, name: "projectId" })
  const project = useProjectSummaries().find(({ id }) => id === projectId)
  const guard = useLeaveGuard(hasContent || photos.isAdding)
  const { getValues, setValue } = form

  // The camera's project pill writes to the draft.
  useEffect(
    () =>
      drafts.store.subscribe((state) => {
        const draftProjectId = state.drafts[QUICK_VISIT_DRAFT]?.values.projectId
        if (typeof draftProjectId === "string" && draftProjectId !== getValues("projectId"))
          setValue("projectId", draftProjectId)
      }),
    [drafts, getValues, setValue],
  )

  async function saveAndLeave(values: VisitFormValues): Promise<void> {
    await createVisit(workspace, values, drafts.getDraft(QUICK_VISIT_DRAFT))
    haptics.confirmSave()
    guard.allowLeaving()
    navigation.dispatch(buildShowProjectAction(values.projectId))
  }

  return {
    form,
    photos,
    project,
    isRestored,
    hasUnsavedSnag: snagProjectId !== undefined,
    guard,
    save: useVisitSave(form, photos.photoIds.length, saveAndLeave),
    discardDraft: () => drafts.removeDraft(QUICK_VISIT_DRAFT),
  }
}
