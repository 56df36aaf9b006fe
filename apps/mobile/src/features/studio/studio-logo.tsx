import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { MediaImage } from "@/features/photos/media-image"
import { useStudio } from "@/features/workspace/use-records"

interface Props {
  size: number
  /** A wide logo widens the frame up to this ratio. */
  maxAspectRatio?: number
}

/** The studio's logo on white, as on paper, or its initial if it has none. */
export function StudioLogo({ size, maxAspectRatio = 3.5 }: Props): ReactNode {
  const studio = useStudio()
  const [aspectRatio, setAspectRatio] = useState(1)
  if (studio?.logoId) {
    const width = size * Math.min(Math.max(aspectRatio, 1), maxAspectRatio)
    return (
      <View className="rounded-xl bg-white p-1" style={{ width, height: size }}>
        <MediaImage
          mediaId={studio.logoId}
          width={400}
          contentFit="contain"
          label="Studio logo"
          className="flex-1 bg-white"
          onLoad={({ source }) => setAspectRatio(source.width / source.height || 1)}
        />
      </View>
    )
  }
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-xl bg-muted"
      style={{ width: size, height: size }}
    >
      <Text variant="title" allowFontScaling={false}>
        {Array.from(studio?.name ?? "")[0]?.toUpperCase()}
      </Text>
    </View>
  )
}
