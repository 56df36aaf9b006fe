import { useRef, useState } from "react"
import type { View } from "react-native"

import { showToast } from "@/components/ui/toast"
import { useRecord, useStudio } from "@/features/workspace/use-records"
import { UserFacingError } from "@/lib/errors"
import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import type { ContractorCardProps } from "./contractor-card"
import { buildContractorMessage, formatMessageText } from "./contractor-message"
import type { Snag } from "./snag-rules"

const PHOTO_TIMEOUT_MS = 10_000

export interface ContractorShare {
  /** Takes the id of the photo to send, or null to send only text. */
  send: Action<string | null>
  /** Set while `ContractorCard` must be rendered for its capture. */
  cardProps: ContractorCardProps | null
}

export function useContractorShare(snag: Snag): ContractorShare {
  const { clock, sharing, viewCapture } = useServices()
  const project = useRecord("project", snag.projectId)
  const message = buildContractorMessage(snag, project, useStudio()?.name)
  const viewRef = useRef<View>(null)
  const [cardProps, setCardProps] = useState<ContractorCardProps | null>(null)

  /** Resolves to whether the card displays its photo. */
  function renderCard(photoId: string): Promise<boolean> {
    return new Promise((resolve) => {
      const cancelTimeout = clock.startTimer(PHOTO_TIMEOUT_MS, () => resolve(false))
      function onPhotoSettled(isDisplayed: boolean): void {
        cancelTimeout()
        resolve(isDisplayed)
      }
      setCardProps({ message, photoId, viewRef, onPhotoSettled })
    })
  }

  async function sendImage(photoId: string): Promise<void> {
    const isPhotoDisplayed = await renderCard(photoId)
    // The user left the screen while the photo was loading.
    if (!viewRef.current) return
    if (isPhotoDisplayed) {
      await sharing.shareFile(await viewCapture.captureView(viewRef), "image/jpeg")
    } else {
      showToast("The photo isn't on this phone yet, so this goes as text.")
      await sharing.shareText(formatMessageText(message))
    }
  }

  const send = useAction(async (photoId: string | null) => {
    try {
      if (photoId) await sendImage(photoId)
      else await sharing.shareText(formatMessageText(message))
    } catch (cause) {
      throw new UserFacingError("The share sheet didn't open. Try again.", { cause })
    } finally {
      setCardProps(null)
    }
  })

  return { send, cardProps }
}
