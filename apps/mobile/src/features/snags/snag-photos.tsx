import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import type { ReactNode } from "react"
import { ActivityIndicator, View } from "react-native"

import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { FieldError } from "@/components/ui/text-field"
import { Touchable } from "@/components/ui/touchable"
import { CameraDeniedBanner } from "@/features/photos/camera-denied-banner"
import { MediaImage } from "@/features/photos/media-image"
import { PhotoField } from "@/features/photos/photo-field"
import type { PhotoFieldState } from "@/features/photos/use-photo-field"
import { useColors } from "@/theme/theme"

import { isOpen, type Snag } from "./snag-rules"

interface Props {
  snag: Snag
  /** The after photos that the next close will save. */
  afterPhotos: PhotoFieldState
}

/** Before and after, side by side. */
export function SnagPhotos({ snag, afterPhotos }: Props): ReactNode {
  const hasUnsavedPhotos = afterPhotos.photoIds.length > 0
  const needsAfterPhoto = isOpen(snag) && !hasUnsavedPhotos
  return (
    <View className="gap-3">
      <View className="aspect-[3/2] w-full flex-row gap-1.5">
        <View className="flex-1">
          <PhotoPanel label="Before" photoIds={snag.photoIds} />
        </View>
        <View className="flex-1">
          {needsAfterPhoto ? (
            <AfterPhotoPrompt field={afterPhotos} />
          ) : (
            <PhotoPanel
              label="After"
              photoIds={isOpen(snag) ? afterPhotos.photoIds : snag.afterPhotoIds}
            />
          )}
        </View>
      </View>
      {needsAfterPhoto && afterPhotos.isCameraDenied && (
        <CameraDeniedBanner onOpenGallery={() => afterPhotos.addPhotos("gallery")} />
      )}
      {needsAfterPhoto && <FieldError message={afterPhotos.errorMessage} />}
      {hasUnsavedPhotos && <PhotoField label="After photos" field={afterPhotos} />}
    </View>
  )
}

function PhotoPanel({ label, photoIds }: { label: string; photoIds: string[] }): ReactNode {
  const navigation = useNavigation()
  const [photoId] = photoIds
  if (!photoId) return <View className="flex-1 rounded-xl bg-muted" />
  return (
    <Touchable
      accessibilityHint="Opens the photos"
      className="flex-1"
      onPress={() => navigation.navigate("PhotoViewer", { photoIds, index: 0, title: label })}
    >
      {/* The variant that ContractorCard uses, which is then cached for sending offline. */}
      <MediaImage mediaId={photoId} width={1280} className="flex-1 rounded-xl" />
      <View className="absolute left-2 top-2 max-w-[90%] rounded-xl bg-black/70 px-2.5 py-1">
        <Text maxFontSizeMultiplier={1.5} className="text-xs font-semibold text-on-photo">
          {photoIds.length > 1 ? `${label} · ${photoIds.length} photos` : label}
        </Text>
      </View>
    </Touchable>
  )
}

function AfterPhotoPrompt({ field }: { field: PhotoFieldState }): ReactNode {
  const colors = useColors()
  return (
    <View className="flex-1 justify-center rounded-xl border border-dashed border-control p-2">
      {field.isAdding ? (
        <ActivityIndicator aria-label="Adding photos" color={colors.foreground} />
      ) : (
        <>
          <Touchable
            className="flex-1 items-center justify-center gap-2"
            onPress={() => field.addPhotos("camera")}
          >
            <Icon glyph={Camera} size={26} />
            <Text variant="label" maxFontSizeMultiplier={1.5} className="text-center font-medium">
              Add after photo
            </Text>
          </Touchable>
          <Button
            label="Gallery"
            glyph={Images}
            size="compact"
            variant="secondary"
            className="px-1"
            onPress={() => field.addPhotos("gallery")}
          />
        </>
      )}
    </View>
  )
}
