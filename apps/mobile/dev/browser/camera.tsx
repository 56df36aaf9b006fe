import { type ReactNode, useImperativeHandle, useRef, useState } from "react"

import type { Camera, CameraPreviewProps } from "@/services/camera"

const DEMO_PHOTOS: { uri: string }[] = [
  require("../../../server/dev/demo-media/photos/visit-finished-01.jpg"),
  require("../../../server/dev/demo-media/photos/visit-finished-03.jpg"),
  require("../../../server/dev/demo-media/photos/visit-finished-02.jpg"),
  require("../../../server/dev/demo-media/photos/snag-tile-before.jpg"),
]

function DemoPreview({ ref, onReady, onError }: CameraPreviewProps): ReactNode {
  const imageRef = useRef<HTMLImageElement>(null)
  const [captureCount, setCaptureCount] = useState(0)
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!imageRef.current) throw new Error("takePhoto was called after DemoPreview unmounted")
      setCaptureCount(captureCount + 1)
      return imageRef.current.src
    },
  }))
  return (
    <img
      ref={imageRef}
      alt=""
      src={DEMO_PHOTOS[captureCount % DEMO_PHOTOS.length]?.uri}
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover" }}
      onLoad={onReady}
      onError={onError}
    />
  )
}

/** Shows a demo photo as the viewfinder, and the next one after each capture. */
export const browserCamera: Camera = { Preview: DemoPreview }
