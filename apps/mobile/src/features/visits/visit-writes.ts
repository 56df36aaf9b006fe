import type { Schemas } from "@/api/types"
import { formatShortDate } from "@/lib/dates"
import type { Collection } from "@/sync/collection"
import type { Draft } from "@/sync/drafts"
import type { SaveOptions } from "@/sync/record-writer"
import type { Workspace } from "@/sync/workspace"

import type { Visit } from "./visit-rules"

type VisitFields = Required<Schemas["VisitFields"]>
type VisitChanges = Omit<Schemas["VisitUpdate"], "previous" | "addPhotoIds">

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
  const { changeLabel, clientNotice } = describeChanges(visit, changes)
  const options = {
    draft,
    changeLabel,
    clientNotice: visit.visibleToClient ? clientNotice : undefined,
  }
  return writer.updateRecord(visitCollection, visit, { ...changes, addPhotoIds }, options)
}

export function deleteVisit({ writer }: Workspace, visit: Visit): Promise<void> {
  const clientNotice = buildClientNotice("the visit you deleted")
  return writer.deleteRecord(visitCollection, visit, visit.visibleToClient ? { clientNotice } : {})
}

function describeChanges(visit: Visit, changes: VisitChanges): SaveOptions {
  if (changes.projectId && changes.projectId !== visit.projectId) {
    return { changeLabel: "Moved", clientNotice: buildClientNotice("the visit you moved") }
  }
  if (changes.visibleToClient === false && visit.visibleToClient) {
    return { changeLabel: "Hidden", clientNotice: buildClientNotice("the visit you hid") }
  }
  if (changes.removePhotoIds?.length)
    return { clientNotice: buildClientNotice("the photos you removed") }
  return {}
}

function buildClientNotice(subject: string): string {
  return `The client still sees ${subject} until this syncs.`
}
