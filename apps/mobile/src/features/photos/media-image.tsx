import { Image, type ImageProps, type ImageSource } from "expo-image"
import CloudOff from "lucide-react-native/icons/cloud-off"
import ImageOff from "lucide-react-native/icons/image-off"
import { type ReactNode, useMemo, useState } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"

import type { VariantWidth } from "@/api/types"
import { Icon } from "@/components/ui/icon"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { mergeClasses } from "@/lib/class-names"
import { useServices } from "@/services/services-context"

interface Props extends Pick<
  ImageProps,
  "allowDownscaling" | "contentFit" | "onLoad" | "onDisplay"
> {
  mediaId: string
  /** The variant to download. Without it, the full-size image is shown. */
  width?: VariantWidth
  /** Prevents the fallback to a cached variant. */
  isFullSizeRequired?: boolean
  label?: string
  className?: string
  /** Called when no source of the image can be loaded. */
  onUnavailable?: () => void
}

/** Returns the sources to try, in order. */
function useImageSources(
  mediaId: string,
  width: VariantWidth | undefined,
  isFullSizeRequired: boolean,
): ImageSource[] {
  const { fileStore } = useServices()
  const { api, files } = useWorkspace()
  const localPath = useStore(files.store, (state) => state.filesByMediaId.get(mediaId)?.path)
  return useMemo(() => {
    if (localPath) return [{ uri: fileStore.getUri(localPath) }]
    if (isFullSizeRequired) return [api.getImageSource(mediaId, undefined)]
    // Without a connection, the image cache may still hold another size.
    const widths = new Set<VariantWidth | undefined>([width, undefined, 1280, 800, 400])
    return [...widths].map((variantWidth) => api.getImageSource(mediaId, variantWidth))
  }, [api, fileStore, isFullSizeRequired, localPath, mediaId, width])
}

/** Shows media from its local file until it has synced, and from the server afterwards. */
export function MediaImage({
  mediaId,
  width,
  isFullSizeRequired = false,
  label,
  className,
  onUnavailable,
  ...props
}: Props): ReactNode {
  const sources = useImageSources(mediaId, width, isFullSizeRequired)
  const isOffline = useStore(
    useWorkspace().engine.statusStore,
    ({ connection }) => connection === "offline",
  )
  // Failures stop counting when a recycled row shows other media, or the connection changes.
  const [failures, setFailures] = useState({ sources, isOffline, count: 0 })
  const isCurrent = failures.sources === sources && failures.isOffline === isOffline
  const failureCount = isCurrent ? failures.count : 0
  const source = sources[failureCount]

  function handleError(): void {
    setFailures({ sources, isOffline, count: failureCount + 1 })
    if (failureCount + 1 === sources.length) onUnavailable?.()
  }

  return (
    <View
      className={mergeClasses("items-center justify-center overflow-hidden bg-muted", className)}
    >
      {source ? (
        <Image
          source={source}
          recyclingKey={mediaId}
          cachePolicy="memory-disk"
          accessible={label !== undefined}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
          onError={handleError}
          {...props}
        />
      ) : (
        <Icon glyph={isOffline ? CloudOff : ImageOff} color="muted-foreground" />
      )}
    </View>
  )
}
