import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ScrollView } from "react-native"

import { Sheet } from "@/components/ui/sheet"
import { type PhotoOwner, removeDraftPhoto } from "@/features/photos/draft-photos"
import { PhotoGrid } from "@/features/photos/photo-grid"
import { PhotoTile } from "@/features/photos/photo-tile"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatCount } from "@/lib/text"

interface Props {
  owner: PhotoOwner
  photoIds: string[]
  onClose: () => void
}

export function ReviewSheet({ owner, photoIds, onClose }: Props): ReactNode {
  const navigation = useNavigation()
  const workspace = useWorkspace()

  function removePhoto(photoId: string): void {
    removeDraftPhoto(workspace, owner.draftName, photoId)
    if (photoIds.length === 1) onClose()
  }

  return (
    <Sheet title={formatCount(photoIds.length, "photo")} onClose={onClose}>
      <ScrollView contentContainerClassName="pb-1">
        <PhotoGrid>
          {photoIds.map((photoId, index) => (
            <PhotoTile
              key={photoId}
              photoId={photoId}
              index={index}
              onOpen={() => navigation.navigate("PhotoViewer", { photoIds, index })}
              onMarkUp={() => navigation.navigate("Markup", { ...owner, photoId })}
              onRemove={() => removePhoto(photoId)}
            />
          ))}
        </PhotoGrid>
      </ScrollView>
    </Sheet>
  )
}
