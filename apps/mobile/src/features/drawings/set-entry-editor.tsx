import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { OptionSheet } from "@/components/ui/option-sheet"
import { TextField, type TextFieldProps } from "@/components/ui/text-field"
import { useIsLargeText } from "@/lib/use-is-large-text"

import { formatDrawingName } from "./drawing-naming"
import { findDrawingByName, type RevisionFormValues } from "./drawing-rules"
import { formatRevisionLabel } from "./revision-labels"
import { assignDrawing } from "./set-matching"
import type { PlannedRevision } from "./set-plan"
import type { SetReview } from "./use-set-review"

const CODE_INPUT_PROPS = { autoCapitalize: "characters", autoCorrect: false } as const

interface Props {
  item: PlannedRevision
  review: SetReview
}

export function SetEntryEditor({ item: { entry, values, errors }, review }: Props): ReactNode {
  const { drawings, replaceEntry } = review
  const isStacked = useIsLargeText()
  const [isChoosing, setIsChoosing] = useState(false)

  function bindField(name: keyof RevisionFormValues): Omit<TextFieldProps, "label"> {
    return {
      value: values[name],
      error: errors[name]?.[0],
      returnKeyType: "done",
      onChangeText: (text) => replaceEntry({ ...entry, [name]: text }),
    }
  }

  function chooseDrawing(drawingId: string): void {
    const summary = drawings.find(({ id }) => id === drawingId)
    if (summary) replaceEntry(assignDrawing(entry, summary.drawing))
  }

  return (
    <View className="gap-3 pb-4 pt-1">
      <View className={isStacked ? "gap-3" : "flex-row gap-3"}>
        <View className={isStacked ? undefined : "flex-1"}>
          <TextField label="Sheet number" {...CODE_INPUT_PROPS} {...bindField("sheetNumber")} />
        </View>
        <View className={isStacked ? undefined : "flex-1"}>
          <TextField label="Revision" {...CODE_INPUT_PROPS} {...bindField("label")} />
        </View>
      </View>
      <TextField label="Title" autoCapitalize="words" {...bindField("title")} />
      <View className="flex-row flex-wrap gap-2">
        {drawings.length > 0 && (
          <Button
            label="Match to a drawing"
            variant="secondary"
            size="compact"
            onPress={() => setIsChoosing(true)}
          />
        )}
        <Button
          label="Leave out"
          variant="secondary"
          size="compact"
          onPress={() => review.removeEntries([entry.id])}
        />
      </View>
      {isChoosing && (
        <OptionSheet
          title="This file is a revision of"
          options={drawings.map(({ id, drawing, current }) => ({
            value: id,
            title: formatDrawingName(drawing),
            subtitle: current && formatRevisionLabel(current.label),
          }))}
          value={findDrawingByName(drawings, values)?.id ?? null}
          onSelect={chooseDrawing}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  )
}
