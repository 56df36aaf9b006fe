import { useEffect } from "react"

import { useWorkspace } from "@/features/workspace/workspace-context"
import { useServices } from "@/services/services-context"
import type { DraftFile } from "@/sync/drafts"
import { ignoreStorageError } from "@/sync/member-storage"

import { replaceDraftPhoto, updateDraftPhoto } from "./draft-photos"

/** Compresses the camera originals among `files` one at a time. Returns whether any remains. */
export function useBackgroundCompression(draftName: string, files: DraftFile[]): boolean {
  const { fileStore, imageCompressor } = useServices()
  const workspace = useWorkspace()
  const nextFile = files.find(({ isUncompressed }) => isUncompressed)

  useEffect(() => {
    if (!nextFile) return
    imageCompressor
      .compressPhoto(fileStore.getUri(nextFile.path))
      .then((uri) => replaceDraftPhoto(workspace, draftName, nextFile, uri))
      // The original is a JPEG too, so it is uploaded instead of being lost.
      .catch(() => updateDraftPhoto(workspace, draftName, nextFile, { isUncompressed: undefined }))
      .catch(ignoreStorageError)
  }, [draftName, fileStore, imageCompressor, nextFile, workspace])

  return nextFile !== undefined
}
