import { createDrawing, createRevision } from "@testing/drawings"
import { closeServerSnag, createServerSnag } from "@testing/snag-requests"
import { PHOTO_PATH } from "@testing/studio-client"
import { getPageRoute, listPageFiles } from "@tests/page-files"
import { saveVisit, setUpSyncedPhone, waitUntilSynced } from "@tests/sync-driver"
import { createDeferred, waitUntil } from "@tests/wait"

async function setUpRevision() {
  const context = await setUpSyncedPhone()
  const drawing = await createDrawing(context.owner, context.project)
  const issueRevision = (label) => createRevision(context.owner, drawing, { label }, PHOTO_PATH)
  const revision = await issueRevision("A")
  await context.workspace.engine.pullChanges()
  return { ...context, drawing, revision, issueRevision, route: getPageRoute(revision) }
}

/** Pulls, opens the project, and returns the ids of the revisions that then have a stored page. */
async function syncPages({ phone, project, workspace }) {
  await workspace.engine.pullChanges()
  workspace.pageDownloads.enqueueProject(project.id)
  await workspace.pageDownloads.processQueue()
  return (await listPageFiles(phone)).map((path) => path.match(/([^/]+)_1\.webp$/)[1])
}

test("a page is downloaded once, also across a restart", async () => {
  const context = await setUpRevision()
  await syncPages(context)

  await syncPages({ ...context, workspace: await context.phone.openWorkspace() })

  expect(context.phone.network.countRequests(context.route)).toBe(1)
})

test("a project that is not active downloads nothing", async () => {
  const context = await setUpRevision()

  await context.owner.sendJson("PATCH", `/projects/${context.project.id}`, { status: "handedOver" })

  expect(await syncPages(context)).toEqual([])
})

test("a download waits for the uploads in flight", async () => {
  const context = await setUpRevision()
  const { phone, project, workspace, route } = context
  const { promise, resolve } = createDeferred()
  phone.network.interceptRequests("POST /media", (sendRequest) => promise.then(sendRequest))
  await saveVisit(context, { photoCount: 1 })

  workspace.pageDownloads.enqueueProject(project.id)
  await workspace.engine.pullChanges()

  expect(phone.network.countRequests(route)).toBe(0)
  resolve()
  await waitUntil(() => workspace.pageFiles.fileNames.size === 1)
})

test("downloads resume after a lost connection", async () => {
  const context = await setUpRevision()
  context.phone.network.dropNextResponse(context.route)
  expect(await syncPages(context)).toEqual([])

  context.phone.network.setOnline(true)

  await waitUntil(() => context.workspace.pageFiles.fileNames.size === 1)
})

test("a superseded sheet stays until its replacement has been downloaded", async () => {
  const context = await setUpRevision()
  await syncPages(context)
  const replacement = await context.issueRevision("B")
  const stopFailing = context.phone.network.interceptRequests(
    getPageRoute(replacement),
    () => new Response("", { status: 502 }),
  )
  expect(await syncPages(context)).toEqual([context.revision.id])

  stopFailing()

  expect(await syncPages(context)).toEqual([replacement.id])
})

test("a superseded sheet is on the phone only while an open snag is pinned on it", async () => {
  const context = await setUpRevision()
  const pin = { revisionId: context.revision.id, pageNumber: 1, x: 0.5, y: 0.5 }
  const snag = await createServerSnag(context.owner, context.project, { pin })
  const replacement = await context.issueRevision("B")
  expect(await syncPages(context)).toContain(context.revision.id)

  await closeServerSnag(context.owner, snag)

  expect(await syncPages(context)).toEqual([replacement.id])
})

test.each([
  ["deleting the drawing", ({ drawing }) => ["DELETE", `/drawings/${drawing.id}`]],
  [
    "archiving the project",
    ({ project }) => ["PATCH", `/projects/${project.id}`, { status: "archived" }],
  ],
])("%s removes its pages", async (_name, buildRequest) => {
  const context = await setUpRevision()
  await syncPages(context)

  await context.owner.sendJson(...buildRequest(context))

  expect(await syncPages(context)).toEqual([])
})

test("clearing the downloads keeps unsynced work", async () => {
  const context = await setUpRevision()
  const { owner, phone, workspace } = context
  await syncPages(context)
  phone.network.setOnline(false)
  const { photoIds } = await saveVisit(context, { photoCount: 1 })

  await workspace.pageDownloads.clearDownloads()

  phone.network.setOnline(true)
  await waitUntilSynced(workspace)
  expect(await owner.listRecords("visit")).toMatchObject([{ photoIds }])
  expect(await listPageFiles(phone)).toEqual([])
})

test("signing out removes the pages", async () => {
  const context = await setUpRevision()
  await syncPages(context)

  await context.workspace.removeDownloadedData()

  expect(await listPageFiles(context.phone)).toEqual([])
})

test("a full disk stops the queue after one page", async () => {
  const context = await setUpRevision()
  const { owner, project, phone } = context
  await createRevision(
    owner,
    await createDrawing(owner, project, { title: "Roof" }),
    {},
    PHOTO_PATH,
  )
  phone.fileStore.importFile = jest.fn().mockRejectedValue(new Error("ENOSPC"))

  await syncPages(context)

  expect(phone.fileStore.importFile).toHaveBeenCalledTimes(1)
})
