import fs from "node:fs"
import path from "node:path"

import { createDrawing, createRevision, REVISION_A_PATH } from "@testing/drawings"
import { PHOTO_PATH } from "@testing/studio-client"
import { createDocument } from "@tests/documents"
import {
  setUpSyncedPhone,
  waitForFailure,
  waitUntilIdle,
  waitUntilSynced,
} from "@tests/sync-driver"

import { createApproval } from "@/features/approvals/approval-writes"

import { loadRevisionFile } from "./drawing-files"
import { summarizeDrawings } from "./drawing-rules"
import { deleteDrawing } from "./drawing-writes"
import { rebaseRevisions } from "./revision-recovery"
import { addDocuments, getSetDraftName, issueSet, readSetValues } from "./set-draft"
import { planRevisions } from "./set-plan"

function listDrawings({ view }) {
  return summarizeDrawings(view.listRecords("drawing"), view.listRecords("drawingRevision"))
}

async function issueDocuments({ phone, project, workspace }, ...documents) {
  const services = phone.createServices()
  await addDocuments(workspace, services, { projectId: project.id }, documents)
  const { entries } = readSetValues(workspace.drafts.findDraft(getSetDraftName(project.id)))
  const plan = planRevisions(entries, listDrawings(workspace))
  await issueSet(workspace, services.idGenerator, project.id, plan)
}

async function setUpDrawing(filePath = PHOTO_PATH) {
  const context = await setUpSyncedPhone()
  const drawing = await createDrawing(context.owner, context.project, { title: "Plan 1/2" })
  const revision = await createRevision(context.owner, drawing, {}, filePath)
  await waitUntilIdle(context.workspace)
  const loadFile = (options = {}) =>
    loadRevisionFile(context.workspace, context.phone.fileStore, { drawing, revision }, options)
  return { ...context, drawing, revision, loadFile }
}

async function listServerLabels(owner) {
  const revisions = await owner.listRecords("drawingRevision")
  revisions.sort((first, second) => first.uploadedAt.localeCompare(second.uploadedAt))
  return revisions.map(({ label }) => label)
}

test("every sheet of a 40-sheet set reaches the server", async () => {
  const context = await setUpSyncedPhone()
  const documents = Array.from({ length: 40 }, (_, index) =>
    createDocument(context.phone, `A-${101 + index} Plan.jpg`),
  )

  await issueDocuments(context, ...documents)
  await waitUntilIdle(context.workspace)
  await waitUntilSynced(context.workspace)

  expect(await listServerLabels(context.owner)).toEqual(Array(40).fill("A"))
})

test("a revision waits for the earlier one whose upload is delayed", async () => {
  const context = await setUpDrawing()
  const { owner, phone, workspace } = context
  const stopIntercepting = phone.network.interceptRequests("POST /media", async () => {
    stopIntercepting()
    return new Response(null, { status: 502 })
  })
  await issueDocuments(context, createDocument(phone, "A-101 Rev B.jpg"))
  await issueDocuments(context, createDocument(phone, "A-101 Rev C.jpg"))
  await waitUntilIdle(workspace)

  await workspace.engine.syncNow()
  await waitUntilSynced(workspace)

  expect(await listServerLabels(owner)).toEqual(["A", "B", "C"])
})

test("a duplicate drawing's queued revisions follow the teammate's in order", async () => {
  const context = await setUpSyncedPhone()
  const { owner, phone, project, workspace } = context
  phone.network.setOnline(false)
  await issueDocuments(context, createDocument(phone, "a101 ground floor plan.jpg"))
  await issueDocuments(context, createDocument(phone, "a101 ground floor plan.jpg"))
  await createRevision(owner, await createDrawing(owner, project), {}, PHOTO_PATH)
  phone.network.setOnline(true)
  const failed = await waitForFailure(workspace)
  await waitUntilIdle(workspace)

  const target = listDrawings(workspace).find(({ drawing }) => drawing.isConfirmed)
  await rebaseRevisions(workspace, failed, target)
  await waitUntilSynced(workspace)

  expect(await listServerLabels(owner)).toEqual(["A", "B", "C"])
  expect(listDrawings(workspace)).toHaveLength(1)
})

