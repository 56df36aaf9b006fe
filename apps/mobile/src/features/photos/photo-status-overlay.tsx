import CloudOff from "lucide-react-native/icons/cloud-off"
import ImageOff from "lucide-react-native/icons/image-off"
import type { ReactNode } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { useSyncStatus } from "@/features/workspace/use-sync-status"
import { useColors } from "@/theme/theme"

export type PhotoStatus = "loading" | "loaded" | "failed"

interface Props {
  status: PhotoStatus
  /** The subject of the failure messages. */
  subject?: string
  onRetry: () => void
}

/** Covers its parent, because a gallery's gesture layer would intercept a press on an item. */
export function PhotoStatusOverlay({ status, subject = "This photo", onRetry }: Props): ReactNode {
  const colors = useColors()
  const isOffline = useSyncStatus().connection === "offline"
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {status === "loading" && (
        <ActivityIndicator aria-label="Loading photo" color={colors.foreground} />
      )}
      {status === "failed" && isOffline && (
        <Banner
          glyph={CloudOff}
          message={`${subject} isn't on this phone yet. It loads when you have signal.`}
        />
      )}
      {status === "failed" && !isOffline && (
        <Banner glyph={ImageOff} message={`${subject} didn't load.`}>
          <Button label="Try again" size="compact" onPress={onRetry} />
        </Banner>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "center", padding: 16, pointerEvents: "box-none" },
})
