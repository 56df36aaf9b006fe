import type { ReactNode } from "react"

import { FormScreen } from "@/components/form/form-screen"
import { FormTextField } from "@/components/form/form-text-field"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { useRecord } from "@/features/workspace/use-records"
import type { ScreenProps } from "@/lib/routes"

import type { Drawing } from "./drawing-rules"
import { useRenameForm } from "./use-rename-form"

export function RenameDrawingScreen({ route }: ScreenProps<"RenameDrawing">): ReactNode {
  const drawing = useRecord("drawing", route.params.drawingId)
  return drawing ? <RenameForm drawing={drawing} /> : <DeletedRecordScreen noun="drawing" />
}

function RenameForm({ drawing }: { drawing: Drawing }): ReactNode {
  const { form, guard, save } = useRenameForm(drawing)
  return (
    <FormScreen title="Rename drawing" guard={guard} save={save}>
      <FormTextField
        control={form.control}
        name="sheetNumber"
        label="Sheet number"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("title")}
      />
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => save.run()}
      />
    </FormScreen>
  )
}
