import { screen, waitFor } from "@testing-library/react-native"
import { expectServerRecords, launchApp, openDrawerScreen, pressControl } from "@tests/app-driver"
import { createVisitDraft, saveVisit, setUpSyncedPhone } from "@tests/sync-driver"

import { updateVisit } from "@/features/visits/visit-writes"

async function setUpOfflinePhone() {
  const context = await setUpSyncedPhone()
  context.phone.network.setOnline(false)
  return context
}

async function openUploads({ phone }, { isOnline = true } = {}) {
  phone.killProcess()
  phone.network.setOnline(isOnline)
  launchApp(phone)
  await openDrawerScreen("Uploads")
}

async function queueEdit(photoCount = 0) {
  const context = await setUpSyncedPhone()
  const visit = await context.owner.createVisit(context.project, { note: "Original" })
  await context.workspace.engine.pullChanges()
  context.phone.network.setOnline(false)
  const draft = await createVisitDraft(context, photoCount)
  await updateVisit(context.workspace, visit, { note: "My note" }, draft)
  return { ...context, visit }
}

async function queueVisitWithMissingPhoto() {
  const context = await setUpOfflinePhone()
  const visit = await saveVisit(context, { photoCount: 3 })
  await context.phone.fileStore.removeFile(context.workspace.outbox.operations[0].files[1].path)
  await openUploads(context)
  await screen.findByText("Photo 2 of 3: The file is no longer on this phone.")
  return { ...context, visit }
}

test("an upload shows its progress", async () => {
  const context = await setUpOfflinePhone()
  await saveVisit(context, { photoCount: 4 })
  context.phone.network.interceptRequests("POST /media", () => new Promise(() => {}))

  await openUploads(context)

  await screen.findByText("Uploading 1 of 4")
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 25 })
})

test("a missing photo can be removed from its visit", async () => {
  const { owner, visit } = await queueVisitWithMissingPhoto()

  await pressControl("Remove photo")

  await expectServerRecords(owner, "visit", [{ photoIds: [visit.photoIds[0], visit.photoIds[2]] }])
})

test("a missing photo can be replaced", async () => {
  const { owner, visit } = await queueVisitWithMissingPhoto()

  await pressControl("Replace photo")

  await expectServerRecords(owner, "visit", [{ photoIds: visit.photoIds }])
})

test("an edit of a visit that a teammate deleted is refused with the reason", async () => {
  const context = await queueEdit()
  await context.owner.sendJson("DELETE", `/visits/${context.visit.id}`)

  await openUploads(context)

  expect(await screen.findByText(/deleted on another phone/)).toBeOnTheScreen()
  expect(await context.owner.listRecords("visit")).toEqual([])
})

test("a photo added to a visit that a teammate deleted can be saved elsewhere", async () => {
  const context = await queueEdit(1)
  const { phone, workspace } = context
  const expectedUri = phone.fileStore.getUri(workspace.outbox.operations[0].files[0].path)
  await context.owner.sendJson("DELETE", `/visits/${context.visit.id}`)
  await openUploads(context)

  await pressControl("Save or share photo 1")

  await waitFor(() =>
    expect(phone.sharing.shareFile).toHaveBeenCalledWith(expectedUri, "image/jpeg"),
  )
})

test("discarding an edit that was already sent warns that it may stay", async () => {
  const context = await queueEdit()
  const { network } = context.phone
  const route = `PATCH /visits/${context.visit.id}`
  network.interceptRequests(route, () => new Promise(() => {}))
  await openUploads(context)
  await waitFor(() => expect(network.countRequests(route)).toBe(1))

  await pressControl("Discard")

  expect(await screen.findByText(/may already have reached the server/)).toBeOnTheScreen()
})

test.each([
  ["Keep mine", "My note"],
  ["Keep theirs", "Their note"],
])("a conflict shows both versions, and %s keeps that one", async (buttonName, expectedNote) => {
  const context = await queueEdit()
  await context.owner.sendJson("PATCH", `/visits/${context.visit.id}`, { note: "Their note" })
  await openUploads(context)
  await screen.findByText("My note")
  await screen.findByText("Their note")

  await pressControl(buttonName)

  await screen.findByText("Everything is synced")
  expect(await context.owner.listRecords("visit")).toMatchObject([{ note: expectedNote }])
})

test("a visit whose project was deleted moves to another after a confirmation", async () => {
  const context = await setUpOfflinePhone()
  const { owner, project } = context
  const { photoIds } = await saveVisit(context, { photoCount: 1 })
  await owner.sendJson("DELETE", `/projects/${project.id}`)
  const otherProject = await owner.createProject({ name: "Hill Street Café" })
  await openUploads(context)

  await pressControl("Move to another project")
  await pressControl("Hill Street Café", "radio")
  await screen.findByText(/will see this visit on their link/)
  await pressControl("Move visit")

  await expectServerRecords(owner, "visit", [{ projectId: otherProject.id, photoIds }])
})

test.each(["Retry", "Retry all"])("%s sends a failed visit again", async (buttonName) => {
  const context = await setUpOfflinePhone()
  await saveVisit(context, { note: "Refused once" })
  const stopRefusing = context.phone.network.interceptRequests(
    "POST /visits",
    () => new Response(null, { status: 413 }),
  )
  await openUploads(context)
  await screen.findByText("Failed")
  stopRefusing()

  await pressControl(buttonName)

  await expectServerRecords(context.owner, "visit", [{ note: "Refused once" }])
})

test("discarding a queued visit removes it and its files", async () => {
  const context = await setUpOfflinePhone()
  await saveVisit(context, { photoCount: 2 })
  await openUploads(context, { isOnline: false })

  await pressControl("Discard")
  await screen.findByText(/gone for good/)
  await pressControl("Discard")

  await screen.findByText("Everything is synced")
  expect(await context.phone.listUploadFiles()).toEqual([])
})
