import House from "lucide-react-native/icons/house"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { HOUSE_ILLUSTRATION, LineDrawing } from "@/components/ui/line-drawing"
import { MediaImage } from "@/features/photos/media-image"
import { mergeClasses } from "@/lib/class-names"

export function ProjectCover({
  photoId,
  className,
}: {
  photoId: string | null
  className: string
}): ReactNode {
  if (photoId) return <MediaImage mediaId={photoId} width={1280} className={className} />
  return (
    <View className={mergeClasses("items-center justify-center bg-muted", className)}>
      <LineDrawing illustration={HOUSE_ILLUSTRATION} width={128} />
    </View>
  )
}

export function ProjectThumbnail({ photoId }: { photoId: string | null }): ReactNode {
  if (photoId) return <MediaImage mediaId={photoId} width={400} className="h-12 w-12 rounded-lg" />
  return (
    <View className="h-12 w-12 items-center justify-center rounded-lg bg-border">
      <Icon glyph={House} color="muted-foreground" />
    </View>
  )
}
