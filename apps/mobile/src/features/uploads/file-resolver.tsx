import type { ReactNode } from "react"

import { useWorkspace } from "@/features/workspace/workspace-context"
import { UserFacingError } from "@/lib/errors"
import { useServices } from "@/services/services-context"
import type { LocalFile, Operation } from "@/sync/operation"

import { FailureActions, type Remedy, type ResolverProps } from "./failure-actions"

/** Names the file that failed. A photo can be replaced or left out. */
export function FileResolver({ operation, failure }: ResolverProps): ReactNode {
  const { photoPicker, imageCompressor } = useServices()
  const { recovery } = useWorkspace()
  const index = operation.files.findIndex(({ mediaId }) => mediaId === failure.mediaId)
  const file = operation.files[index]

  async function replacePhoto(failedFile: LocalFile): Promise<void> {
    const [photo] = await photoPicker.pickPhotos(1)
    if (!photo) return
    const uri = await imageCompressor.compressPhoto(photo.uri).catch((cause: unknown) => {
      throw new UserFacingError("That file is empty, damaged or not an image.", { cause })
    })
    await recovery.replaceFile(operation.id, failedFile, uri)
  }

  const isPhoto = file && !file.displayName && file.ownerType !== "studioLogo"
  const remedies: Remedy[] = isPhoto
    ? [{ label: "Replace photo", apply: () => replacePhoto(file) }]
    : [{ label: "Retry", apply: () => recovery.retryOperation(operation.id) }]
  if (isPhoto && !hasOnlyRequiredPhoto(operation)) {
    remedies.push({
      label: "Remove photo",
      apply: () => recovery.removeFile(operation.id, file.mediaId),
    })
  }
  const name = isPhoto
    ? `Photo ${index + 1} of ${operation.files.length}`
    : (file?.displayName ?? "Logo")
  return (
    <FailureActions
      operation={operation}
      message={`${name}: ${failure.message}`}
      remedies={remedies}
    />
  )
}

/** The server refuses to create or close a snag without a photo. */
function hasOnlyRequiredPhoto({ recordType, kind, files }: Operation): boolean {
  return recordType === "snag" && kind !== "update" && files.length === 1
}
