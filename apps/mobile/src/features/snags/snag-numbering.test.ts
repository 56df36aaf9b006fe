import {
  createDraft,
  setUpSyncedPhone,
  suspendUploads,
  waitUntilIdle,
  waitUntilSent,
  waitUntilSynced,
} from "@tests/sync-driver"
import { waitUntil } from "@tests/wait"

import { createSnag } from "./snag-writes"

let context, phone, workspace

beforeEach(async () => {
  context = await setUpSyncedPhone()
  ;({ phone, workspace } = context)
})

async function saveSnag(description, projectId = context.project.id) {
  const fields = { projectId, description, contractorName: "Tiler" }
  await createSnag(workspace, fields, await createDraft(context, "snagBefore", 1))
}

/** Saves two snags, and returns the function that resumes the first one's upload. */
async function uploadSecondSnagFirst(secondProjectId) {
  const resumeUpload = suspendUploads(context, 1)
  await saveSnag("First")
  await waitUntil(() => phone.network.countRequests("POST /media") === 1)
  await saveSnag("Second", secondProjectId)
  await waitUntil(() =>
    workspace.outbox.operations.slice(1).every(({ files }) => files[0].isUploaded),
  )
  await waitUntilSent(workspace)
  return resumeUpload
}

async function getServerNumbers() {
  const snags = await context.owner.listRecords("snag")
  return Object.fromEntries(snags.map(({ description, number }) => [description, number]))
}

test("snags are numbered in the order saved, whichever photo arrives first", async () => {
  const resumeUpload = await uploadSecondSnagFirst()

  resumeUpload()
  await waitUntilSynced(workspace)

  expect(await getServerNumbers()).toEqual({ First: 1, Second: 2 })
})

test("a snag does not wait for one in another project", async () => {
  await uploadSecondSnagFirst((await context.owner.createProject()).id)

  expect(await getServerNumbers()).toEqual({ Second: 1 })
})

test("a stalled snag does not block the next one", async () => {
  await uploadSecondSnagFirst()

  phone.clock.advanceTime(30_000)
  await waitUntilIdle(workspace)

  expect(await getServerNumbers()).toEqual({ Second: 1 })
})

test("a failed snag does not block the next one", async () => {
  phone.network.setOnline(false)
  await saveSnag("First")
  await phone.fileStore.removeFile((await phone.listUploadFiles())[0])
  await saveSnag("Second")

  phone.network.setOnline(true)
  await waitUntilIdle(workspace)

  expect(await getServerNumbers()).toEqual({ Second: 1 })
})
