import { useState } from "react"

import { getErrorMessage } from "@/api/error-messages"
import { type ModalForm, useModalForm } from "@/components/form/use-modal-form"
import { useWorkspace } from "@/features/workspace/workspace-context"

import {
  type Drawing,
  drawingNameSchema,
  type DrawingNameValues,
  findDrawingByName,
  isListed,
} from "./drawing-rules"
import { renameDrawing } from "./drawing-writes"
import { useDrawings } from "./use-drawings"

export function useRenameForm(drawing: Drawing): ModalForm<DrawingNameValues, DrawingNameValues> {
  const workspace = useWorkspace()
  const drawings = useDrawings(drawing.projectId)
  // The edit is compared with the drawing as it was when the form opened.
  const [original] = useState(drawing)
  const schema = drawingNameSchema.superRefine((values, context) => {
    const duplicate = findDrawingByName(drawings, values, original.id)
    if (!duplicate) return
    const message = isListed(duplicate)
      ? getErrorMessage("drawing_exists")
      : "An unfinished upload has this name. Upload the sheet under that name instead."
    context.addIssue({ code: "custom", path: ["title"], message })
  })
  const defaultValues = { sheetNumber: original.sheetNumber ?? "", title: original.title }
  return useModalForm(schema, defaultValues, (values) => renameDrawing(workspace, original, values))
}
