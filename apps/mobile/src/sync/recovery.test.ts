import { createDrawing, createRevision } from "@testing/drawings"
import {
  createDraft,
  createVisitDraft,
  saveVisit,
  setUpSyncedPhone,
  waitForFailure,
  waitUntilIdle,
  waitUntilSynced,
} from "@tests/sync-driver"
import { createDeferred, waitUntil } from "@tests/wait"

import { createApproval, unlinkRevision } from "@/features/approvals/approval-writes"
import { closeSnag, createSnag, updateSnag } from "@/features/snags/snag-writes"
import { updateVisit } from "@/features/visits/visit-writes"

let context, owner, phone, workspace

beforeEach(async () => {
  context = await setUpSyncedPhone()
  ;({ owner, phone, workspace } = context)
})

async function saveSyncedVisit(fields) {
  const visit = await saveVisit(context, fields)
  await waitUntilSynced(workspace)
  return visit
}

function editVisit({ id }, changes, draft) {
  return updateVisit(workspace, workspace.view.findRecord("visit", id), changes, draft)
}

async function saveConflictingEdit(visit, changes) {
  await owner.sendJson("PATCH", `/visits/${visit.id}`, { note: "Theirs" })
  await updateVisit(workspace, visit, { note: "Mine", ...changes })
  await waitUntilIdle(workspace)
  return waitForFailure(workspace)
}

describe("hiding a visit", () => {
  test("does not wait behind its failed edit", async () => {
    const visit = await saveSyncedVisit()
    await saveConflictingEdit(visit)

    await editVisit(visit, { visibleToClient: false })
    await waitUntilIdle(workspace)

    expect(await owner.listRecords("visit")).toMatchObject([{ visibleToClient: false }])
  })

  test("does not wait behind its uploading edit", async () => {
    const visit = await saveSyncedVisit()
    phone.network.interceptRequests("POST /media", () => new Promise(() => {}))
    await editVisit(visit, {}, await createVisitDraft(context, 1))

    await editVisit(visit, { visibleToClient: false })
    await waitUntil(() => workspace.outbox.operations.length === 1)

    expect(await owner.listRecords("visit")).toMatchObject([{ visibleToClient: false }])
  })

  test("waits behind an earlier edit that shows it", async () => {
    const visit = await saveSyncedVisit({ visibleToClient: false })
    const conflict = await saveConflictingEdit(visit, { visibleToClient: true })
    await editVisit(visit, { visibleToClient: false })
    await waitUntilIdle(workspace)

    await workspace.recovery.resolveConflict(conflict.id, "local")
    await waitUntilSynced(workspace)

    expect(await owner.listRecords("visit")).toMatchObject([{ visibleToClient: false }])
  })
})

test("after Keep theirs, a later edit of the same field asks again", async () => {
  const visit = await saveSyncedVisit()
  const conflict = await saveConflictingEdit(visit)
  await editVisit(visit, { note: "Mine, extended" })

  await workspace.recovery.resolveConflict(conflict.id, "server")

  expect(workspace.recovery.listConflicts(await waitForFailure(workspace))).toEqual([
    { fieldName: "note", localValue: "Mine, extended", serverValue: "Theirs" },
  ])
})

test("discarding an edit causes no conflict for the later ones", async () => {
  const visit = await saveSyncedVisit()
  phone.network.setOnline(false)
  for (const note of ["First", "Second", "Third"]) await editVisit(visit, { note })

  await workspace.recovery.discardOperation(workspace.outbox.operations[0].id)
  phone.network.setOnline(true)
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toMatchObject([{ note: "Third" }])
})

test("a visit that is discarded while its request is in flight is deleted", async () => {
  const request = createDeferred()
  phone.network.interceptRequests("POST /visits", (sendRequest) =>
    request.promise.then(sendRequest),
  )
  await saveVisit(context)
  await waitUntil(() => phone.network.countRequests("POST /visits") === 1)

  await workspace.recovery.discardOperation(workspace.outbox.operations[0].id)
  request.resolve()
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toEqual([])
})

test("discarding an operation aborts its upload", async () => {
  let uploadSignal
  phone.network.interceptRequests("POST /media", (_sendRequest, { signal }) => {
    uploadSignal = signal
    return new Promise(() => {})
  })
  await saveVisit(context, { photoCount: 1 })
  await waitUntil(() => uploadSignal)

  await workspace.recovery.discardOperation(workspace.outbox.operations[0].id)

  expect(uploadSignal.aborted).toBe(true)
})

test("removing a failed marked-up copy keeps the original photo", async () => {
  const visit = await saveSyncedVisit({ photoCount: 1 })
  const { photoIds } = visit
  const draft = await createVisitDraft(context, 1)
  const copy = { ...draft.files[0], replacedPhotoId: photoIds[0] }
  await phone.fileStore.removeFile(copy.path)
  await editVisit(visit, { removePhotoIds: photoIds }, { ...draft, files: [copy] })

  await workspace.recovery.removeFile((await waitForFailure(workspace)).id, copy.mediaId)
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toMatchObject([{ photoIds }])
})

test("an edit corrects the unsent create of a snag that was since closed", async () => {
  phone.network.setOnline(false)
  const fields = { projectId: context.project.id, description: "Private remark" }
  await createSnag(workspace, fields, await createDraft(context, "snag", 1))
  const [snag] = workspace.view.listRecords("snag")
  await closeSnag(workspace, snag, await createDraft(context, "snag", 1))

  await updateSnag(workspace, snag, { description: "Corrected" })

  expect(workspace.outbox.operations).toMatchObject([
    { kind: "create", body: { description: "Corrected" } },
    { kind: "action" },
  ])
})

test("a request whose drawing was deleted can be sent without it", async () => {
  const drawing = await createDrawing(owner, context.project)
  const revision = await createRevision(owner, drawing)
  await owner.sendJson("DELETE", `/drawings/${drawing.id}`)
  const values = { type: "material", title: "Tiles", description: "", revisionId: revision.id }
  await createApproval(
    workspace,
    context.project.id,
    values,
    await createDraft(context, "approval", 1),
  )

  await workspace.recovery.retryOperation((await waitForFailure(workspace)).id, unlinkRevision)
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("approval")).toMatchObject([{ title: "Tiles", revisionId: null }])
})
