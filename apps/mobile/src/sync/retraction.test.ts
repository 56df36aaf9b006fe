import {
  createDraft,
  createMarkupDraft,
  createVisitDraft,
  editVisit,
  saveConflictingEdit,
  saveSyncedVisit,
  saveVisit,
  setUpSyncedPhone,
  suspendUploads,
  waitUntilIdle,
  waitUntilSent,
  waitUntilSynced,
} from "@tests/sync-driver"

import { deleteProject } from "@/features/projects/project-writes"
import { closeSnag, createSnag } from "@/features/snags/snag-writes"
import { deleteVisit } from "@/features/visits/visit-writes"

const HIDDEN = { visibleToClient: false }

let context, owner, project, phone, workspace

beforeEach(async () => {
  context = await setUpSyncedPhone()
  ;({ owner, project, phone, workspace } = context)
})

/** Saves `changes` with a new photo, and returns the function that lets that photo upload. */
async function saveUploadingEdit(visit, changes = {}) {
  const resumeUploads = suspendUploads(context)
  await editVisit(context, visit, changes, await createVisitDraft(context, 1))
  await waitUntilSent(workspace)
  return resumeUploads
}

async function listServerVisits() {
  await waitUntilSent(workspace)
  return owner.listRecords("visit")
}

describe("hiding a visit", () => {
  test("does not wait for the photos of the same edit", async () => {
    await saveUploadingEdit(await saveSyncedVisit(context), HIDDEN)

    expect(await listServerVisits()).toMatchObject([{ ...HIDDEN, photoIds: [] }])
    expect(workspace.outbox.operations[0].clientNotice).toBeUndefined()
  })

  test("leaves the rest of the edit to sync afterwards", async () => {
    const changes = { ...HIDDEN, note: "Edited" }
    const resumeUploads = await saveUploadingEdit(await saveSyncedVisit(context), changes)

    resumeUploads()
    await waitUntilSynced(workspace)

    expect(await listServerVisits()).toMatchObject([{ ...changes, photoIds: [expect.any(String)] }])
  })

  test("does not wait for a conflict in the same edit", async () => {
    await saveConflictingEdit(context, await saveSyncedVisit(context), HIDDEN)

    expect(await listServerVisits()).toMatchObject([{ ...HIDDEN, note: "Theirs" }])
  })

  test("is repeated after a server error", async () => {
    const visit = await saveSyncedVisit(context)
    const stopIntercepting = phone.network.interceptRequests(
      `PATCH /visits/${visit.id}`,
      () => new Response(null, { status: 503 }),
    )
    await saveUploadingEdit(visit, HIDDEN)

    stopIntercepting()
    phone.clock.advanceTime(10_000)

    expect(await listServerVisits()).toMatchObject([HIDDEN])
  })

  test("does not wait behind its failed edit", async () => {
    const visit = await saveSyncedVisit(context)
    await saveConflictingEdit(context, visit)

    await editVisit(context, visit, HIDDEN)

    expect(await listServerVisits()).toMatchObject([HIDDEN])
  })

  test("does not wait behind its uploading edit", async () => {
    const visit = await saveSyncedVisit(context)
    await saveUploadingEdit(visit)

    await editVisit(context, visit, HIDDEN)

    expect(await listServerVisits()).toMatchObject([HIDDEN])
    expect(workspace.outbox.operations).toHaveLength(1)
  })

  test("waits behind an earlier edit that shows it", async () => {
    const visit = await saveSyncedVisit(context, HIDDEN)
    const conflict = await saveConflictingEdit(context, visit, { visibleToClient: true })
    await editVisit(context, visit, HIDDEN)
    await waitUntilIdle(workspace)

    await workspace.recovery.resolveConflict(conflict.id, "local")
    await waitUntilSynced(workspace)

    expect(await listServerVisits()).toMatchObject([HIDDEN])
  })

  test("causes no conflict for a later edit when the rest is discarded", async () => {
    const visit = await saveSyncedVisit(context)
    await saveUploadingEdit(visit, HIDDEN)
    await editVisit(context, visit, { visibleToClient: true })

    await workspace.recovery.discardOperation(workspace.outbox.operations[0].id)

    expect(await listServerVisits()).toMatchObject([{ visibleToClient: true }])
    expect(workspace.outbox.operations).toEqual([])
  })
})

