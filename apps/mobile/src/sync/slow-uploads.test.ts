import fs from "node:fs"

import { REVISION_A_PATH } from "@testing/drawings"
import { createDocument } from "@tests/documents"
import { ThrottledLink } from "@tests/phone/throttled-link"
import { createVisitDraft, saveVisit, setUpSyncedPhone, waitUntilSynced } from "@tests/sync-driver"
import { waitUntil } from "@tests/wait"

import {
  addDocuments,
  getSetDraftName,
  issueSet,
  readSetValues,
} from "@/features/drawings/set-draft"
import { planRevisions } from "@/features/drawings/set-plan"

const BYTES_PER_SECOND = 200_000

let context, owner, phone, workspace

beforeEach(async () => {
  context = await setUpSyncedPhone()
  ;({ owner, phone, workspace } = context)
})

async function saveDrawing(paddingByteCount) {
  const sheet = fs.readFileSync(REVISION_A_PATH)
  const trailer = sheet.subarray(sheet.lastIndexOf("startxref"))
  const content = Buffer.concat([sheet, Buffer.alloc(paddingByteCount, "\n"), trailer])
  const document = createDocument(phone, "A-101 Plan.pdf", content)
  const services = phone.createServices()
  const projectId = context.project.id
  await addDocuments(workspace, services, { projectId }, [document])
  const { entries } = readSetValues(workspace.drafts.findDraft(getSetDraftName(projectId)))
  await issueSet(workspace, services.idGenerator, projectId, planRevisions(entries, []))
}

function listPhoneFiles() {
  const options = { recursive: true, withFileTypes: true }
  const entries = fs.readdirSync(phone.fileStore.rootDirectory, options)
  return [...entries].filter((entry) => entry.isFile()).map(({ name }) => name)
}

test("a slow link sends 20 photos and a 30 MB drawing once each, two at a time", async () => {
  const link = new ThrottledLink(phone, BYTES_PER_SECOND)
  await saveDrawing(30 * 1024 * 1024)
  const { photoIds } = await saveVisit(context, { photoCount: 20 })

  await link.advanceTimeUntil(() => workspace.outbox.operations.length === 0)

  expect(link).toMatchObject({ maxUploadCount: 2, abortCount: 0 })
  expect(link.startedMediaIds).toHaveLength(21)
  expect(await owner.listRecords("visit")).toMatchObject([{ photoIds }])
  expect(await owner.listRecords("drawingRevision")).toHaveLength(1)
})

test("photos that were uploaded before a failure are not sent again", async () => {
  const link = new ThrottledLink(phone, BYTES_PER_SECOND)
  phone.network.interceptRequests("POST /media", (sendRequest) =>
    phone.network.countRequests("POST /media") === 4
      ? new Response(null, { status: 504 })
      : sendRequest(),
  )
  await saveVisit(context, { photoCount: 6 })

  await link.advanceTimeUntil(() => workspace.outbox.operations.length === 0)

  expect(link.startedMediaIds).toHaveLength(7)
})

test("an upload that is interrupted ten times leaves no file behind", async () => {
  const stopIntercepting = phone.network.interceptRequests(
    "POST /media",
    () => new Promise(() => {}),
  )
  const { photoIds } = await saveVisit(context, { photoCount: 1 })
  const draft = await createVisitDraft(context, 1)
  const expectedFiles = listPhoneFiles()

  for (let attemptCount = 1; attemptCount <= 10; attemptCount += 1) {
    await waitUntil(() => phone.network.countRequests("POST /media") === attemptCount)
    // The process also dies between importing a file and storing its draft.
    await workspace.files.importFile(phone.createPhotos(1)[0].uri, "visit", "jpg")
    if (attemptCount === 10) stopIntercepting()
    workspace = await phone.openWorkspace()
    expect(listPhoneFiles()).toEqual(expectedFiles)
  }
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toMatchObject([{ photoIds }])
  expect(listPhoneFiles()).toEqual([`${draft.files[0].mediaId}.jpg`])
})
