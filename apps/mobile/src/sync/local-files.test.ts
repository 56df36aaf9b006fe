import {
  createVisitDraft,
  saveVisit,
  setUpSyncedPhone,
  waitUntilIdle,
  waitUntilSynced,
} from "@tests/sync-driver"

import { createVisit } from "@/features/visits/visit-writes"

let context, owner, phone

beforeEach(async () => {
  context = await setUpSyncedPhone()
  ;({ owner, phone } = context)
  phone.network.setOnline(false)
})

test("queued photos upload after the document directory has moved", async () => {
  const { photoIds } = await saveVisit(context, { photoCount: 3 })
  phone.killProcess()
  phone.fileStore.relocateDocuments()
  phone.network.setOnline(true)

  await waitUntilSynced(await phone.openWorkspace())

  expect(await owner.listRecords("visit")).toMatchObject([{ photoIds }])
})

test("no stored value contains an absolute path", async () => {
  await saveVisit(context, { photoCount: 1 })
  await createVisitDraft(context, 1)

  expect([...phone.storage.values.values()].join()).not.toContain(phone.fileStore.rootDirectory)
})

test("a photo's file is kept until a pull has confirmed its visit", async () => {
  await saveVisit(context, { photoCount: 1 })
  phone.network.interceptRequests("GET /sync", () => new Response(null, { status: 502 }))

  phone.network.setOnline(true)
  await waitUntilIdle(context.workspace)

  expect(await owner.listRecords("visit")).toHaveLength(1)
  expect(await phone.listUploadFiles()).toHaveLength(1)
})

test("a confirmed photo moves from the document directory to the image cache", async () => {
  const { photoIds } = await saveVisit(context, { photoCount: 1 })

  phone.network.setOnline(true)
  await waitUntilSynced(context.workspace)

  expect(await phone.listUploadFiles()).toEqual([])
  expect(phone.imageCache.storeImage).toHaveBeenCalledWith(
    expect.any(String),
    `${photoIds[0]}-full`,
  )
})

test("launch removes unreferenced files and keeps queued and draft files", async () => {
  await saveVisit(context, { photoCount: 1 })
  await createVisitDraft(context, 1)
  const expectedPaths = await phone.listUploadFiles()
  await context.workspace.files.importFile(phone.createPhotos(1)[0].uri, "visit", "jpg")

  await phone.openWorkspace()

  expect(await phone.listUploadFiles()).toEqual(expectedPaths)
})

test("a draft that outlived its save is not offered again", async () => {
  const draft = await createVisitDraft(context, 1)
  phone.storage.shouldFailWrite = (key) => key.includes("/drafts/")
  await createVisit(context.workspace, { projectId: context.project.id, date: "2026-12-08" }, draft)

  const workspace = await phone.openWorkspace()

  expect(workspace.drafts.listDrafts()).toEqual([])
})
