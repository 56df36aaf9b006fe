import { createDrawing, createRevision } from "@testing/drawings"
import {
  createDraft,
  createMarkupDraft,
  editVisit,
  saveConflictingEdit,
  saveSyncedVisit,
  saveVisit,
  setUpSyncedPhone,
  waitForFailure,
  waitUntilSynced,
} from "@tests/sync-driver"
import { createDeferred, waitUntil } from "@tests/wait"

import { createApproval, unlinkRevision } from "@/features/approvals/approval-writes"
import { closeSnag, createSnag, updateSnag } from "@/features/snags/snag-writes"

let context, owner, phone, workspace

beforeEach(async () => {
  context = await setUpSyncedPhone()
  ;({ owner, phone, workspace } = context)
})

test("after Keep theirs, a later edit of the same field asks again", async () => {
  const visit = await saveSyncedVisit(context)
  const conflict = await saveConflictingEdit(context, visit)
  await editVisit(context, visit, { note: "Mine, extended" })

  await workspace.recovery.resolveConflict(conflict.id, "server")

  expect(workspace.recovery.listConflicts(await waitForFailure(workspace))).toEqual([
    { fieldName: "note", localValue: "Mine, extended", serverValue: "Theirs" },
  ])
})

test("discarding an edit causes no conflict for the later ones", async () => {
  const visit = await saveSyncedVisit(context)
  phone.network.setOnline(false)
  for (const note of ["First", "Second", "Third"]) await editVisit(context, visit, { note })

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
  const visit = await saveSyncedVisit(context, { photoCount: 1 })
  const { photoIds } = visit
  const draft = await createMarkupDraft(context, "visit", photoIds[0])
  const [copy] = draft.files
  await phone.fileStore.removeFile(copy.path)
  await editVisit(context, visit, { removePhotoIds: photoIds }, draft)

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
