import fs from "node:fs"

import { PHOTO_PATH } from "@testing/studio-client"
import {
  saveVisit,
  setUpSyncedPhone,
  waitForFailure,
  waitUntilIdle,
  waitUntilOffline,
  waitUntilSynced,
} from "@tests/sync-driver"
import { waitUntil } from "@tests/wait"

import { createVisit } from "@/features/visits/visit-writes"

const API_HEADERS = { "X-Corbel-Api": "1" }

let context, owner, phone, workspace

beforeEach(async () => {
  context = await setUpSyncedPhone()
  ;({ owner, phone, workspace } = context)
})

async function saveVisitWithStatus(status) {
  const stopFailing = phone.network.interceptRequests("POST /visits", () =>
    Response.json({ code: "error" }, { status, headers: API_HEADERS }),
  )
  await saveVisit(context)
  await waitUntilIdle(workspace)
  return stopFailing
}

/** Advances the clock by each duration, and returns the number of attempts after each. */
async function countAttemptsAfter(...durationsMs) {
  const attemptCounts = []
  for (const durationMs of durationsMs) {
    phone.clock.advanceTime(durationMs)
    await waitUntilIdle(workspace)
    attemptCounts.push(phone.network.countRequests("POST /visits"))
  }
  return attemptCounts
}

test("retries follow after 5 seconds, 30 seconds and 2 minutes, and then wait", async () => {
  await saveVisitWithStatus(503)

  const attemptCounts = await countAttemptsAfter(4_999, 1, 29_999, 1, 119_999, 1, 3_600_000)

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4])
})

test("the fifth failure, on the next reconnect, fails the visit", async () => {
  await saveVisitWithStatus(503)
  await countAttemptsAfter(5_000, 30_000, 120_000)

  phone.network.setOnline(true)
  await waitUntilIdle(workspace)

  expect(workspace.view.listRecords("visit")).toMatchObject([{ syncState: "failed" }])
})

test.each([408, 429, 500])("status %d uses an attempt", async (status) => {
  await saveVisitWithStatus(status)

  expect(workspace.outbox.operations).toMatchObject([{ status: "pending", attemptCount: 1 }])
})

test.each([400, 403, 409])("status %d fails at once", async (status) => {
  await saveVisitWithStatus(status)

  expect(workspace.outbox.operations).toMatchObject([{ status: "failed" }])
})

test("a failed visit is still there after a restart", async () => {
  await saveVisitWithStatus(400)

  workspace = await phone.openWorkspace()

  expect(workspace.view.listRecords("visit")).toMatchObject([{ syncState: "failed" }])
})

test("a stalled upload is aborted and uses an attempt", async () => {
  phone.network.interceptRequests(
    "POST /media",
    (_sendRequest, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)),
  )
  await saveVisit(context, { photoCount: 2 })
  await waitUntil(() => phone.network.countRequests("POST /media") === 2)

  phone.clock.advanceTime(30_000)
  await waitUntilIdle(workspace)

  expect(workspace.outbox.operations).toMatchObject([{ status: "pending", attemptCount: 1 }])
})

test.each([
  ["POST /media", 200],
  ["POST /visits", 200],
  ["POST /visits", 401],
  ["POST /visits", 511],
])("a captive portal answering %s with %d leaves the visit pending", async (route, status) => {
  phone.network.interceptRequests(
    route,
    () => new Response("<html>Log in to Wi-Fi</html>", { status }),
  )

  await saveVisit(context, { photoCount: 1 })
  await waitUntilOffline(workspace)

  expect(workspace.outbox.operations).toMatchObject([{ status: "pending", attemptCount: 0 }])
})

describe("after an offline launch and save", () => {
  beforeEach(async () => {
    phone.network.setOnline(false)
    workspace = await phone.openWorkspace()
    await saveVisit({ ...context, workspace })
    await waitUntilIdle(workspace)
  })

  test("time offline uses no attempt", async () => {
    await countAttemptsAfter(...Array(10).fill(120_000))

    expect(workspace.outbox.operations).toMatchObject([{ status: "pending", attemptCount: 0 }])
  })

  test("a network event syncs at once", async () => {
    phone.network.setOnline(true)
    await waitUntilSynced(workspace)

    expect(await owner.listRecords("visit")).toHaveLength(1)
  })

  test("without a network event, the visit syncs within 10 seconds", async () => {
    phone.network.setOnline(true, { emitsEvent: false })

    phone.clock.advanceTime(10_000)
    await waitUntilSynced(workspace)

    expect(await owner.listRecords("visit")).toHaveLength(1)
  })
})

test.each([true, false])(
  "a reconnect cuts the 2-minute delay short (event: %s)",
  async (emitsEvent) => {
    const stopFailing = await saveVisitWithStatus(503)
    await countAttemptsAfter(5_000, 30_000)
    stopFailing()
    phone.network.setOnline(false, { emitsEvent })
    await waitUntilIdle(workspace)

    phone.network.setOnline(true, { emitsEvent })
    phone.clock.advanceTime(10_000)
    await waitUntilSynced(workspace)

    expect(await owner.listRecords("visit")).toHaveLength(1)
  },
)

test("media that the server no longer has is uploaded again", async () => {
  const stopDropping = phone.network.interceptRequests("POST /media", () =>
    Response.json({}, { headers: API_HEADERS }),
  )
  const { photoIds } = await saveVisit(context, { photoCount: 1 })
  await waitUntilIdle(workspace)
  stopDropping()

  phone.clock.advanceTime(5_000)
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toMatchObject([{ photoIds }])
})

test("an acknowledgement that cannot be stored is obtained again", async () => {
  const stopIntercepting = phone.network.interceptRequests("POST /visits", (sendRequest) => {
    phone.storage.shouldFailWrite = () => true
    return sendRequest()
  })
  await saveVisit(context)
  await waitUntilIdle(workspace)
  stopIntercepting()
  phone.storage.shouldFailWrite = () => false

  phone.clock.advanceTime(5_000)
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toHaveLength(1)
})

test("a truncated photo fails with its cause and keeps its file", async () => {
  const [{ uri }] = phone.createPhotos(1, fs.readFileSync(PHOTO_PATH).subarray(0, 1500))
  const file = await workspace.files.importFile(uri, "visit", "jpg")
  const draft = { ...workspace.drafts.getDraft("visit"), files: [file] }

  await createVisit(
    workspace,
    { projectId: context.project.id, date: "2026-12-08", note: "" },
    draft,
  )

  expect((await waitForFailure(workspace)).failure.message).toBe(
    "The file is damaged or incomplete.",
  )
  expect(await phone.listUploadFiles()).toEqual([file.path])
})
