import type { ReactNode } from "react"
import { View } from "react-native"

import { ErrorBanner } from "@/components/ui/banner"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { MediaImage } from "@/features/photos/media-image"
import { useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"
import type { Operation } from "@/sync/operation"

/** Lets the user copy the text and photos of `operation`, which exist nowhere else. */
export function UnsyncedContent({ operation }: { operation: Operation }): ReactNode {
  const { fileStore, sharing } = useServices()
  const text = operation.fields.note ?? operation.fields.description
  const photos = operation.files.filter(({ displayName }) => !displayName)
  const sharePhoto = useAction((path: string) =>
    sharing.shareFile(fileStore.getUri(path), "image/jpeg"),
  )
  return (
    <>
      {typeof text === "string" && text !== "" && <Text selectable>{text}</Text>}
      {photos.length > 0 && (
        <>
          <Text variant="secondary">Tap a photo to save or share a copy.</Text>
          <View className="flex-row flex-wrap gap-2">
            {photos.map(({ mediaId, path }, index) => (
              <Touchable
                key={mediaId}
                aria-label={`Save or share photo ${index + 1}`}
                onPress={() => sharePhoto.run(path)}
              >
                <MediaImage mediaId={mediaId} width={400} className="h-14 w-14 rounded-lg" />
              </Touchable>
            ))}
          </View>
        </>
      )}
      <ErrorBanner message={sharePhoto.errorMessage} />
    </>
  )
}
