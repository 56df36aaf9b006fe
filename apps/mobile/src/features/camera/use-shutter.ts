import { type RefObject, useEffect, useEffectEvent, useState } from "react"
import { AccessibilityInfo } from "react-native"

import { useLeaveGuard } from "@/components/form/leave-guard"
import {
  appendDraftPhoto,
  type PhotoDestination,
  requireCapacity,
} from "@/features/photos/draft-photos"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { createSerialQueue } from "@/lib/async-tasks"
import { describeError, UserFacingError } from "@/lib/errors"
import type { CameraHandle } from "@/services/camera"

/** Bounds the wait for one capture when closing, because an interrupted one may never settle. */
const CLOSE_TIMEOUT_MS = 15_000
const CAPTURE_ERROR_MESSAGE = "The camera didn't take that photo. Try again."

export interface Shutter {
  isCapturing: boolean
  errorMessage: string | null
  takePhoto: (destination: PhotoDestination) => void
  clearError: () => void
}

/** Queues one capture per press, and delays closing the screen until each is in its draft. */
export function useShutter(cameraRef: RefObject<CameraHandle | null>): Shutter {
  const workspace = useWorkspace()
  const [enqueue] = useState(createSerialQueue)
  const [pendingCount, setPendingCount] = useState(0)
  const [errorMessage, setErrorMessage] = useState<string | null>(null)
  const { isAsking: isClosing, confirmLeaving } = useLeaveGuard(pendingCount > 0)

  const closeScreen = useEffectEvent(confirmLeaving)
  useEffect(() => {
    if (!isClosing) return
    const timer = setTimeout(() => closeScreen(), pendingCount > 0 ? CLOSE_TIMEOUT_MS : 0)
    return () => clearTimeout(timer)
  }, [isClosing, pendingCount])

  async function capturePhoto(destination: PhotoDestination): Promise<void> {
    requireCapacity(workspace, destination)
    const uri = await cameraRef.current?.takePhoto().catch((cause: unknown) => {
      throw new UserFacingError(CAPTURE_ERROR_MESSAGE, { cause })
    })
    if (!uri) throw new UserFacingError(CAPTURE_ERROR_MESSAGE)
    await appendDraftPhoto(workspace, destination, uri, { isUncompressed: true })
    AccessibilityInfo.announceForAccessibility("Photo taken")
  }

  return {
    isCapturing: pendingCount > 0,
    errorMessage,
    takePhoto(destination) {
      setPendingCount((count) => count + 1)
      void enqueue(() => capturePhoto(destination))
        .catch((error: unknown) => setErrorMessage(describeError(error)))
        .finally(() => setPendingCount((count) => count - 1))
    },
    clearError: () => setErrorMessage(null),
  }
}
