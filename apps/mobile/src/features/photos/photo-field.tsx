import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import type { ReactNode } from "react"
import { ActivityIndicator, View } from "react-native"

import { type Glyph, Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { FieldError } from "@/components/ui/text-field"
import { Touchable } from "@/components/ui/touchable"
import { useColors } from "@/theme/theme"

import { CameraDeniedBanner } from "./camera-denied-banner"
import { PhotoGrid } from "./photo-grid"
import { PhotoTile } from "./photo-tile"
import type { PhotoFieldState } from "./use-photo-field"

interface Props {
  field: PhotoFieldState
  label?: string
}

export function PhotoField({ field, label = "Photos" }: Props): ReactNode {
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
      <FieldError message={field.errorMessage} />
      <PhotoGrid>
        <SourceTile label="Camera" glyph={Camera} onPress={() => field.addPhotos("camera")} />
        <SourceTile label="Gallery" glyph={Images} onPress={() => field.addPhotos("gallery")} />
        {photoIds.map((photoId, index) => (
          <PhotoTile
            key={photoId}
            photoId={photoId}
            index={index}
            onOpen={() => navigation.navigate("PhotoViewer", { photoIds, index })}
            onMarkUp={() => field.markUpPhoto(photoId)}
            onRemove={() => field.removePhoto(photoId)}
          />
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
