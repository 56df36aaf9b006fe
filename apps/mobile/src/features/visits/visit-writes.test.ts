import { createMarkupDraft, editVisit, saveSyncedVisit, setUpSyncedPhone } from "@tests/sync-driver"

test("the client notice of a marked-up photo does not call it removed", async () => {
  const context = await setUpSyncedPhone()
  const visit = await saveSyncedVisit(context, { photoCount: 1 })
  const draft = await createMarkupDraft(context, "visit", visit.photoIds[0])
  context.phone.network.setOnline(false)

  await editVisit(context, visit, { removePhotoIds: visit.photoIds }, draft)

  expect(context.workspace.outbox.operations[0].clientNotice).toBe(
    "The client still sees the photos without your marks until this syncs.",
  )
})
