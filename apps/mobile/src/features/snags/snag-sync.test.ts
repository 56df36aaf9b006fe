import { closeServerSnag, createServerSnag } from "@testing/snag-requests"
import {
  setUpSyncedPhone,
  waitForFailure,
  waitUntilIdle,
  waitUntilSynced,
} from "@tests/sync-driver"

import { buildSnagDetails, EMPTY_SNAG_VALUES } from "./snag-form"
import { closeSnag, createSnag, reopenSnag, updateSnag } from "./snag-writes"

const getSnag = ({ workspace }) => workspace.view.listRecords("snag")[0]

async function createDraft({ phone, workspace }, ownerType) {
  const file = await workspace.files.importFile(phone.createPhotos(1)[0].uri, ownerType, "jpg")
  await workspace.drafts.updateDraft("snag", { files: [file] })
  return workspace.drafts.getDraft("snag")
}

async function closeWithPhoto(context) {
  await closeSnag(context.workspace, getSnag(context), await createDraft(context, "snagAfter"))
}

async function logSnagOffline() {
  const context = await setUpSyncedPhone()
  context.phone.network.setOnline(false)
  const values = { ...EMPTY_SNAG_VALUES, description: "Loose rail", contractorName: "Joiner" }
  const fields = { ...buildSnagDetails(values), projectId: context.project.id }
  await createSnag(context.workspace, fields, await createDraft(context, "snagBefore"))
  return context
}

async function downloadSnag() {
  const context = await setUpSyncedPhone()
  const snag = await createServerSnag(context.owner, context.project)
  await waitUntilIdle(context.workspace)
  return { ...context, snag }
}

const STEPS = {
  close: closeWithPhoto,
  reopen: (context) => reopenSnag(context.workspace, getSnag(context)),
  edit: (context) => updateSnag(context.workspace, getSnag(context), { location: "Stair" }),
}

test.each([[["close", "reopen"]], [["close", "reopen", "edit", "close"]]])(
  "after logging a snag and %j offline, the server ends in the phone's state",
  async (stepNames) => {
    const context = await logSnagOffline()
    for (const stepName of stepNames) await STEPS[stepName](context)
    const offlineSnag = getSnag(context)

    context.phone.network.setOnline(true)
    await waitUntilSynced(context.workspace)

    const [serverSnag] = await context.owner.listRecords("snag")
    const { createdAt, updatedAt } = serverSnag
    expect({ ...offlineSnag, number: 1, createdAt, updatedAt }).toMatchObject({
      ...serverSnag,
      loggedAt: new Date(serverSnag.loggedAt).toISOString(),
      closedAt: serverSnag.closedAt && new Date(serverSnag.closedAt).toISOString(),
    })
  },
)

test("a pull that arrives before the close is acknowledged repeats no photo", async () => {
  const context = await downloadSnag()
  let pulledSnag
  context.phone.network.interceptRequests(
    `POST /snags/${context.snag.id}/close`,
    async (sendRequest) => {
      const response = await sendRequest()
      await context.workspace.engine.pullChanges()
      pulledSnag = getSnag(context)
      return response
    },
  )

  await closeWithPhoto(context)
  await waitUntilSynced(context.workspace)

  expect(pulledSnag).toMatchObject({ syncState: "pending", afterPhotoIds: [expect.any(String)] })
})

test("closing offline a snag that was closed elsewhere keeps both photos", async () => {
  const context = await downloadSnag()
  context.phone.network.setOnline(false)
  await closeWithPhoto(context)
  const localIds = getSnag(context).afterPhotoIds
  const { afterPhotoIds: remoteIds } = await closeServerSnag(context.owner, context.snag)

  context.phone.network.setOnline(true)
  await waitUntilSynced(context.workspace)

  expect(getSnag(context).afterPhotoIds).toEqual([...localIds, ...remoteIds])
})

test("a closed snag whose project was deleted moves to another project", async () => {
  const context = await logSnagOffline()
  const { owner, project, phone, workspace } = context
  await closeWithPhoto(context)
  const otherProject = await owner.createProject()
  await owner.sendJson("DELETE", `/projects/${project.id}`)
  phone.network.setOnline(true)

  await workspace.recovery.moveToProject((await waitForFailure(workspace)).id, otherProject.id)
  await waitUntilSynced(workspace)

  expect(getSnag(context)).toMatchObject({ projectId: otherProject.id, status: "closed" })
})
