import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { ActivityIndicator, View } from "react-native"

import { type Glyph, Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { FieldError } from "@/components/ui/text-field"
import { Touchable } from "@/components/ui/touchable"
import { useColors } from "@/theme/theme"

import { CameraDeniedBanner } from "./camera-denied-banner"
import { MediaImage } from "./media-image"
import { PhotoGrid } from "./photo-grid"
import type { PhotoFieldState } from "./use-photo-field"

interface Props {
  field: PhotoFieldState
  label?: string
  /** The form's own error about the photos. */
  error?: string | null
}

export function PhotoField({ field, label = "Photos", error }: Props): ReactNode {
  const navigation = useNavigation()
  const colors = useColors()
  const { photoIds } = field
  return (
    <View className="gap-2">
      <View className="flex-row justify-between">
        <Text variant="label">{label}</Text>
        <Text variant="secondary">
          {photoIds.length} of {field.maxPhotoCount}
        </Text>
      </View>
      {field.isCameraDenied && (
        <CameraDeniedBanner onOpenGallery={() => field.addPhotos("gallery")} />
      )}
      <FieldError message={field.errorMessage ?? error} />
      <PhotoGrid>
        <SourceTile label="Camera" glyph={Camera} onPress={() => field.addPhotos("camera")} />
        <SourceTile label="Gallery" glyph={Images} onPress={() => field.addPhotos("gallery")} />
        {photoIds.map((photoId, index) => (
          <View key={photoId} className="flex-1">
            <Touchable
              aria-label={`Photo ${index + 1}`}
              className="flex-1"
              onPress={() => navigation.navigate("PhotoViewer", { photoIds, index })}
            >
              <MediaImage mediaId={photoId} width={400} className="flex-1" />
            </Touchable>
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              className="absolute right-0 top-0 h-12 w-12 items-end p-1.5"
              onPress={() => field.removePhoto(photoId)}
            >
              <View className="h-6 w-6 items-center justify-center rounded-full bg-black/70">
                <Icon glyph={X} size={14} color="on-photo" />
              </View>
            </Touchable>
          </View>
        ))}
        {field.isAdding && (
          <View className="flex-1 justify-center">
            <ActivityIndicator aria-label="Adding photos" color={colors.foreground} />
          </View>
        )}
      </PhotoGrid>
    </View>
  )
}

interface SourceTileProps {
  label: string
  glyph: Glyph
  onPress: () => void
}

function SourceTile({ label, glyph, onPress }: SourceTileProps): ReactNode {
  return (
    <Touchable className="flex-1 items-center justify-center gap-1.5" onPress={onPress}>
      <Icon glyph={glyph} size={24} />
      <Text variant="label" maxFontSizeMultiplier={1.5} className="font-medium">
        {label}
      </Text>
    </Touchable>
  )
}
