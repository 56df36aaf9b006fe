import { CameraView } from "expo-camera"
import { type ComponentType, type ReactNode, type Ref, useImperativeHandle, useRef } from "react"
import { Platform, StyleSheet } from "react-native"

export type FlashMode = "off" | "auto" | "on"

export interface CameraHandle {
  /** Returns the URI of a JPEG cache file. Call it after `onReady`, and never concurrently. */
  takePhoto(): Promise<string>
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>
  flashMode: FlashMode
  /** From 0 (none) to 1 (maximum). */
  zoom: number
  onReady: () => void
  onError: () => void
}

export interface Camera {
  /** Fills its parent, and holds the back camera while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>
}

// iOS raises a maximum factor of over 100 to the power of `zoom`. Android's scale is linear.
const MAX_NATIVE_ZOOM = Platform.OS === "ios" ? 0.5 : 1
const CAPTURE_QUALITY = 0.92

function CameraPreview({ ref, flashMode, zoom, onReady, onError }: CameraPreviewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null)
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error("takePhoto was called after CameraView unmounted")
      const { uri } = await cameraRef.current.takePictureAsync({ quality: CAPTURE_QUALITY })
      return uri
    },
  }))
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      flash={flashMode}
      zoom={zoom * MAX_NATIVE_ZOOM}
      // The app is locked to portrait, so iOS would otherwise store a landscape photo sideways.
      responsiveOrientationWhenOrientationLocked
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  )
}

export const deviceCamera: Camera = { Preview: CameraPreview }
