import { type PhotoFieldState, usePhotoField } from "@/features/photos/use-photo-field"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { type Action, useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import { buildDraftName } from "./snag-form"
import { MAX_SNAG_PHOTO_COUNT, type Snag } from "./snag-rules"
import { closeSnag, reopenSnag } from "./snag-writes"

export interface SnagStatusControls {
  /** The after photos that the next close will save. They stay in a draft until then. */
  afterPhotos: PhotoFieldState
  close: Action
  reopen: () => Promise<void>
}

export function useSnagStatus(snag: Snag): SnagStatusControls {
  const { haptics } = useServices()
  const workspace = useWorkspace()
  const draftName = buildDraftName("close", snag.id)
  const afterPhotos = usePhotoField({
    draftName,
    ownerType: "snagAfter",
    maxPhotoCount: MAX_SNAG_PHOTO_COUNT,
  })
  const close = useAction(async () => {
    await closeSnag(workspace, snag, workspace.drafts.getDraft(draftName))
    haptics.confirmSave()
  })
  return { afterPhotos, close, reopen: () => reopenSnag(workspace, snag) }
}