describe("removing a photo", () => {
  test("does not wait for the photos of the same edit", async () => {
    const visit = await saveSyncedVisit(context, { photoCount: 2 })

    await saveUploadingEdit(visit, { removePhotoIds: [visit.photoIds[0]] })

    expect(await listServerVisits()).toMatchObject([{ photoIds: [visit.photoIds[1]] }])
  })

  test("syncs with the new photo if the visit would otherwise be empty", async () => {
    const visit = await saveSyncedVisit(context, { photoCount: 1, note: "" })
    const resumeUploads = await saveUploadingEdit(visit, { removePhotoIds: visit.photoIds })
    const { photoIds } = workspace.view.findRecord("visit", visit.id)

    resumeUploads()
    await waitUntilSynced(workspace)

    expect(await listServerVisits()).toMatchObject([{ photoIds }])
  })

  test("waits behind the edit that adds it", async () => {
    const visit = await saveSyncedVisit(context)
    const resumeUploads = await saveUploadingEdit(visit)
    const { photoIds } = workspace.view.findRecord("visit", visit.id)
    await editVisit(context, visit, { removePhotoIds: photoIds })
    await waitUntilSent(workspace)

    resumeUploads()
    await waitUntilSynced(workspace)

    expect(await listServerVisits()).toMatchObject([{ photoIds: [] }])
  })

  test("waits for its marked-up copy", async () => {
    const visit = await saveSyncedVisit(context, { photoCount: 1 })
    const { photoIds } = visit
    suspendUploads(context)

    const draft = await createMarkupDraft(context, "visit", photoIds[0])
    await editVisit(context, visit, { removePhotoIds: photoIds }, draft)

    expect(await listServerVisits()).toMatchObject([{ photoIds }])
  })
})

describe("moving a visit", () => {
  test("does not wait behind its uploading photos", async () => {
    const { id: projectId } = await owner.createProject()
    const visit = await saveSyncedVisit(context)
    await saveUploadingEdit(visit)

    await editVisit(context, visit, { projectId })

    expect(await listServerVisits()).toMatchObject([{ projectId }])
  })

  test("does not show the other client a note that was since corrected", async () => {
    const { id: projectId } = await owner.createProject()
    const visit = await saveSyncedVisit(context, { note: "Private remark" })
    await saveUploadingEdit(visit, { note: "Corrected" })

    await editVisit(context, visit, { projectId })

    expect(await listServerVisits()).toMatchObject([{ projectId: project.id }])
  })
})

describe("a delete", () => {
  test("replaces the visit's uploading edit", async () => {
    const visit = await saveSyncedVisit(context)
    await saveUploadingEdit(visit)

    await deleteVisit(workspace, visit)

    expect(await listServerVisits()).toEqual([])
    expect(workspace.outbox.operations).toEqual([])
  })

  test("replaces an edit that fails after the delete is saved", async () => {
    const visit = await saveSyncedVisit(context)
    phone.network.setOnline(false)
    await owner.sendJson("PATCH", `/visits/${visit.id}`, { note: "Theirs" })
    await editVisit(context, visit, { note: "Mine" })
    await deleteVisit(workspace, visit)

    phone.network.setOnline(true)
    await waitUntilIdle(workspace)

    expect(await listServerVisits()).toEqual([])
    expect(workspace.outbox.operations).toEqual([])
  })

  test("replaces the uploading visits of its project", async () => {
    suspendUploads(context)
    await saveVisit(context, { photoCount: 1 })

    await deleteProject(workspace, project)
    await waitUntilSent(workspace)

    expect(await owner.listRecords("project")).toEqual([])
    expect(workspace.outbox.operations).toEqual([])
  })

  test("keeps the edit of a visit that a teammate moved out of the project", async () => {
    const { id: projectId } = await owner.createProject()
    const visit = await saveSyncedVisit(context)
    const resumeUploads = await saveUploadingEdit(visit, { note: "Edited" })
    await owner.sendJson("PATCH", `/visits/${visit.id}`, { projectId })
    await deleteProject(workspace, project)
    await waitUntilSent(workspace)

    resumeUploads()
    await waitUntilSynced(workspace)

    expect(await listServerVisits()).toMatchObject([{ projectId, note: "Edited" }])
  })

  test("keeps an uploading snag that was closed after the delete", async () => {
    suspendUploads(context)
    const fields = { projectId: project.id, description: "Crack", contractorName: "Tiler" }
    await createSnag(workspace, fields, await createDraft(context, "snagBefore", 1))
    const [snag] = workspace.view.listRecords("snag")
    const draft = await createDraft(context, "snagAfter", 1)

    await Promise.all([deleteProject(workspace, project), closeSnag(workspace, snag, draft)])
    await waitUntilSent(workspace)

    expect(workspace.outbox.operations).toMatchObject([{ kind: "create" }, { kind: "action" }])
  })

  test("keeps the uploading edit if the server refuses the delete", async () => {
    const visit = await saveSyncedVisit(context)
    await saveUploadingEdit(visit)
    phone.network.interceptRequests(`DELETE /visits/${visit.id}`, () =>
      Response.json({ code: "injected" }, { status: 403, headers: { "X-Corbel-Api": "1" } }),
    )

    await deleteVisit(workspace, visit)
    await waitUntilSent(workspace)

    expect(workspace.outbox.operations).toMatchObject([{ kind: "update" }, { status: "failed" }])
  })
})
