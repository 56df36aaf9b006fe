import type { ReactNode } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { MediaImage } from "@/features/photos/media-image"
import { mergeClasses } from "@/lib/class-names"
import { formatCount } from "@/lib/text"

interface Props {
  photoIds: string[]
  isSnagMode: boolean
  canTakePhoto: boolean
  onReview: () => void
  onTakePhoto: () => void
  onDone: () => void
}

export function ShutterBar({
  photoIds,
  isSnagMode,
  canTakePhoto,
  onReview,
  onTakePhoto,
  onDone,
}: Props): ReactNode {
  const lastPhotoId = photoIds.at(-1)
  return (
    <View className="flex-row items-center gap-2 px-5">
      <View className="flex-1 items-start">
        {lastPhotoId !== undefined && (
          <Touchable
            aria-label={`Review ${formatCount(photoIds.length, "photo")}`}
            onPress={onReview}
          >
            <MediaImage mediaId={lastPhotoId} width={400} className="h-14 w-14 rounded-xl" />
            <View className="absolute -right-2.5 -top-2 min-h-6 min-w-6 items-center justify-center rounded-full bg-foreground px-1.5">
              <Text maxFontSizeMultiplier={1.4} className="text-xs font-semibold text-background">
                {photoIds.length}
              </Text>
            </View>
          </Touchable>
        )}
      </View>
      <Touchable
        aria-label={isSnagMode ? "Take snag photo" : "Take photo"}
        disabled={!canTakePhoto}
        className={mergeClasses(
          "h-[76px] w-[76px] rounded-full border-4 p-1",
          canTakePhoto ? "border-on-photo" : "border-control",
        )}
        onPress={onTakePhoto}
      >
        <View
          className={mergeClasses(
            "flex-1 rounded-full bg-on-photo",
            isSnagMode && "bg-warning",
            !canTakePhoto && "bg-control",
          )}
        />
      </Touchable>
      <View className="flex-1 items-end">
        <Button label="Done" size="compact" className="min-h-12 min-w-20" onPress={onDone} />
      </View>
    </View>
  )
}
