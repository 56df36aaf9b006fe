import { randomUUID } from "node:crypto"

import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { closeServerSnag, createServerSnag } from "@testing/snag-requests"
import {
  addCameraPhoto,
  addGalleryPhotos,
  chooseDate,
  expectServerRecords,
  fillField,
  launchApp,
  openProject,
  pressControl,
  restartApp,
  setUpStudio,
} from "@tests/app-driver"

const ANY_TEXT = expect.any(String)
const CONTRACTOR_TEXT =
  "Snag #1: Cracked floor tile\nLocation: Kitchen\nSite: Courtyard House\nFrom: Studio Verandah"

async function openSnagsTab(arrange = async () => {}) {
  const studio = await setUpStudio()
  const snag = await createServerSnag(studio.owner, studio.project, {
    location: "Kitchen",
    contractorContact: "+44 7700 900101",
  })
  await arrange({ ...studio, snag })
  launchApp(studio.phone)
  await openProject("Courtyard House", "Snags")
  await screen.findByRole("progressbar", { name: "Snags closed" })
  return { ...studio, snag }
}

async function openSnag() {
  const context = await openSnagsTab()
  await pressControl(/Cracked floor tile/)
  return context
}

async function chooseMenuAction(name) {
  await pressControl("Snag options")
  await pressControl(name)
}

async function chooseHandedOver() {
  await pressControl("Project options")
  await pressControl("Edit project")
  await pressControl("Handed over", "radio")
}

function findCardPhoto() {
  return screen.findByLabelText("Photo for the contractor", { includeHiddenElements: true })
}

async function emitCardPhotoEvent(eventName) {
  fireEvent(await findCardPhoto(), eventName, { nativeEvent: {} })
}

test("acceptance 8: a snag closes, with a date, only once it has an after photo", async () => {
  const { owner } = await openSnag()
  expect(await screen.findByRole("button", { name: "Close" })).toBeDisabled()

  await addCameraPhoto("Add after photo")
  await pressControl("Close")

  expect(await screen.findByText(/^Closed \d+ \w{3}$/)).toBeOnTheScreen()
  await expectServerRecords(owner, "snag", [
    { status: "closed", closedAt: ANY_TEXT, afterPhotoIds: [ANY_TEXT] },
  ])
})

test("a snag that is logged, closed and reopened offline syncs as open, with its photos", async () => {
  const { owner, phone } = await openSnagsTab()
  phone.network.setOnline(false)
  await pressControl("New snag")
  await addGalleryPhotos(phone, phone.createPhotos(1))
  await fillField("Description", "Loose handrail")
  await fillField("Contractor", "Joinery Works")
  await pressControl("Save")
  await pressControl(/Loose handrail/)
  await addCameraPhoto("Add after photo")
  await pressControl("Close")
  await pressControl("Reopen")
  await pressControl("Reopen snag")
  await screen.findByText("Add a new after photo to close this snag.")

  phone.network.setOnline(true)

  await screen.findByRole("heading", { name: "Snag #2" })
  await expectServerRecords(owner, "snag", [
    { number: 1 },
    { status: "open", closedAt: null, photoIds: [ANY_TEXT], afterPhotoIds: [ANY_TEXT] },
  ])
})

test("Save and add another keeps the suggested location and contractor, and the due date", async () => {
  const { owner, phone } = await openSnagsTab()
  await pressControl("New snag")
  await addGalleryPhotos(phone, phone.createPhotos(1))
  await fillField("Description", "Grout missing")
  await pressControl("Kitchen")
  await pressControl("Level Tiling")
  await chooseDate("Due date", "2027-03-01")
  await pressControl("Save and add another")
  await screen.findByText(/1 snag saved/)

  await addGalleryPhotos(phone, phone.createPhotos(1))
  await fillField("Description", "Hollow tile")
  await pressControl("Save")

  const expectedFields = {
    location: "Kitchen",
    contractorName: "Level Tiling",
    contractorContact: "+44 7700 900101",
    dueDate: "2027-03-01",
    photoIds: [ANY_TEXT],
  }
  await expectServerRecords(owner, "snag", [{ number: 1 }, expectedFields, expectedFields])
})

test("an empty form names each thing that a snag needs", async () => {
  await openSnagsTab()
  await pressControl("New snag")

  await pressControl("Save")

  expect(await screen.findByText("Add a photo of the snag first.")).toBeOnTheScreen()
  expect(await screen.findByText("Say what needs fixing.")).toBeOnTheScreen()
  expect(await screen.findByText("Enter the contractor's name.")).toBeOnTheScreen()
})

test("an unfinished snag survives a restart", async () => {
  const { phone } = await openSnagsTab()
  await pressControl("New snag")
  await pressControl("Level Tiling")
  await addGalleryPhotos(phone, phone.createPhotos(2))
  await screen.findByText("2 of 5")

  restartApp(phone)
  await openProject("Courtyard House", "Snags")
  await pressControl("Continue your unfinished snag")

  expect(await screen.findByText("2 of 5")).toBeOnTheScreen()
  expect(screen.getByLabelText("Contractor")).toHaveDisplayValue("Level Tiling")
})

