import { randomBytes } from "node:crypto"

import { StudioClient } from "@testing/studio-client"
import storageVersion1 from "@tests/fixtures/phone-storage-1.json"
import { TestPhone } from "@tests/phone/test-phone"
import { waitUntilSynced } from "@tests/sync-driver"

import { readSession } from "@/features/session/session-storage"

/** Replaces the last group of every UUID, because all tests share one server. */
function randomizeIds(fixture) {
  const suffix = randomBytes(6).toString("hex")
  return JSON.parse(JSON.stringify(fixture).replace(/(?<=-[0-9a-f]{4}-)[0-9a-f]{12}/g, suffix))
}

async function openFixtureOffline(fixture, token) {
  const { values, filePaths } = randomizeIds(fixture)
  const phone = new TestPhone()
  phone.token = token
  phone.network.setOnline(false)
  for (const [key, value] of Object.entries(values)) {
    await phone.storage.setItem(key, JSON.stringify(value))
  }
  for (const filePath of filePaths) {
    await phone.fileStore.importFile(phone.createPhotos(1)[0].uri, filePath)
  }
  phone.membership = (await readSession(phone)).membership
  return { phone, workspace: await phone.openWorkspace() }
}

// Phones in use hold this data: a new format adds a fixture and leaves this one unchanged.
describe("storage format 1", () => {
  test("opens offline with its records, pending visit, draft and files", async () => {
    const { phone, workspace } = await openFixtureOffline(storageVersion1, "token")

    const visits = workspace.view.listRecords("visit")
    expect(Object.fromEntries(visits.map(({ note, syncState }) => [note, syncState]))).toEqual({
      "Second coat done.": "synced",
      "Lintels cast.": "pending",
    })
    expect(workspace.view.listRecords("project")).toMatchObject([{ name: "Courtyard House" }])
    expect(workspace.drafts.listDrafts()).toMatchObject([{ values: { note: "Check the sill" } }])
    expect(await phone.listUploadFiles()).toHaveLength(3)
  })

  test("sends its pending visit with both photos", async () => {
    const owner = await StudioClient.createOwner()
    const { phone, workspace } = await openFixtureOffline(storageVersion1, owner.token)
    await owner.createProject({ id: workspace.view.listRecords("project")[0].id })

    phone.network.setOnline(true)
    await waitUntilSynced(workspace)

    expect(await owner.listRecords("visit")).toMatchObject([
      { note: "Lintels cast.", photoIds: [expect.any(String), expect.any(String)] },
    ])
  })
})
