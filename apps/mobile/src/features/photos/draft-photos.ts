import type { OwnerType } from "@/api/types"
import { UserFacingError } from "@/lib/errors"
import type { DraftFile } from "@/sync/drafts"
import { ignoreStorageError } from "@/sync/member-storage"
import type { Workspace } from "@/sync/workspace"

export interface PhotoOwner {
  /** The draft that holds the new photos. */
  draftName: string
  ownerType: OwnerType
}

export interface PhotoDestination extends PhotoOwner {
  maxPhotoCount: number
  /** The record's photos outside the draft, which count towards `maxPhotoCount`. */
  savedPhotoCount: number
}

/** Returns how many more photos `destination` can take, and throws if it can take none. */
export function requireCapacity({ drafts }: Workspace, destination: PhotoDestination): number {
  const { draftName, maxPhotoCount, savedPhotoCount } = destination
  const capacity = maxPhotoCount - savedPhotoCount - drafts.getDraft(draftName).files.length
  if (capacity > 0) return capacity
  throw new UserFacingError(`The limit is ${maxPhotoCount} photos. Remove one to add another.`)
}

/** Moves the cache file at `uri` into the draft, which is created if it does not exist. */
export async function appendDraftPhoto(
  { drafts, files }: Workspace,
  { draftName, ownerType }: PhotoOwner,
  uri: string,
  details: Pick<DraftFile, "isUncompressed" | "replacedPhotoId">,
): Promise<void> {
  const file = { ...(await files.importFile(uri, ownerType, "jpg")), ...details }
  await drafts.updateDraft(draftName, { files: [...drafts.getDraft(draftName).files, file] })
}

/** Returns false, and changes nothing, if `file` has been removed or replaced. */
export async function updateDraftPhoto(
  { drafts }: Workspace,
  draftName: string,
  file: DraftFile,
  changes: Partial<DraftFile>,
): Promise<boolean> {
  const { files } = drafts.getDraft(draftName)
  if (!files.some(({ path }) => path === file.path)) return false
  await drafts.updateDraft(draftName, {
    files: files.map((other) => (other.path === file.path ? { ...other, ...changes } : other)),
  })
  return true
}

/**
 * Gives `file` the compressed content at `uri`, keeping its id and index. The previous content is
 * deleted only after the draft is stored, so the stored draft always refers to a complete file.
 */
export async function replaceDraftPhoto(
  workspace: Workspace,
  draftName: string,
  file: DraftFile,
  uri: string,
): Promise<void> {
  const { path } = await workspace.files.importFile(uri, file.ownerType, "jpg")
  const changes = { path, isUncompressed: undefined }
  const isUpdated = await updateDraftPhoto(workspace, draftName, file, changes)
  await workspace.files.removeFiles([isUpdated ? file.path : path])
}

export function removeDraftPhoto({ drafts }: Workspace, draftName: string, photoId: string): void {
  const files = drafts.getDraft(draftName).files.filter(({ mediaId }) => mediaId !== photoId)
  void drafts.updateDraft(draftName, { files }).catch(ignoreStorageError)
}
