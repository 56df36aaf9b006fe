import { act, screen, waitFor } from "@testing-library/react-native"
import { createApproval, getRequestUrl, postDecision } from "@testing/approval-requests"
import { createDrawing, createRevision } from "@testing/drawings"
import {
  addGalleryPhotos,
  expectServerRecords,
  fillField,
  launchApp,
  openDrawerScreen,
  openProject,
  pressControl,
  setUpStudio,
  waitUntilTextIsGone,
} from "@tests/app-driver"

import { formatDateTime } from "@/lib/dates"

async function openTab(phone) {
  launchApp(phone)
  await openProject("Courtyard House", "Approvals")
}

async function openRequest() {
  const studio = await setUpStudio()
  const approval = await createApproval(studio.owner, studio.project)
  await openTab(studio.phone)
  await pressControl("Bar counter finish")
  return { ...studio, approval }
}

async function withdrawRequest() {
  await pressControl("Withdraw request")
  await pressControl("Withdraw")
}

async function setUpDrawing() {
  const studio = await setUpStudio()
  const drawing = await createDrawing(studio.owner, studio.project)
  return { ...studio, drawing, revision: await createRevision(studio.owner, drawing) }
}

test("acceptance 7: the client's approval appears in the open app with its date", async () => {
  const { owner, project, approval } = await openRequest()

  await postDecision(project, approval, { name: "Meera" })

  await screen.findByText("Meera approved this")
  const [{ respondedAt }] = await owner.listRecords("approval")
  expect(screen.getByText("Approved")).toBeOnTheScreen()
  expect(screen.getByText(formatDateTime(respondedAt))).toBeOnTheScreen()
})

test("a material request offers its photos as named options", async () => {
  const { owner, phone } = await setUpStudio()
  await openTab(phone)
  await pressControl("New request")
  await fillField("Title", "Bar counter finish")
  await addGalleryPhotos(phone, phone.createPhotos(2))
  await pressControl("Client picks one", "switch")
  await fillField("Option 1", "White marble")
  await pressControl("Request approval")
  await screen.findByText("Name this option.")
  await fillField("Option 2", "Oak veneer")

  await pressControl("Request approval")

  await screen.findByText("Waiting")
  const [{ photoIds, optionLabels }] = await owner.listRecords("approval")
  expect(photoIds.map((id) => optionLabels[id])).toEqual(["White marble", "Oak veneer"])
})

test("a drawing request takes its title from the linked revision", async () => {
  const { owner, phone, revision } = await setUpDrawing()
  await openTab(phone)
  await pressControl("New request")
  await pressControl("Drawing", "radio")
  await pressControl("Link a drawing")
  await pressControl("Ground Floor Plan, Rev A", "radio")

  await pressControl("Request approval")

  await expectServerRecords(owner, "approval", [
    { type: "drawing", title: "Ground Floor Plan, Rev A", revisionId: revision.id },
  ])
})

test("a request withdrawn by a new revision can be asked again from Activity", async () => {
  const { owner, project, phone, drawing, revision } = await setUpDrawing()
  await createApproval(owner, project, { type: "drawing", revisionId: revision.id })
  const nextRevision = await createRevision(owner, drawing, { label: "B" })
  launchApp(phone)
  await openDrawerScreen("Activity")
  await pressControl(/Withdrawn automatically because Rev A was replaced/)

  await pressControl("Ask again with Rev B")
  await pressControl("Request approval")

  await expectServerRecords(owner, "approval", [
    { status: "withdrawn" },
    { status: "pending", revisionId: nextRevision.id },
  ])
})

test("a request's preview opens the revision that the client was asked about", async () => {
  const { owner, project, phone, drawing, revision } = await setUpDrawing()
  await createApproval(owner, project, { revisionId: revision.id })
  await createRevision(owner, drawing, { label: "B" })
  await openTab(phone)
  await pressControl(/Bar counter finish/)

  await pressControl("Open Rev A")

  expect(await screen.findByText("Superseded. Rev B is current.")).toBeOnTheScreen()
})

test("Send to client shares a message that links to the request", async () => {
  const { project, phone, approval } = await openRequest()

  await pressControl("Send to client")

  await waitFor(() =>
    expect(phone.sharing.shareText).toHaveBeenCalledWith(
      `Courtyard House: please review “Bar counter finish”. You can approve or reject it here: ${getRequestUrl(project, approval)}`,
    ),
  )
})

test("an offline withdrawal warns that the client can decide until it syncs", async () => {
  const { owner, phone } = await openRequest()
  act(() => phone.network.setOnline(false))

  await withdrawRequest()

  await screen.findByText(/The client can still decide on the request you withdrew/)
  act(() => phone.network.setOnline(true))
  await expectServerRecords(owner, "approval", [{ status: "withdrawn" }])
})

test("a decision that precedes a queued withdrawal stands", async () => {
  const { project, phone, approval } = await openRequest()
  act(() => phone.network.setOnline(false))
  await withdrawRequest()
  await screen.findByText("Withdrawing")
  await postDecision(project, approval)

  act(() => phone.network.setOnline(true))

  await screen.findByText("The client approved this")
  await pressControl("Dismiss")
  await waitUntilTextIsGone(/their decision stands/)
})

test("a request created and withdrawn offline is never published", async () => {
  const { owner, phone } = await setUpStudio()
  await openTab(phone)
  act(() => phone.network.setOnline(false))
  await pressControl("New request")
  await fillField("Title", "Wrong project")
  await pressControl("Request approval")
  await withdrawRequest()

  await pressControl("New request")
  act(() => phone.network.setOnline(true))
  await fillField("Title", "Floor tile")
  await pressControl("Request approval")

  await expectServerRecords(owner, "approval", [{ title: "Floor tile" }])
})
