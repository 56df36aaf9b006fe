import type { ReactNode, Ref } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { MediaImage } from "@/features/photos/media-image"
import { Theme } from "@/theme/theme"

import type { ContractorMessage } from "./contractor-message"
import { isLongDescription } from "./snag-rules"

export interface ContractorCardProps {
  message: ContractorMessage
  photoId: string
  /** Receives the view to capture. */
  viewRef: Ref<View>
  onPhotoSettled: (isDisplayed: boolean) => void
}

/**
 * The image that a contractor receives, which ignores the phone's width, theme and text size.
 * Render it behind opaque content: iOS can capture a transparent or off-screen view as blank.
 */
export function ContractorCard({
  message: { title, description, details },
  photoId,
  viewRef,
  onPhotoSettled,
}: ContractorCardProps): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <Theme name="light">
        <View ref={viewRef} collapsable={false} className="absolute w-[400px] bg-background">
          <MediaImage
            mediaId={photoId}
            width={1280}
            label="Photo for the contractor"
            contentFit="contain"
            className="h-[400px] w-full"
            onDisplay={() => onPhotoSettled(true)}
            onUnavailable={() => onPhotoSettled(false)}
          />
          <View className="px-5 pb-3 pt-4">
            <Text allowFontScaling={false} variant="strong" className="text-muted-foreground">
              {title}
            </Text>
            <Text
              allowFontScaling={false}
              variant={isLongDescription(description) ? "body" : "title"}
              className="mb-3"
            >
              {description}
            </Text>
            {details.map(({ label, value }) => (
              <View key={label} className="flex-row border-t border-border py-2">
                <Text allowFontScaling={false} className="w-24 text-muted-foreground">
                  {label}
                </Text>
                <Text allowFontScaling={false} className="flex-1 font-medium">
                  {value}
                </Text>
              </View>
            ))}
          </View>
        </View>
      </Theme>
    </View>
  )
}
