import type { Schemas } from "@/api/types"
import type { Collection } from "@/sync/collection"
import type { Draft } from "@/sync/drafts"
import { ignoreStorageError } from "@/sync/member-storage"
import type { Workspace } from "@/sync/workspace"

import { buildDraftName, type SnagDetails } from "./snag-form"
import { formatSnagTitle, type Snag, truncateDescription, UNASSIGNED_NUMBER } from "./snag-rules"

type NewSnag = SnagDetails & Pick<Schemas["SnagCreate"], "projectId" | "pin">
type SnagChanges = Omit<Schemas["SnagUpdate"], "previous" | "addPhotoIds" | "photoReplacements">

export const snagCollection: Collection<"snag"> = {
  recordType: "snag",
  getCreatePath: () => "/snags",
  getRecordPath: (snag) => `/snags/${snag.id}`,
  isDeletable: true,
  getReferenceIds: ({ projectId, pin }) => (pin ? [projectId, pin.revisionId] : [projectId]),
  getTitle: (snag) => `${formatSnagTitle(snag)}: ${truncateDescription(snag)}`,
}

export function createSnag(
  { writer, membership }: Workspace,
  { pin = null, ...fields }: NewSnag,
  draft: Draft,
): Promise<void> {
  const body = {
    ...fields,
    id: draft.id,
    pin,
    photoIds: listPhotoIds(draft),
    loggedAt: new Date().toISOString(),
  } satisfies Schemas["SnagCreate"]
  return writer.createRecord(
    snagCollection,
    body,
    {
      number: UNASSIGNED_NUMBER,
      status: "open",
      closedAt: null,
      afterPhotoIds: [],
      createdBy: membership.memberId,
    },
    { draft },
  )
}

/** Saves `changes`, and adds the photos of `draft` to the before photos. */
export function updateSnag(
  { writer }: Workspace,
  snag: Snag,
  changes: SnagChanges,
  draft?: Draft,
): Promise<void> {
  const addPhotoIds = draft && listPhotoIds(draft)
  return writer.updateRecord(snagCollection, snag, { ...changes, addPhotoIds }, { draft })
}

/** Closes `snag` with the photos of `draft`. A closed snag gains them and keeps its `closedAt`. */
export function closeSnag({ writer }: Workspace, snag: Snag, draft: Draft): Promise<void> {
  const photoIds = listPhotoIds(draft)
  const closedAt = snag.closedAt ?? new Date().toISOString()
  const body = { photoIds, closedAt } satisfies Schemas["SnagClose"]
  // The whole list, so that applying it over a pull that already has the close repeats no photo.
  const afterPhotoIds = [...photoIds, ...snag.afterPhotoIds]
  return writer.runAction(
    snagCollection,
    snag,
    { name: "close", body, fields: { status: "closed", closedAt, afterPhotoIds } },
    { draft, changeLabel: "Closed" },
  )
}

export function reopenSnag({ writer }: Workspace, snag: Snag): Promise<void> {
  return writer.runAction(
    snagCollection,
    snag,
    { name: "reopen", fields: { status: "open", closedAt: null } },
    { changeLabel: "Reopened" },
  )
}

export async function deleteSnag({ writer, drafts }: Workspace, snag: Snag): Promise<void> {
  await writer.deleteRecord(snagCollection, snag)
  for (const purpose of ["edit", "close"] as const) {
    void drafts.removeDraft(buildDraftName(purpose, snag.id)).catch(ignoreStorageError)
  }
}

function listPhotoIds({ files }: Draft): string[] {
  return files.map(({ mediaId }) => mediaId)
}
