import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { MediaImage } from "@/features/photos/media-image"
import { useStudio } from "@/features/workspace/use-records"

/** The studio's logo on white, as on paper, or its initial if it has none. */
export function StudioLogo({ size }: { size: number }): ReactNode {
  const studio = useStudio()
  const style = { width: size, height: size }
  if (studio?.logoId) {
    return (
      <View className="rounded-xl bg-white p-1" style={style}>
        <MediaImage
          mediaId={studio.logoId}
          width={400}
          contentFit="contain"
          label="Studio logo"
          className="flex-1 bg-white"
        />
      </View>
    )
  }
  return (
    <View aria-hidden className="items-center justify-center rounded-xl bg-muted" style={style}>
      <Text variant="title" allowFontScaling={false}>
        {Array.from(studio?.name ?? "")[0]?.toUpperCase()}
      </Text>
    </View>
  )
}
