import { type ReactNode, useState } from "react"
import { type LayoutRectangle, Platform, View } from "react-native"
import { fitContainer } from "react-native-zoom-toolkit"

import { MediaImage } from "./media-image"
import type { PhotoStatus } from "./photo-status-overlay"

interface Props {
  photoId: string
  viewport: LayoutRectangle
  onStatusChange: (photoId: string, status: PhotoStatus) => void
}

/** Takes the photo's own shape, so that panning stops at its edges. */
export function FittedPhoto({ photoId, viewport, onStatusChange }: Props): ReactNode {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null)
  const size = fitContainer(aspectRatio ?? viewport.width / viewport.height, viewport)
  return (
    <View collapsable={false} style={{ ...size, opacity: aspectRatio === null ? 0 : 1 }}>
      <MediaImage
        mediaId={photoId}
        label="Photo"
        // Android crashes on drawing a bitmap over 100 MB, such as a scanned sheet. With "fill" it
        // downscales only to that limit, whereas iOS would downscale to the unzoomed view.
        contentFit="fill"
        allowDownscaling={Platform.OS === "android"}
        className="flex-1 bg-background"
        onLoad={({ source }) => {
          setAspectRatio(source.width / source.height)
          onStatusChange(photoId, "loaded")
        }}
        onUnavailable={() => onStatusChange(photoId, "failed")}
      />
    </View>
  )
}
