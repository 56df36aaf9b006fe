import type { OwnerType } from "@/api/types"
import { UserFacingError } from "@/lib/errors"
import { formatCount } from "@/lib/text"
import type { ImageCompressor } from "@/services/image-compressor"
import type { PickedPhoto } from "@/services/photo-picker"
import type { Workspace } from "@/sync/workspace"

export interface PhotoTarget {
  /** An existing draft. */
  draftName: string
  ownerType: OwnerType
  /** How many more photos the draft can take. */
  maxCount: number
}

/**
 * Compresses `photos` into a draft one at a time, storing the draft after each. Rejects after the
 * last one if any was left out, with a message that names it and the cause.
 */
export async function importPhotos(
  { drafts, files }: Workspace,
  imageCompressor: ImageCompressor,
  { draftName, ownerType, maxCount }: PhotoTarget,
  photos: PickedPhoto[],
): Promise<void> {
  const draftId = drafts.findDraft(draftName)?.id
  const problems: string[] = []
  let addedCount = 0

  for (const [index, photo] of photos.entries()) {
    if (addedCount >= maxCount) {
      const excess = formatCount(photos.length - index, "photo was", "photos were")
      problems.push(`${excess} over the limit and left out.`)
      break
    }
    const compressedUri = await imageCompressor.compressPhoto(photo.uri).catch(() => null)
    if (compressedUri === null) {
      const name = photo.filename ?? `Photo ${index + 1}`
      problems.push(`${name} wasn't added: it's empty, damaged or not an image.`)
      continue
    }
    const file = await files.importFile(compressedUri, ownerType, "jpg")
    const draft = drafts.findDraft(draftName)
    if (!draft || draft.id !== draftId) return files.removeFiles([file.path])
    await drafts.updateDraft(draftName, {
      files: [...draft.files, { ...file, captureDate: photo.captureDate }],
    })
    addedCount += 1
  }
  if (problems.length > 0) throw new UserFacingError(problems.join("\n"))
}
