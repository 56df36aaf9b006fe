import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Text } from "@/components/ui/text"

import { SendButton } from "./send-button"
import { isOpen, type Snag } from "./snag-rules"
import type { ContractorShare } from "./use-contractor-share"
import type { SnagStatusControls } from "./use-snag-status"

interface Props {
  snag: Snag
  controls: SnagStatusControls
  send: ContractorShare["send"]
}

export function SnagActions({ snag, controls, send }: Props): ReactNode {
  const { afterPhotos, close, reopen } = controls
  // Reopen takes the position of Close, so it asks first: a double press would undo the close.
  const [isConfirmingReopen, setIsConfirmingReopen] = useState(false)
  const hasAfterPhoto = afterPhotos.photoIds.length > 0
  const needsAfterPhoto = isOpen(snag) && !hasAfterPhoto
  return (
    <>
      <ErrorBanner message={close.errorMessage ?? send.errorMessage} />
      {needsAfterPhoto && (
        <Text variant="secondary" maxFontSizeMultiplier={1.4} className="text-center">
          Add {snag.afterPhotoIds.length > 0 ? "a new" : "an"} after photo to close this snag.
        </Text>
      )}
      <View className="flex-row gap-2">
        <SendButton photoIds={snag.photoIds} isPrimary={needsAfterPhoto} send={send} />
        {isOpen(snag) || hasAfterPhoto ? (
          <Button
            // A teammate can close the snag while this phone holds unsaved after photos.
            label={isOpen(snag) ? "Close" : "Save photos"}
            className="grow px-4"
            disabled={!hasAfterPhoto || afterPhotos.isAdding}
            isBusy={close.isPending}
            onPress={() => close.run()}
          />
        ) : (
          <Button
            label="Reopen"
            variant="secondary"
            className="grow px-4"
            onPress={() => setIsConfirmingReopen(true)}
          />
        )}
      </View>
      {isConfirmingReopen && (
        <ConfirmDialog
          title="Reopen this snag?"
          message="Its photos are kept. Closing it again needs a new after photo."
          confirmLabel="Reopen snag"
          isDestructive={false}
          onConfirm={reopen}
          onClose={() => setIsConfirmingReopen(false)}
        />
      )}
    </>
  )
}