test("an edit changes the description and clears the location", async () => {
  const { owner } = await openSnag()
  await chooseMenuAction("Edit snag")
  await fillField("Description", "Two cracked tiles")
  await fillField("Location", "")

  await pressControl("Save changes")

  await expectServerRecords(owner, "snag", [{ description: "Two cracked tiles", location: null }])
})

test("a snag is deleted after a confirmation", async () => {
  const { owner } = await openSnag()
  await chooseMenuAction("Delete snag")

  await pressControl("Delete")

  await expectServerRecords(owner, "snag", [])
})

test("the list narrows by status and then by contractor", async () => {
  await openSnagsTab(async ({ owner, project, snag }) => {
    const fields = { description: "Loose handrail", contractorName: "Joinery Works" }
    await closeServerSnag(owner, await createServerSnag(owner, project, fields))
    await closeServerSnag(owner, snag)
  })
  await pressControl("Closed 2", "radio")

  await pressControl("Contractor")
  await pressControl("Joinery Works", "radio")

  expect(await screen.findByText(/Loose handrail/)).toBeOnTheScreen()
  expect(screen.queryByText(/Cracked floor tile/)).toBeNull()
})

test("offline, Send to contractor shares one image once its photo is displayed", async () => {
  const { phone } = await openSnag()
  phone.network.setOnline(false)
  phone.viewCapture.captureView.mockResolvedValue("file:///card.jpg")

  await pressControl("Send to contractor")
  await emitCardPhotoEvent("display")

  await waitFor(() =>
    expect(phone.sharing.shareFile.mock.calls).toEqual([["file:///card.jpg", "image/jpeg"]]),
  )
})

test("Send to contractor shares text when no size of the photo is on the phone", async () => {
  const { phone } = await openSnag()

  await pressControl("Send to contractor")
  for (let sourceIndex = 0; sourceIndex < 4; sourceIndex += 1) await emitCardPhotoEvent("error")

  await waitFor(() => expect(phone.sharing.shareText).toHaveBeenCalledWith(CONTRACTOR_TEXT))
})

test("Send to contractor asks which of several photos to send", async () => {
  const photoIds = []
  await openSnagsTab(async ({ owner, project }) => {
    const id = randomUUID()
    photoIds.push(await owner.uploadMedia("snagBefore", id))
    photoIds.push(await owner.uploadMedia("snagBefore", id))
    await createServerSnag(owner, project, { id, photoIds, description: "Loose handrail" })
  })
  await pressControl(/Loose handrail/)

  await pressControl("Send to contractor")
  await pressControl("Photo 2", "radio")

  expect(await findCardPhoto()).toHaveProp("recyclingKey", photoIds[1])
})

test("the contractor's image fits the whole photo without stretching it", async () => {
  await openSnag()

  await pressControl("Send to contractor")

  expect(await findCardPhoto()).toHaveProp("contentFit", "contain")
})

test("the details can be sent as text", async () => {
  const { phone } = await openSnag()

  await chooseMenuAction("Send as text")

  await waitFor(() => expect(phone.sharing.shareText).toHaveBeenCalledWith(CONTRACTOR_TEXT))
})

test("the contact can be called", async () => {
  const { phone } = await openSnag()

  await pressControl("Call Level Tiling")

  expect(phone.launcher.openUrl).toHaveBeenCalledWith("tel:+447700900101")
})

test("the project card counts open snags", async () => {
  const { owner, project, phone } = await setUpStudio()
  await createServerSnag(owner, project)
  await closeServerSnag(owner, await createServerSnag(owner, project))

  launchApp(phone)

  expect(await screen.findByText("1 open snag")).toBeOnTheScreen()
})

test("handing over warns about open snags, and leads to them", async () => {
  await openSnagsTab()
  await pressControl("Visits", "tab")
  await chooseHandedOver()
  await screen.findByText(/^1 snag is still open/)

  await pressControl("View open snags")

  expect(await screen.findByText(/Cracked floor tile/)).toBeOnTheScreen()
})

test("handing over shows the pending approvals and the balance", async () => {
  await openSnagsTab(async ({ owner, project }) => {
    const createRecord = (route, fields) =>
      owner.sendJson("POST", route, { id: randomUUID(), projectId: project.id, ...fields })
    await createRecord("/approvals", {
      type: "material",
      title: "Oak",
      description: "",
      photoIds: [],
    })
    await createRecord("/milestones", {
      name: "Concept",
      billedAmount: "1500.00",
      receivedAmount: "800.00",
    })
  })

  await chooseHandedOver()
  await pressControl("Continue")

  expect(await screen.findByText("1 approval waiting")).toBeOnTheScreen()
  expect(screen.getByText("Balance 700.00")).toBeOnTheScreen()
})
