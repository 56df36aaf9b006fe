import { StatusBar } from "expo-status-bar"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { type ReactNode, useRef, useState } from "react"
import { type LayoutRectangle, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { IconButton } from "@/components/ui/icon-button"
import type { ScreenProps } from "@/lib/routes"
import { Theme } from "@/theme/theme"

import { FittedPhoto } from "./fitted-photo"
import { type PhotoStatus, PhotoStatusOverlay } from "./photo-status-overlay"

export function PhotoViewerScreen({ route }: ScreenProps<"PhotoViewer">): ReactNode {
  const { photoIds, title } = route.params
  const insets = useSafeAreaInsets()
  const gallery = useRef<GalleryRefType>(null)
  const [index, setIndex] = useState(route.params.index)
  const [viewport, setViewport] = useState<LayoutRectangle | null>(null)
  const [statusesById, setStatusesById] = useState<Record<string, PhotoStatus>>({})
  const [reloadCount, setReloadCount] = useState(0)

  function setStatus(photoId: string, status: PhotoStatus): void {
    setStatusesById((statuses) => ({ ...statuses, [photoId]: status }))
  }

  function reloadGallery(): void {
    setStatusesById({})
    setReloadCount(reloadCount + 1)
  }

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
              key={reloadCount}
              ref={gallery}
              data={photoIds}
              initialIndex={index}
              keyExtractor={(photoId) => photoId}
              renderItem={(photoId) => (
                <FittedPhoto photoId={photoId} viewport={viewport} onStatusChange={setStatus} />
              )}
              windowSize={3}
              gap={16}
              tapOnEdgeToItem={false}
              onIndexChange={setIndex}
            />
          )}
          <PhotoStatusOverlay
            status={statusesById[photoIds[index] ?? ""] ?? "loading"}
            onRetry={reloadGallery}
          />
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
