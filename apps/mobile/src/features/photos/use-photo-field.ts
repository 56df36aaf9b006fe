import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { useStore } from "zustand"

import { useWorkspace } from "@/features/workspace/workspace-context"
import { applyPhotoChanges, listPhotoReplacements } from "@/sync/operation"

import { type PhotoOwner, removeDraftPhoto } from "./draft-photos"
import { useBackgroundCompression } from "./use-background-compression"
import { useCameraAccess } from "./use-camera-access"
import { type PhotoSource, usePhotoPicker } from "./use-photo-picker"

interface Options extends PhotoOwner {
  maxPhotoCount: number
  /** When editing: the record's photos, and those of them that the user has removed. */
  recordPhotoIds?: string[]
  removePhotoIds?: string[]
  onRemoveSavedPhoto?: (photoId: string) => void
}

export interface PhotoFieldState {
  photoIds: string[]
  maxPhotoCount: number
  /** The date on which every photo was taken, if the gallery reported the same one for all. */
  captureDate: string | null
  /** A form must not save while this is true. */
  isAdding: boolean
  isCameraDenied: boolean
  errorMessage: string | null
  addPhotos: (source: PhotoSource) => void
  markUpPhoto: (photoId: string) => void
  removePhoto: (photoId: string) => void
}

export function usePhotoField({
  draftName,
  ownerType,
  maxPhotoCount,
  recordPhotoIds = [],
  removePhotoIds = [],
  onRemoveSavedPhoto,
}: Options): PhotoFieldState {
  const navigation = useNavigation()
  const workspace = useWorkspace()
  const camera = useCameraAccess()
  const files = useStore(workspace.drafts.store, (state) => state.drafts[draftName]?.files) ?? []
  const savedPhotoIds = recordPhotoIds.filter((photoId) => !removePhotoIds.includes(photoId))
  const photoIds = applyPhotoChanges(recordPhotoIds, {
    addPhotoIds: files.map(({ mediaId }) => mediaId),
    removePhotoIds,
    photoReplacements: listPhotoReplacements(files),
  })
  const destination = { draftName, ownerType, maxPhotoCount, savedPhotoCount: savedPhotoIds.length }
  const picker = usePhotoPicker(destination)
  // The camera screen, or this form before it was reopened, can also have started a pick.
  const hasPendingPick = useStore(
    workspace.drafts.store,
    (state) => state.drafts[draftName]?.pendingPick !== undefined,
  )
  const isCompressing = useBackgroundCompression(draftName, files)
  const captureDate = files[0]?.captureDate ?? null
  const sameDateCount = files.filter((file) => file.captureDate === captureDate).length

  function removePhoto(photoId: string): void {
    if (!picker.isPending) picker.clearError()
    if (savedPhotoIds.includes(photoId)) onRemoveSavedPhoto?.(photoId)
    else removeDraftPhoto(workspace, draftName, photoId)
  }

  const replacedPhotoId = savedPhotoIds.find((photoId) =>
    files.some((file) => file.replacedPhotoId === photoId),
  )
  const removeReplacedPhoto = useEffectEvent(removePhoto)
  useEffect(() => {
    if (replacedPhotoId) removeReplacedPhoto(replacedPhotoId)
  }, [replacedPhotoId])

  return {
    photoIds,
    maxPhotoCount,
    captureDate: sameDateCount === photoIds.length ? captureDate : null,
    isAdding: picker.isPending || hasPendingPick || isCompressing,
    isCameraDenied: camera.isDenied,
    errorMessage: picker.errorMessage,
    addPhotos: (source) =>
      source === "camera" ? navigation.navigate("Camera", destination) : picker.run(source),
    markUpPhoto: (photoId) => navigation.navigate("Markup", { draftName, ownerType, photoId }),
    removePhoto,
  }
}
