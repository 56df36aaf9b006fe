import { useEffect } from "react"

import { showToast } from "@/components/ui/toast"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { describeError } from "@/lib/errors"
import type { Services } from "@/services/services"
import { useServices } from "@/services/services-context"
import type { Workspace } from "@/sync/workspace"

import { importPhotos } from "./photo-import"

/** Adds the result of a picker during which Android killed the app to the draft that opened it. */
export function usePickerRecovery(): void {
  const services = useServices()
  const workspace = useWorkspace()
  useEffect(() => {
    recoverPhotos(workspace, services).catch((error: unknown) => showToast(describeError(error)))
  }, [services, workspace])
}

async function recoverPhotos(workspace: Workspace, services: Services): Promise<void> {
  for (const { name, pendingPick } of workspace.drafts.listDrafts()) {
    if (!pendingPick) continue
    await workspace.drafts.updateDraft(name, { pendingPick: undefined })
    const photos = await services.photoPicker.recoverPhotos()
    await importPhotos(
      workspace,
      services.imageCompressor,
      { draftName: name, ...pendingPick },
      photos,
    )
  }
}