test("a refused revision does not block the deletion of its drawing", async () => {
  const context = await setUpDrawing()
  const { owner, phone, workspace } = context
  await issueDocuments(context, createDocument(phone, "A-101.pdf", "%PDF-1.7 truncated"))
  await waitForFailure(workspace)

  await deleteDrawing(workspace, listDrawings(workspace)[0].drawing)
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("drawing")).toEqual([])
})

test("an oversized file is refused by name before it is queued", async () => {
  const context = await setUpSyncedPhone()
  const document = createDocument(context.phone, "Survey.pdf", "%PDF-1.7")
  fs.truncateSync(document.uri, 201 * 1024 * 1024)

  await expect(issueDocuments(context, document)).rejects.toThrow(
    "Survey.pdf: The file is 201 MB, over the limit of 200 MB.",
  )
})

test("a download is unchanged and has a safe, meaningful name", async () => {
  const { loadFile } = await setUpDrawing(REVISION_A_PATH)

  const uri = await loadFile()

  expect(path.basename(uri)).toBe("A-101 Plan 1-2 Rev A.pdf")
  expect(fs.readFileSync(uri).equals(fs.readFileSync(REVISION_A_PATH))).toBe(true)
})

test("a downloaded file opens again offline", async () => {
  const { phone, loadFile } = await setUpDrawing()
  const uri = await loadFile()

  phone.network.setOnline(false)

  expect(await loadFile()).toBe(uri)
})

test("signing out removes downloads", async () => {
  const { workspace, loadFile } = await setUpDrawing()
  const uri = await loadFile()

  await workspace.removeDownloadedData()

  expect(fs.existsSync(uri)).toBe(false)
})

test.each([
  ["a captive portal's page", () => new Response("Sign in to the Wi-Fi")],
  [
    "a body that is cut off",
    async (sendRequest) => {
      const { headers } = await sendRequest()
      const reader = { read: () => Promise.reject(new Error("reset")), cancel: async () => {} }
      return { ok: true, status: 200, headers, body: { getReader: () => reader } }
    },
  ],
])("%s is not cached as the file", async (_description, interceptor) => {
  const { phone, revision, loadFile } = await setUpDrawing()
  phone.network.interceptRequests(`GET ${revision.fileUrl}`, interceptor)

  await expect(loadFile()).rejects.toThrow("This needs a connection.")

  expect(fs.existsSync(phone.fileStore.getDownloadUri(revision.mediaId))).toBe(false)
})

test("cancelling a download does not count as a lost connection", async () => {
  const { workspace, loadFile } = await setUpDrawing()
  const controller = new AbortController()

  const download = loadFile({ signal: controller.signal })
  controller.abort()

  await expect(download).rejects.toMatchObject({ code: "cancelled" })
  expect(workspace.engine.statusStore.getState().connection).toBe("online")
})

test("downloading a deleted drawing says that it no longer exists", async () => {
  const { owner, drawing, loadFile } = await setUpDrawing()

  await owner.sendJson("DELETE", `/drawings/${drawing.id}`)

  await expect(loadFile()).rejects.toThrow("This no longer exists in your studio.")
})

test("deleting an unsent drawing keeps its unsent request in Uploads", async () => {
  const context = await setUpSyncedPhone()
  const { phone, project, workspace } = context
  phone.network.setOnline(false)
  await issueDocuments(context, createDocument(phone, "A-101 Plan.jpg"))
  const [revision] = workspace.view.listRecords("drawingRevision")
  const values = { type: "drawing", title: "Plan", revisionId: revision.id }
  await createApproval(workspace, project.id, values, workspace.drafts.getDraft("request"))

  await deleteDrawing(workspace, listDrawings(workspace)[0])

  expect(workspace.outbox.operations).toMatchObject([{ recordType: "approval", status: "failed" }])
})
