import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useForm, type UseFormReturn } from "react-hook-form"

import { getErrorMessage } from "@/api/error-messages"
import { type LeaveGuard, useLeaveGuard } from "@/components/form/leave-guard"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import {
  type Drawing,
  drawingNameSchema,
  type DrawingNameValues,
  findDrawingByName,
  isListed,
} from "./drawing-rules"
import { renameDrawing } from "./drawing-writes"
import { useDrawings } from "./use-drawings"

interface RenameForm {
  form: UseFormReturn<DrawingNameValues>
  guard: LeaveGuard
  save: Action
}

export function useRenameForm(drawing: Drawing): RenameForm {
  const navigation = useNavigation()
  const { haptics } = useServices()
  const workspace = useWorkspace()
  const drawings = useDrawings(drawing.projectId)
  // The edit is compared with the drawing as it was when the form opened.
  const [original] = useState(drawing)
  const form = useForm({
    resolver: zodResolver(drawingNameSchema),
    defaultValues: { sheetNumber: original.sheetNumber ?? "", title: original.title },
  })
  const guard = useLeaveGuard(form.formState.isDirty)

  async function saveAndLeave(values: DrawingNameValues): Promise<void> {
    const duplicate = findDrawingByName(drawings, values, original.id)
    if (duplicate) {
      const message = isListed(duplicate)
        ? getErrorMessage("drawing_exists")
        : "An unfinished upload has this name. Upload the sheet under that name instead."
      return form.setError("title", { message })
    }
    await renameDrawing(workspace, original, values)
    haptics.confirmSave()
    guard.allowLeaving()
    navigation.goBack()
  }

  return { form, guard, save: useAction(() => form.handleSubmit(saveAndLeave)()) }
}
