import type { Records } from "@/api/types"
import { UserFacingError } from "@/lib/errors"
import type { Services } from "@/services/services"
import type { Collection } from "@/sync/collection"
import type { Workspace } from "@/sync/workspace"

import type { StudioDetails } from "./studio-rules"

const studioCollection: Collection<"studio"> = {
  recordType: "studio",
  getCreatePath: () => "/studio",
  getRecordPath: () => "/studio",
  isDeletable: false,
  getReferenceIds: () => [],
  getTitle: (studio) => studio.name,
}

/** Returns the URI of the chosen, re-encoded logo, or null if the user cancels. */
export async function pickLogo({ photoPicker, imageCompressor }: Services): Promise<string | null> {
  const [photo] = await photoPicker.pickPhotos(1)
  if (!photo) return null
  return imageCompressor.compressLogo(photo.uri).catch((cause: unknown) => {
    throw new UserFacingError("That file is empty, damaged or not an image.", { cause })
  })
}

export async function saveLogo(
  workspace: Workspace,
  studio: Records["studio"],
  logoUri: string,
): Promise<void> {
  const file = await workspace.files.importFile(logoUri, "studioLogo", "png")
  const options = { files: [file], changeLabel: "New logo" }
  await workspace.writer.updateRecord(studioCollection, studio, { logoId: file.mediaId }, options)
}

export async function updateStudio(
  workspace: Workspace,
  studio: Records["studio"],
  { logo, ...fields }: StudioDetails,
): Promise<void> {
  const changes = logo.uri ? fields : { ...fields, logoId: logo.id }
  await workspace.writer.updateRecord(studioCollection, studio, changes)
  // The logo is a second operation, so that the other fields do not wait for its upload.
  if (logo.uri) await saveLogo(workspace, studio, logo.uri)
}
