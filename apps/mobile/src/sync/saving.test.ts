import { randomUUID } from "node:crypto"

import {
  createVisitDraft,
  saveVisit,
  setUpSyncedPhone,
  waitForFailure,
  waitUntilIdle,
  waitUntilOffline,
  waitUntilSynced,
} from "@tests/sync-driver"
import { createDeferred, waitUntil } from "@tests/wait"

import { createProject, deleteProject } from "@/features/projects/project-writes"
import { createVisit, deleteVisit, updateVisit } from "@/features/visits/visit-writes"

let context, owner, project, phone, workspace

beforeEach(async () => {
  context = await setUpSyncedPhone()
  ;({ owner, project, phone, workspace } = context)
})

async function saveProject() {
  const id = randomUUID()
  await createProject(workspace, id, { name: "Café", clientName: "A", status: "active" })
  return workspace.view.findRecord("project", id)
}

async function saveVisitWithDroppedResponse(fields) {
  phone.network.dropNextResponse("POST /visits")
  const visit = await saveVisit(context, fields)
  await waitUntil(() => phone.network.droppedResponseCount === 1)
  return visit
}

test("a save is one storage write", async () => {
  phone.network.setOnline(false)
  const draft = await createVisitDraft(context, 3)
  phone.storage.writtenKeys = []

  await createVisit(workspace, { projectId: project.id, date: "2026-12-08", note: "" }, draft)

  expect(phone.storage.writtenKeys).toEqual([
    expect.stringContaining(`corbel/1/${owner.memberId}/outbox/`),
  ])
})

test.each([
  ["reported", true],
  ["unreported", false],
])(
  "a visit corrected during a %s loss of signal is published corrected",
  async (_name, emitsEvent) => {
    phone.network.setOnline(false, { emitsEvent })
    const visit = await saveVisit(context, { note: "Private remark" })
    await waitUntilOffline(workspace)
    await updateVisit(workspace, visit, { note: "Corrected" })

    phone.network.setOnline(true)
    await waitUntilSynced(workspace)

    expect(await owner.listRecords("visit")).toMatchObject([{ note: "Corrected" }])
    expect(phone.network.countRequests(`PATCH /visits/${visit.id}`)).toBe(0)
  },
)

test("a photo removed from an unsent visit is never uploaded", async () => {
  phone.network.setOnline(false)
  const visit = await saveVisit(context, { photoCount: 2 })
  await updateVisit(workspace, visit, { removePhotoIds: [visit.photoIds[0]] })

  phone.network.setOnline(true)
  await waitUntilSynced(workspace)

  expect(phone.network.countRequests("POST /media")).toBe(1)
})

test("deleting an unsent project cancels it and its visits", async () => {
  phone.network.setOnline(false)
  const newProject = await saveProject()
  await saveVisit(context, { projectId: newProject.id })

  await deleteProject(workspace, newProject)

  expect(workspace.outbox.operations).toEqual([])
})

test("an edit after a dropped response is applied to the stored visit", async () => {
  const visit = await saveVisitWithDroppedResponse({ note: "First" })
  await updateVisit(workspace, visit, { note: "Second" })

  phone.network.setOnline(true)
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toMatchObject([{ note: "Second" }])
})

test("a delete after a dropped response deletes the stored visit", async () => {
  await deleteVisit(workspace, await saveVisitWithDroppedResponse())

  phone.network.setOnline(true)
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toEqual([])
})

test("discarding after a dropped response deletes the stored visit", async () => {
  await saveVisitWithDroppedResponse()
  await workspace.recovery.discardOperation(workspace.outbox.operations[0].id)

  phone.network.setOnline(true)
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toEqual([])
})

test.each(["POST /media", "POST /visits"])(
  "a dropped response to %s duplicates nothing",
  async (route) => {
    phone.network.dropNextResponse(route)
    const { photoIds } = await saveVisit(context, { photoCount: 1 })
    await waitUntilOffline(workspace)

    phone.network.setOnline(true)
    await waitUntilSynced(workspace)

    expect(await owner.listRecords("visit")).toMatchObject([{ photoIds }])
  },
)

test("an unsent visit can move to a project that was created after it", async () => {
  phone.network.setOnline(false)
  const visit = await saveVisit(context)
  const newProject = await saveProject()
  await updateVisit(workspace, visit, { projectId: newProject.id })

  phone.network.setOnline(true)
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toMatchObject([{ projectId: newProject.id }])
})

test("hiding a visit does not wait behind another visit's upload", async () => {
  const visit = await saveVisit(context)
  await waitUntilSynced(workspace)
  phone.network.interceptRequests("POST /media", () => new Promise(() => {}))
  await saveVisit(context, { photoCount: 3 })

  await updateVisit(workspace, visit, { visibleToClient: false })
  await waitUntil(() => workspace.outbox.operations.length === 1)

  expect(await owner.listRecords("visit")).toMatchObject([{ visibleToClient: false }])
})

test("a project delete waits for an earlier move of its visit", async () => {
  const visit = await saveVisit(context)
  const newProject = await saveProject()
  await waitUntilSynced(workspace)
  const upload = createDeferred()
  phone.network.interceptRequests("POST /media", (sendRequest) => upload.promise.then(sendRequest))
  await updateVisit(
    workspace,
    visit,
    { projectId: newProject.id },
    await createVisitDraft(context, 1),
  )

  await deleteProject(workspace, project)
  await workspace.engine.pullChanges()
  upload.resolve()
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toMatchObject([{ projectId: newProject.id }])
})

test("a failed visit does not block the next one", async () => {
  phone.network.setOnline(false)
  await saveVisit(context, { photoCount: 1 })
  await phone.fileStore.removeFile((await phone.listUploadFiles())[0])
  await saveVisit(context, { note: "Next", photoCount: 1 })

  phone.network.setOnline(true)
  await waitUntilIdle(workspace)

  expect(await owner.listRecords("visit")).toMatchObject([{ note: "Next" }])
})

test("a delete replaces the record's failed edit", async () => {
  const visit = await saveVisit(context)
  await waitUntilSynced(workspace)
  await owner.sendJson("PATCH", `/visits/${visit.id}`, { note: "Theirs" })
  await updateVisit(workspace, visit, { note: "Mine" })
  await waitForFailure(workspace)

  await deleteVisit(workspace, visit)
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toEqual([])
})
