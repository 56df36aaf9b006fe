import {
  createDraft,
  createMarkupDraft,
  saveVisit,
  setUpSyncedPhone,
  waitUntilSynced,
} from "@tests/sync-driver"

import { createSnag, updateSnag } from "@/features/snags/snag-writes"
import { updateVisit } from "@/features/visits/visit-writes"

async function saveSnag(context, { photoCount }) {
  const draft = await createDraft(context, "snagBefore", photoCount)
  const fields = { projectId: context.project.id, description: "Crack", contractorName: "Tiler" }
  await createSnag(context.workspace, fields, draft)
  return context.workspace.view.findRecord("snag", draft.id)
}

describe.each([
  ["visit", "visit", saveVisit, updateVisit],
  ["snag", "snagBefore", saveSnag, updateSnag],
])("a marked-up photo of a %s", (recordType, ownerType, saveRecord, updateRecord) => {
  test.each([
    ["synced", true],
    ["unsent", false],
  ])("keeps its index when the record is %s", async (_name, isSynced) => {
    const context = await setUpSyncedPhone()
    const { owner, phone, workspace } = context
    phone.network.setOnline(isSynced)
    const record = await saveRecord(context, { photoCount: 3 })
    if (isSynced) await waitUntilSynced(workspace)
    phone.network.setOnline(false)
    const [firstId, secondId, thirdId] = record.photoIds
    const draft = await createMarkupDraft(context, ownerType, secondId)
    const expected = [{ photoIds: [firstId, draft.files[0].mediaId, thirdId] }]

    await updateRecord(workspace, record, { removePhotoIds: [secondId] }, draft)

    expect(workspace.view.listRecords(recordType)).toMatchObject(expected)
    phone.network.setOnline(true)
    await waitUntilSynced(workspace)
    expect(await owner.listRecords(recordType)).toMatchObject(expected)
  })
})
