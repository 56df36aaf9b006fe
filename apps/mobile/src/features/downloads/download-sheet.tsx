import type { ReactNode } from "react"
import { ActivityIndicator, View } from "react-native"

import { Button } from "@/components/ui/button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useColors } from "@/theme/theme"

import type { Download } from "./use-download"

export function DownloadSheet({ download }: { download: Download }): ReactNode {
  const colors = useColors()
  const { progress, cancelDownload } = download
  if (!progress) return null
  const percent = Math.round(progress.fraction * 100)
  return (
    <Sheet title={progress.title} onClose={cancelDownload}>
      <View className="gap-3 pt-1">
        <ProgressBar label="Download progress" fraction={progress.fraction} />
        <View className="flex-row items-center gap-2">
          {percent === 0 && <ActivityIndicator color={colors["muted-foreground"]} />}
          <Text variant="secondary">{percent > 0 ? `Downloading, ${percent}%` : "Preparing"}</Text>
        </View>
        <Button label="Cancel" variant="secondary" onPress={cancelDownload} />
      </View>
    </Sheet>
  )
}
