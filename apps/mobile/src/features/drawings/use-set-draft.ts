import { useNavigation } from "@react-navigation/native"
import { useMemo } from "react"

import { useDraft } from "@/features/workspace/use-draft-form"
import { useRecords } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import {
  addDocuments,
  getSetDraftName,
  readSetValues,
  type SetTarget,
  type SetValues,
} from "./set-draft"

/** The project's set under review, without the entries that an interrupted issue has saved. */
export function useSetValues(projectId: string): SetValues {
  const { entries, ...values } = readSetValues(useDraft(getSetDraftName(projectId)))
  const revisions = useRecords("drawingRevision")
  const unsavedEntries = useMemo(() => {
    const savedIds = new Set(revisions.map(({ id }) => id))
    return entries.filter(({ id }) => !savedIds.has(id))
  }, [entries, revisions])
  return { ...values, entries: unsavedEntries }
}

/** Opens the file picker, and then the review of the picked files. */
export function usePickDrawings(target: SetTarget): Action {
  const navigation = useNavigation()
  const services = useServices()
  const workspace = useWorkspace()
  return useAction(async () => {
    const documents = await services.documentPicker.pickDocuments({ multiple: !target.drawing })
    if (documents.length === 0) return
    await addDocuments(workspace, services, target, documents)
    navigation.navigate("DrawingSet", { projectId: target.projectId })
  })
}
