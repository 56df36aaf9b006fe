import { hasAllPages, type PagedRevision } from "./page-files"
import type { RecordView } from "./record-view"

/** Returns an active project's current revisions, and its earlier ones with an open snag's pin. */
export function listRequiredRevisions(view: RecordView, projectId: string): PagedRevision[] {
  if (view.findRecord("project", projectId)?.status !== "active") return []
  const pinnedIds = findPinnedRevisionIds(view)
  return view
    .listRecords("drawingRevision")
    .filter(({ id, drawingId, isConfirmed, supersededAt }) => {
      const isInProject = view.findRecord("drawing", drawingId)?.projectId === projectId
      return isInProject && isConfirmed && (supersededAt === null || pinnedIds.has(id))
    })
}

/**
 * Returns the ids of the revisions whose pages stay on the phone. A superseded revision stays
 * while an open snag is pinned on it, or its replacement has not been downloaded.
 */
export function findRetainedRevisionIds(
  view: RecordView,
  fileNames: ReadonlySet<string>,
  viewedIds: ReadonlySet<string>,
): Set<string> {
  const pinnedIds = findPinnedRevisionIds(view)
  const revisions = view.listRecords("drawingRevision").filter(({ id, drawingId }) => {
    const drawing = view.findRecord("drawing", drawingId)
    const project = drawing && view.findRecord("project", drawing.projectId)
    if (!project) return false
    if (viewedIds.has(id)) return true
    if (project.status === "archived") return false
    const current = view.findRecord("drawingRevision", drawing.currentRevisionId ?? id)
    return !current || current.id === id || pinnedIds.has(id) || !hasAllPages(fileNames, current)
  })
  return new Set(revisions.map(({ id }) => id))
}

function findPinnedRevisionIds(view: RecordView): Set<string> {
  const snags = view.listRecords("snag")
  return new Set(
    snags.flatMap(({ pin, status }) => (pin && status === "open" ? pin.revisionId : [])),
  )
}
