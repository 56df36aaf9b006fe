import type { Schemas } from "@/api/types"
import { formatShortDate } from "@/lib/dates"
import type { Collection } from "@/sync/collection"
import type { Draft } from "@/sync/drafts"
import type { LocalFile } from "@/sync/operation"
import type { SaveOptions } from "@/sync/record-writer"
import type { Workspace } from "@/sync/workspace"

import type { Visit } from "./visit-rules"

type VisitFields = Required<Schemas["VisitFields"]>
type VisitChanges = Omit<Schemas["VisitUpdate"], "previous" | "addPhotoIds" | "photoReplacements">

export const visitCollection: Collection<"visit"> = {
  recordType: "visit",
  getCreatePath: () => "/visits",
  getRecordPath: (visit) => `/visits/${visit.id}`,
  isDeletable: true,
  getReferenceIds: (visit) => [visit.projectId],
  getTitle: (visit) => `Visit on ${formatShortDate(visit.date)}`,
}

export function createVisit(
  { writer, membership }: Workspace,
  { projectId, date, note, visibleToClient }: VisitFields,
  draft: Draft,
): Promise<void> {
  const body = {
    id: draft.id,
    projectId,
    date,
    note,
    visibleToClient,
    photoIds: draft.files.map(({ mediaId }) => mediaId),
    loggedAt: new Date().toISOString(),
  } satisfies Schemas["VisitCreate"]
  return writer.createRecord(visitCollection, body, { createdBy: membership.memberId }, { draft })
}

/** Saves `changes`, and adds the photos of `draft`. */
export function updateVisit(
  { writer }: Workspace,
  visit: Visit,
  changes: VisitChanges,
  draft?: Draft,
): Promise<void> {
  const addPhotoIds = draft?.files.map(({ mediaId }) => mediaId)
  const { changeLabel, ...clientOptions } = describeChanges(visit, changes, draft?.files ?? [])
  const options = { draft, changeLabel, ...(visit.visibleToClient && clientOptions) }
  return writer.updateRecord(visitCollection, visit, { ...changes, addPhotoIds }, options)
}

export function deleteVisit({ writer }: Workspace, visit: Visit): Promise<void> {
  const clientNotice = buildClientNotice("the visit you deleted")
  return writer.deleteRecord(visitCollection, visit, visit.visibleToClient ? { clientNotice } : {})
}

function describeChanges(
  visit: Visit,
  { projectId, visibleToClient, removePhotoIds = [] }: VisitChanges,
  files: LocalFile[],
): SaveOptions {
  if (visibleToClient === false && visit.visibleToClient) {
    return {
      changeLabel: "Hidden",
      clientNotice: buildClientNotice("the visit you hid"),
      retractionBody: { visibleToClient },
    }
  }
  if (projectId && projectId !== visit.projectId) {
    return {
      changeLabel: "Moved",
      clientNotice: buildClientNotice("the visit you moved"),
      retractionBody: { projectId, previous: { projectId: visit.projectId } },
    }
  }
  if (removePhotoIds.length === 0) return {}
  // An original stays until its marked-up copy has arrived.
  const retractedIds = removePhotoIds.filter((photoId) =>
    files.every(({ replacedPhotoId }) => replacedPhotoId !== photoId),
  )
  if (retractedIds.length === 0)
    return { clientNotice: buildClientNotice("the photos without your marks") }
  return {
    clientNotice: buildClientNotice("the photos you removed"),
    retractionBody: { removePhotoIds: retractedIds },
  }
}

function buildClientNotice(subject: string): string {
  return `The client still sees ${subject} until this syncs.`
}
