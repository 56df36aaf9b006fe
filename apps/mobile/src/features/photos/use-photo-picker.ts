import { useWorkspace } from "@/features/workspace/workspace-context"
import { UserFacingError } from "@/lib/errors"
import { type Action, useAction } from "@/lib/use-action"
import type { PickedPhoto } from "@/services/photo-picker"
import { useServices } from "@/services/services-context"
import { ignoreStorageError } from "@/sync/member-storage"

import { appendDraftPhoto, type PhotoDestination, requireCapacity } from "./draft-photos"
import { importPhotos } from "./photo-import"

export type PhotoSource = "camera" | "gallery"

/** Adds photos to `destination` from the system's camera or gallery. */
export function usePhotoPicker(destination: PhotoDestination): Action<PhotoSource> {
  const { photoPicker, imageCompressor } = useServices()
  const workspace = useWorkspace()
  const { drafts } = workspace
  const { draftName, ownerType } = destination

  async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]> {
    try {
      return await (source === "camera"
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(maxCount))
    } catch (cause) {
      throw new UserFacingError(`The ${source} didn't return a readable photo. Try again.`, {
        cause,
      })
    }
  }

  return useAction(async (source: PhotoSource) => {
    const maxCount = requireCapacity(workspace, destination)
    const draftWrite = drafts.updateDraft(draftName, { pendingPick: { ownerType, maxCount } })
    const draftId = drafts.getDraft(draftName).id
    // iOS closes its picker before it has loaded the photos, so the draft can be discarded meanwhile.
    const isDraftCurrent = (): boolean => drafts.findDraft(draftName)?.id === draftId
    try {
      await draftWrite
      const photos = await pickPhotos(source, maxCount)
      if (!isDraftCurrent()) return
      if (source === "gallery")
        await importPhotos(workspace, imageCompressor, { draftName, ownerType, maxCount }, photos)
      else if (photos[0])
        await appendDraftPhoto(workspace, destination, photos[0].uri, { isUncompressed: true })
    } finally {
      if (isDraftCurrent())
        await drafts.updateDraft(draftName, { pendingPick: undefined }).catch(ignoreStorageError)
    }
  })
}
