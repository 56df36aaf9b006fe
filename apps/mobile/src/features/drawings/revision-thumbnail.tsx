import { Image } from "expo-image"
import FileText from "lucide-react-native/icons/file-text"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useStore } from "zustand"

import type { VariantWidth } from "@/api/types"
import { Icon } from "@/components/ui/icon"
import { DIMENSION_GUIDES, type Illustration } from "@/components/ui/line-drawing"
import { MediaImage } from "@/features/photos/media-image"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { mergeClasses } from "@/lib/class-names"

import { PDF_MIME } from "./drawing-files"
import type { Revision } from "./drawing-rules"

const LIST_WIDTH = 400

export const SHEET_ILLUSTRATION: Illustration = {
  outline:
    "M30 2h120v78H30zM124 2v78M124 56h26M124 68h26M42 14h70v54H42zM76 14v22M76 50v18M42 42h20M94 42h18",
  guides: DIMENSION_GUIDES,
}

interface Props {
  revision: Revision | undefined
  width?: VariantWidth
  className?: string
}

/** A revision's first page, or a file icon while there is no preview to show. */
export function RevisionThumbnail({ revision, width = LIST_WIDTH, className }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className={mergeClasses(
        "items-center justify-center overflow-hidden rounded-lg border border-border bg-muted",
        className,
      )}
      style={styles.sheet}
    >
      <Icon glyph={FileText} size={24} color="muted-foreground" />
      {revision?.hasPreview && <Preview revision={revision} width={width} />}
    </View>
  )
}

function Preview({ revision, width }: { revision: Revision; width: VariantWidth }): ReactNode {
  const { api, engine } = useWorkspace()
  const isOffline = useStore(engine.statusStore, ({ connection }) => connection === "offline")
  const { mediaId } = revision
  if (revision.mime !== PDF_MIME) {
    return (
      <MediaImage
        mediaId={mediaId}
        width={width}
        contentFit="contain"
        className="absolute inset-0"
      />
    )
  }
  // `MediaImage` falls back to the full-size file, which would download the whole PDF. Instead,
  // the list's variant lies under a larger one, and the key loads both again after a reconnect.
  return [...new Set<VariantWidth>([LIST_WIDTH, width])].map((variantWidth) => (
    <Image
      key={`${variantWidth}-${isOffline}`}
      source={api.getImageSource(mediaId, variantWidth)}
      recyclingKey={mediaId}
      cachePolicy="memory-disk"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  ))
}

const styles = StyleSheet.create({ sheet: { aspectRatio: Math.SQRT2 } })
