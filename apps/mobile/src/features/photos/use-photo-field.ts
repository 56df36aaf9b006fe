import { useStore } from "zustand"

import type { OwnerType } from "@/api/types"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { UserFacingError } from "@/lib/errors"
import { useAction } from "@/lib/use-action"
import type { PickedPhoto } from "@/services/photo-picker"
import { useServices } from "@/services/services-context"
import { ignoreStorageError } from "@/sync/member-storage"

import { importPhotos } from "./photo-import"
import { useCameraAccess } from "./use-camera-access"

export type PhotoSource = "camera" | "gallery"

interface Options {
  /** The draft that holds the new photos. */
  draftName: string
  ownerType: OwnerType
  maxPhotoCount: number
  /** When editing: the record's photos that the user has not removed. */
  savedPhotoIds?: string[]
  onRemoveSavedPhoto?: (photoId: string) => void
}

export interface PhotoFieldState {
  photoIds: string[]
  maxPhotoCount: number
  isAdding: boolean
  isCameraDenied: boolean
  errorMessage: string | null
  addPhotos: (source: PhotoSource) => void
  removePhoto: (photoId: string) => void
}

export function usePhotoField({
  draftName,
  ownerType,
  maxPhotoCount,
  savedPhotoIds = [],
  onRemoveSavedPhoto,
}: Options): PhotoFieldState {
  const { photoPicker, imageCompressor } = useServices()
  const workspace = useWorkspace()
  const { drafts } = workspace
  const camera = useCameraAccess()
  const files = useStore(drafts.store, (state) => state.drafts[draftName]?.files) ?? []
  const photoIds = [...new Set([...savedPhotoIds, ...files.map(({ mediaId }) => mediaId)])]
  const maxCount = maxPhotoCount - photoIds.length

  async function pickPhotos(source: PhotoSource): Promise<PickedPhoto[]> {
    await drafts.updateDraft(draftName, { pendingPick: { ownerType, maxCount } })
    try {
      return await (source === "camera"
        ? photoPicker.takePhoto()
        : photoPicker.pickPhotos(maxCount))
    } catch (cause) {
      throw new UserFacingError(`The ${source} didn't return a readable photo. Try again.`, {
        cause,
      })
    } finally {
      await drafts.updateDraft(draftName, { pendingPick: undefined }).catch(ignoreStorageError)
    }
  }

  const add = useAction(async (source: PhotoSource) => {
    if (maxCount <= 0) {
      throw new UserFacingError(`The limit is ${maxPhotoCount} photos. Remove one to add another.`)
    }
    if (source === "camera" && !(await camera.requestAccess())) return
    const photos = await pickPhotos(source)
    await importPhotos(workspace, imageCompressor, { draftName, ownerType, maxCount }, photos)
  })

  function removePhoto(photoId: string): void {
    if (!add.isPending) add.clearError()
    if (savedPhotoIds.includes(photoId)) return onRemoveSavedPhoto?.(photoId)
    const remainingFiles = drafts
      .getDraft(draftName)
      .files.filter(({ mediaId }) => mediaId !== photoId)
    void drafts.updateDraft(draftName, { files: remainingFiles }).catch(ignoreStorageError)
  }

  return {
    photoIds,
    maxPhotoCount,
    isAdding: add.isPending,
    isCameraDenied: camera.isDenied,
    errorMessage: add.errorMessage,
    addPhotos: add.run,
    removePhoto,
  }
}
