import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { FormBody } from "@/components/form/form-body"
import { LeaveDialog } from "@/components/form/leave-guard"
import { Button } from "@/components/ui/button"
import { showToast } from "@/components/ui/toast"
import { PhotoField } from "@/features/photos/photo-field"

import { PinField } from "./pin-field"
import { SnagFields } from "./snag-fields"
import type { SnagFormValues } from "./snag-form"
import { UnfinishedSnagDialog } from "./unfinished-snag-dialog"
import { type SnagFormOptions, useSnagForm } from "./use-snag-form"
import { useSnagSuggestions } from "./use-snag-suggestions"

const NEW_SNAG_LEAVE_DIALOG = {
  title: "Leave this snag?",
  message: "It isn't saved yet. Keep it on this phone to finish later, or discard it.",
  canFinishLater: true,
}

interface Props extends SnagFormOptions {
  /** Offers "Save and add another", and is called with the saved values. */
  onAddAnother?: (values: SnagFormValues) => void
  /** Must remount the form. It is called after a restored draft has been discarded. */
  onReset?: () => void
}

export function SnagFormBody({ onAddAnother, onReset, ...options }: Props): ReactNode {
  const navigation = useNavigation()
  const { projectId, snag, pin } = options
  const { form, photos, guard, isRestored, save, errorMessage, discardDraft } = useSnagForm(options)
  const suggestions = useSnagSuggestions(projectId, snag?.id)
  const [isDraftDialogOpen, setIsDraftDialogOpen] = useState(isRestored && pin !== undefined)

  function closeForm(): void {
    // The new row can be below the fold, or outside the list's filters.
    if (!snag) showToast("Snag saved")
    navigation.goBack()
  }

  return (
    <>
      <FormBody
        errorMessage={errorMessage}
        footer={
          <View className="flex-row gap-2">
            {onAddAnother && (
              <Button
                label="Save and add another"
                variant="secondary"
                className="shrink grow px-4"
                disabled={photos.isAdding || save.isPending}
                onPress={() => save.run(onAddAnother)}
              />
            )}
            <Button
              label={snag ? "Save changes" : "Save"}
              className="grow"
              disabled={photos.isAdding}
              isBusy={save.isPending}
              onPress={() => save.run(closeForm)}
            />
          </View>
        }
      >
        <PinField form={form} />
        <PhotoField field={photos} />
        <SnagFields form={form} suggestions={suggestions} />
      </FormBody>
      {isDraftDialogOpen && (
        <UnfinishedSnagDialog
          values={form.getValues()}
          onDiscard={async () => {
            await discardDraft()
            onReset?.()
          }}
          onClose={() => setIsDraftDialogOpen(false)}
        />
      )}
      <LeaveDialog guard={guard} onDiscard={discardDraft} {...(!snag && NEW_SNAG_LEAVE_DIALOG)} />
    </>
  )
}
