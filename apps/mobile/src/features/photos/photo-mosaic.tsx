import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"

import { MediaImage } from "./media-image"

const TILE_COUNT = 3

/** Up to three photos in one frame, with a count of the rest. */
export function PhotoMosaic({ photoIds }: { photoIds: string[] }): ReactNode {
  const [firstId, secondId, thirdId] = photoIds
  if (!firstId) return null
  return (
    <View className="aspect-video w-full flex-row gap-[3px] overflow-hidden rounded-xl">
      <MediaImage
        mediaId={firstId}
        width={secondId ? 800 : 1280}
        className={thirdId ? "flex-[2]" : "flex-1"}
      />
      {secondId !== undefined && (
        <View className="flex-1 gap-[3px]">
          <MediaImage mediaId={secondId} width={thirdId ? 400 : 800} className="flex-1" />
          {thirdId !== undefined && (
            <View className="flex-1">
              <MediaImage mediaId={thirdId} width={400} className="flex-1" />
              {photoIds.length > TILE_COUNT && (
                <View className="absolute inset-0 items-center justify-center bg-black/60">
                  <Text variant="heading" className="text-on-photo">
                    +{photoIds.length - TILE_COUNT}
                  </Text>
                </View>
              )}
            </View>
          )}
        </View>
      )}
    </View>
  )
}
