import FileText from "lucide-react-native/icons/file-text"
import SwatchBook from "lucide-react-native/icons/swatch-book"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { RevisionThumbnail } from "@/features/drawings/revision-thumbnail"
import { MediaImage } from "@/features/photos/media-image"
import { useRecord } from "@/features/workspace/use-records"

import type { Approval } from "./approval-rules"

export function ApprovalThumbnail({ approval }: { approval: Approval }): ReactNode {
  const revision = useRecord("drawingRevision", approval.revisionId)
  const mediaId = approval.chosenPhotoId ?? approval.photoIds[0]
  return (
    <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-[10px] border border-border bg-muted">
      {mediaId ? (
        <MediaImage mediaId={mediaId} width={400} className="h-full w-full" />
      ) : revision ? (
        <RevisionThumbnail revision={revision} className="h-16 rounded-none border-0" />
      ) : (
        <Icon
          glyph={approval.type === "drawing" ? FileText : SwatchBook}
          color="muted-foreground"
        />
      )}
    </View>
  )
}
