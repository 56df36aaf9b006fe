import { useNavigation } from "@react-navigation/native"
import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { MediaImage } from "@/features/photos/media-image"
import { PhotoGallery } from "@/features/photos/photo-gallery"

import type { Approval } from "./approval-rules"

/** The request's photos, each with its label when they are alternatives. */
export function ApprovalPhotos({ approval }: { approval: Approval }): ReactNode {
  const navigation = useNavigation()
  const { photoIds, optionLabels, title } = approval
  if (Object.keys(optionLabels).length === 0)
    return <PhotoGallery photoIds={photoIds} title={title} />
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          accessibilityHint="Enlarges the photo"
          className="w-1/2 gap-2 p-1.5"
          onPress={() => navigation.navigate("PhotoViewer", { photoIds, index, title })}
        >
          <MediaImage mediaId={photoId} width={800} className="aspect-[4/3] w-full rounded-xl" />
          <Text variant="label">{optionLabels[photoId]}</Text>
          {photoId === approval.chosenPhotoId && (
            <View className="absolute left-3.5 top-3.5">
              <Badge tone="success" glyph={Check} label="Chosen" />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  )
}
