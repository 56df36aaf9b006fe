import Pencil from "lucide-react-native/icons/pencil"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { View } from "react-native"

import { type Glyph, Icon } from "@/components/ui/icon"
import { Touchable } from "@/components/ui/touchable"

import { MediaImage } from "./media-image"

interface Props {
  photoId: string
  index: number
  onOpen: () => void
  onMarkUp: () => void
  onRemove: () => void
}

/** An editable photo in a `PhotoGrid`. */
export function PhotoTile({ photoId, index, onOpen, onMarkUp, onRemove }: Props): ReactNode {
  return (
    <View className="flex-1">
      <Touchable aria-label={`Photo ${index + 1}`} className="flex-1" onPress={onOpen}>
        <MediaImage mediaId={photoId} width={400} className="flex-1" />
      </Touchable>
      <Touchable
        aria-label={`Mark up photo ${index + 1}`}
        className="absolute bottom-0 right-0 h-12 w-12 items-end justify-end p-1.5"
        onPress={onMarkUp}
      >
        <CornerIcon glyph={Pencil} />
      </Touchable>
      <Touchable
        aria-label={`Remove photo ${index + 1}`}
        className="absolute right-0 top-0 h-12 w-12 items-end p-1.5"
        onPress={onRemove}
      >
        <CornerIcon glyph={X} />
      </Touchable>
    </View>
  )
}

export function CornerIcon({ glyph }: { glyph: Glyph }): ReactNode {
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-black/70">
      <Icon glyph={glyph} size={14} color="on-photo" />
    </View>
  )
}
