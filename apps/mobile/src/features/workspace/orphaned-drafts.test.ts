import { saveVisit, setUpSyncedPhone, waitUntilIdle, waitUntilSynced } from "@tests/sync-driver"
import { waitUntil } from "@tests/wait"

import { buildSnagDestination } from "@/features/camera/camera-snag"
import { getSetDraftName } from "@/features/drawings/set-draft"
import { appendDraftPhoto } from "@/features/photos/draft-photos"
import { buildDraftName } from "@/features/snags/snag-form"
import { QUICK_VISIT_DRAFT } from "@/features/visits/visit-rules"
import { deleteVisit } from "@/features/visits/visit-writes"

import { removeOrphanedDrafts } from "./orphaned-drafts"

async function createDrafts({ phone, workspace }, draftNames) {
  for (const draftName of draftNames) {
    const [{ uri }] = phone.createPhotos(1)
    await appendDraftPhoto(workspace, { draftName, ownerType: "visit" }, uri, {})
  }
}

async function deleteProjectOnServer({ owner, project, workspace }) {
  await owner.sendJson("DELETE", `/projects/${project.id}`)
  await waitUntilIdle(workspace)
}

function listDraftNames({ drafts }) {
  return drafts.listDrafts().map(({ name }) => name)
}

test("a deleted project's drafts are removed with their files", async () => {
  const context = await setUpSyncedPhone()
  const { phone, project, workspace } = context
  await createDrafts(context, [buildDraftName("new", project.id), getSetDraftName(project.id)])
  await deleteProjectOnServer(context)

  await removeOrphanedDrafts(workspace, QUICK_VISIT_DRAFT)

  expect(listDraftNames(workspace)).toEqual([])
  await waitUntil(async () => (await phone.listUploadFiles()).length === 0)
})

test("the open draft and those that offer another project outlive their project", async () => {
  const context = await setUpSyncedPhone()
  const { project, workspace } = context
  const openDraftName = buildDraftName("new", project.id)
  const draftNames = [openDraftName, QUICK_VISIT_DRAFT, buildSnagDestination(project.id).draftName]
  await createDrafts(context, draftNames)
  await deleteProjectOnServer(context)

  await removeOrphanedDrafts(workspace, openDraftName)

  expect(listDraftNames(workspace)).toEqual(draftNames)
})

test("a draft stays while its record exists or its delete has not synced", async () => {
  const context = await setUpSyncedPhone()
  const { phone, project, workspace } = context
  const visit = await saveVisit(context)
  await waitUntilSynced(workspace)
  const draftNames = [buildDraftName("new", project.id), `edit-visit/${visit.id}`]
  await createDrafts(context, draftNames)
  phone.network.setOnline(false)
  await deleteVisit(workspace, visit)

  await removeOrphanedDrafts(workspace, QUICK_VISIT_DRAFT)

  expect(listDraftNames(workspace)).toEqual(draftNames)
})

test("after signing in again, a draft stays until the records have downloaded", async () => {
  const context = await setUpSyncedPhone()
  const draftNames = [buildDraftName("new", context.project.id)]
  await createDrafts(context, draftNames)
  await context.workspace.removeDownloadedData()
  context.phone.network.setOnline(false)
  const workspace = await context.phone.openWorkspace()

  await removeOrphanedDrafts(workspace, QUICK_VISIT_DRAFT)

  expect(listDraftNames(workspace)).toEqual(draftNames)
})
