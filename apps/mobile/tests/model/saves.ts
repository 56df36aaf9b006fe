import { randomUUID } from "node:crypto"

import { createPayment } from "@/features/fees/fee-writes"
import { createProject, deleteProject } from "@/features/projects/project-writes"
import { closeSnag, createSnag, reopenSnag } from "@/features/snags/snag-writes"
import { createVisit, deleteVisit, updateVisit } from "@/features/visits/visit-writes"

import { createDraft } from "../sync-driver"

const DATE = "2026-12-08"

/**
 * Each save gets a record of its `targetType`, if it has one. Before saving, it tells the ledger
 * what may now disappear. It returns what must hold on the server once the app has reported success.
 */
export const SAVES = {
  createProject: {
    async run({ workspace }) {
      const id = randomUUID()
      await createProject(workspace, id, { name: id, clientName: "Client", status: "handedOver" })
      return { id }
    },
  },
  deleteProject: {
    targetType: "project",
    async run({ workspace, ledger }, project) {
      ledger.allowDeletion(project.id)
      await deleteProject(workspace, project)
      return { id: project.id, isDeleted: true }
    },
  },
  createVisit: {
    targetType: "project",
    async run(context, project) {
      const draft = await createDraft(context, "visit", context.photoCount)
      const fields = {
        projectId: project.id,
        date: DATE,
        note: randomUUID(),
        visibleToClient: true,
      }
      context.ledger.addParent(draft.id, project.id)
      await createVisit(context.workspace, fields, draft)
      return { id: draft.id, addedFiles: draft.files }
    },
  },
  editNote: {
    targetType: "visit",
    async run({ workspace, ledger }, visit) {
      const note = randomUUID()
      ledger.allowReplacement(visit.note, note)
      await updateVisit(workspace, visit, { note })
      return { id: visit.id, note }
    },
  },
  hideVisit: {
    targetType: "visit",
    async run(context, visit) {
      const draft = await createDraft(context, "visit", context.photoCount)
      await updateVisit(context.workspace, visit, { visibleToClient: false }, draft)
      return { id: visit.id, isHidden: true, addedFiles: draft.files }
    },
  },
  moveVisit: {
    targetType: "visit",
    async run({ workspace, ledger }, visit) {
      const projectId = workspace.view.listRecords("project").at(-1)?.id ?? visit.projectId
      ledger.addParent(visit.id, projectId)
      await updateVisit(workspace, visit, { projectId })
      return { id: visit.id }
    },
  },
  replacePhoto: {
    targetType: "visit",
    async run(context, visit) {
      const removePhotoIds = visit.photoIds.slice(0, 1)
      const draft = await createDraft(context, "visit", context.photoCount)
      removePhotoIds.forEach((photoId) => context.ledger.allowDeletion(photoId))
      await updateVisit(context.workspace, visit, { removePhotoIds }, draft)
      return { id: visit.id, addedFiles: draft.files, removePhotoIds }
    },
  },
  deleteVisit: {
    targetType: "visit",
    async run({ workspace, ledger }, visit) {
      ledger.allowDeletion(visit.id)
      await deleteVisit(workspace, visit)
      return { id: visit.id, isDeleted: true }
    },
  },
  createSnag: {
    targetType: "project",
    async run(context, project) {
      const draft = await createDraft(context, "snagBefore", 1)
      const fields = { projectId: project.id, description: "Cracked tile", contractorName: "Tiler" }
      context.ledger.addParent(draft.id, project.id)
      await createSnag(context.workspace, fields, draft)
      return { id: draft.id, addedFiles: draft.files }
    },
  },
  toggleSnag: {
    targetType: "snag",
    async run(context, snag) {
      if (snag.status === "closed") {
        await reopenSnag(context.workspace, snag)
        return { id: snag.id }
      }
      const draft = await createDraft(context, "snagAfter", 1)
      await closeSnag(context.workspace, snag, draft)
      return { id: snag.id, addedFiles: draft.files }
    },
  },
  addPayment: {
    targetType: "milestone",
    async run({ workspace, ledger }, milestone) {
      const id = randomUUID()
      ledger.addParent(id, milestone.projectId)
      await createPayment(workspace, milestone, id, { amount: 100, date: DATE })
      return { id }
    },
  },
}
