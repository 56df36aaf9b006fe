import { StatusBar } from "expo-status-bar"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { type ReactNode, useRef, useState } from "react"
import { Platform, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { fitContainer, Gallery, type GalleryRefType } from "react-native-zoom-toolkit"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { IconButton } from "@/components/ui/icon-button"
import type { ScreenProps } from "@/lib/routes"
import { Theme } from "@/theme/theme"

import { MediaImage } from "./media-image"

interface Size {
  width: number
  height: number
}

export function PhotoViewerScreen({ route }: ScreenProps<"PhotoViewer">): ReactNode {
  const { photoIds, title } = route.params
  const insets = useSafeAreaInsets()
  const gallery = useRef<GalleryRefType>(null)
  const [index, setIndex] = useState(route.params.index)
  const [viewport, setViewport] = useState<Size | null>(null)

  function showPhoto(nextIndex: number): void {
    setIndex(nextIndex)
    gallery.current?.setIndex(nextIndex)
  }

  return (
    <Theme name="dark">
      <Screen>
        <StatusBar style="light" />
        <ScreenHeader
          leading="close"
          title={`${index + 1} of ${photoIds.length}`}
          subtitle={title}
        />
        <View
          testID="photo-viewport"
          className="flex-1 overflow-hidden"
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        >
          {viewport && (
            <Gallery
              ref={gallery}
              data={photoIds}
              initialIndex={route.params.index}
              keyExtractor={(photoId) => photoId}
              renderItem={(photoId) => <FittedPhoto photoId={photoId} viewport={viewport} />}
              windowSize={3}
              gap={16}
              tapOnEdgeToItem={false}
              onIndexChange={setIndex}
            />
          )}
        </View>
        <View
          className="min-h-12 flex-row justify-between px-1"
          style={{ marginBottom: insets.bottom + 8 }}
        >
          {photoIds.length > 1 && (
            <>
              <IconButton
                glyph={ChevronLeft}
                label="Previous photo"
                disabled={index === 0}
                onPress={() => showPhoto(index - 1)}
              />
              <IconButton
                glyph={ChevronRight}
                label="Next photo"
                disabled={index === photoIds.length - 1}
                onPress={() => showPhoto(index + 1)}
              />
            </>
          )}
        </View>
      </Screen>
    </Theme>
  )
}

/** Takes the photo's own shape, so that panning stops at its edges. */
function FittedPhoto({ photoId, viewport }: { photoId: string; viewport: Size }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null)
  const viewportRatio = viewport.width / viewport.height
  const size = fitContainer(aspectRatio ?? viewportRatio, viewport)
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
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onUnavailable={() => setAspectRatio(viewportRatio)}
      />
    </View>
  )
}
