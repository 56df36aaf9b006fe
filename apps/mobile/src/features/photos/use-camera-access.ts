import { useEffect, useState } from "react"
import { AppState } from "react-native"

import { useServices } from "@/services/services-context"

interface CameraAccess {
  isDenied: boolean
  requestAccess: () => Promise<boolean>
}

export function useCameraAccess(): CameraAccess {
  const { photoPicker } = useServices()
  const [isDenied, setIsDenied] = useState(false)

  useEffect(() => {
    const readAccess = (): void => void photoPicker.isCameraDenied().then(setIsDenied)
    readAccess()
    // The user can grant access in Settings and come back.
    const subscription = AppState.addEventListener("change", readAccess)
    return () => subscription.remove()
  }, [photoPicker])

  return {
    isDenied,
    async requestAccess() {
      const isGranted = await photoPicker.requestCameraAccess()
      setIsDenied(!isGranted)
      return isGranted
    },
  }
}
