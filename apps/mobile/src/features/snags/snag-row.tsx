import { useNavigation } from "@react-navigation/native"
import { memo, type ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { MediaImage } from "@/features/photos/media-image"
import { SyncBadge } from "@/features/workspace/sync-badge"
import { useIsLargeText } from "@/lib/use-is-large-text"

import { SnagDateBadge } from "./snag-badges"
import { formatSnagNumber, isOpen, type Snag } from "./snag-rules"

interface Props {
  snag: Snag
  /** Replaces the default action, which opens the snag. */
  onPress?: () => void
}

export const SnagRow = memo(function SnagRow({ snag, onPress }: Props): ReactNode {
  const navigation = useNavigation()
  const maxLineCount = useIsLargeText() ? 4 : 2
  const number = formatSnagNumber(snag)
  const [photoId] = isOpen(snag) ? snag.photoIds : snag.afterPhotoIds
  return (
    <Touchable
      className="flex-row gap-3 border-b border-border py-3"
      onPress={onPress ?? (() => navigation.navigate("Snag", { snagId: snag.id }))}
    >
      <View className="h-[84px] w-[84px] overflow-hidden rounded-xl bg-muted">
        {photoId !== undefined && <MediaImage mediaId={photoId} width={400} className="flex-1" />}
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={maxLineCount}>
          {number !== null && (
            <Text variant="strong" className="text-muted-foreground">{`${number} `}</Text>
          )}
          {snag.description}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {[snag.location, snag.contractorName].filter(Boolean).join(" · ")}
        </Text>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          <SnagDateBadge snag={snag} />
          <SyncBadge syncState={snag.syncState} />
        </View>
      </View>
    </Touchable>
  )
})
