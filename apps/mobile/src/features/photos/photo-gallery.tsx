import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Touchable } from "@/components/ui/touchable"

import { MediaImage } from "./media-image"
import { PhotoGrid } from "./photo-grid"

/** Every photo of a record: the first at full width, the rest as tiles. Each opens the viewer. */
export function PhotoGallery({
  photoIds,
  title,
}: {
  photoIds: string[]
  title: string
}): ReactNode {
  const navigation = useNavigation()
  // A single small tile would leave most of its row empty.
  const isPair = photoIds.length === 2
  const [firstTile, ...otherTiles] = photoIds.map((photoId, index) => (
    <Touchable
      key={photoId}
      aria-label={`Photo ${index + 1} of ${photoIds.length}`}
      className="flex-1"
      onPress={() => navigation.navigate("PhotoViewer", { photoIds, index, title })}
    >
      <MediaImage
        mediaId={photoId}
        width={index === 0 || isPair ? 1280 : 400}
        className="flex-1 rounded-xl"
      />
    </Touchable>
  ))
  if (!firstTile) return null
  return (
    <View className="gap-1.5">
      <View className="aspect-[4/3] w-full">{firstTile}</View>
      {isPair && <View className="aspect-[4/3] w-full">{otherTiles}</View>}
      {otherTiles.length > 1 && <PhotoGrid>{otherTiles}</PhotoGrid>}
    </View>
  )
}
