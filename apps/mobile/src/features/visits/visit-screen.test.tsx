import { fireEvent, screen } from "@testing-library/react-native"
import { PHOTO_PATH, readClientPage } from "@testing/studio-client"
import {
  addGalleryPhotos,
  chooseDate,
  expectServerRecords,
  fillField,
  launchApp,
  openProject,
  pressControl,
  setUpStudio,
} from "@tests/app-driver"
import { Platform } from "react-native"

async function openVisit() {
  const studio = await setUpStudio()
  const { owner, project, phone } = studio
  const otherProject = await owner.createProject({ name: "Hill Street Café" })
  const visit = await owner.createVisit(project, { note: "Second coat done." }, [
    PHOTO_PATH,
    PHOTO_PATH,
  ])
  launchApp(phone)
  await openProject()
  await pressControl("Second coat done.")
  return { ...studio, otherProject, visit }
}

/** Returns the viewer's images. */
async function openViewer() {
  await openVisit()
  await pressControl("Photo 1 of 2")
  fireEvent(await screen.findByTestId("photo-viewport"), "layout", {
    nativeEvent: { layout: { width: 400, height: 600 } },
  })
  return screen.findAllByLabelText("Photo")
}

async function hideVisit() {
  await pressControl("Show to client", "switch")
}

async function moveVisit() {
  await pressControl("Visit options")
  await pressControl("Move to another project")
  await pressControl("Hill Street Café", "radio")
  await pressControl("Move visit")
}

async function deleteVisit() {
  await pressControl("Visit options")
  await pressControl("Delete visit")
  await pressControl("Delete")
}

async function removePhoto() {
  await pressControl("Edit visit")
  await pressControl("Remove photo 1")
  await pressControl("Save changes")
}

test("acceptance 5: hiding a visit takes it off the client page", async () => {
  const { owner, project } = await openVisit()

  await hideVisit()

  await expectServerRecords(owner, "visit", [{ visibleToClient: false }])
  expect(await readClientPage(project)).not.toContain("Second coat done.")
})

test("an edit changes the note and date", async () => {
  const { owner } = await openVisit()
  await pressControl("Edit visit")
  await fillField("Note", "Third coat done.")
  await chooseDate("Date", "2026-12-01")

  await pressControl("Save changes")

  await expectServerRecords(owner, "visit", [{ note: "Third coat done.", date: "2026-12-01" }])
})

test("an edit adds and removes photos", async () => {
  const { owner, phone, visit } = await openVisit()
  await pressControl("Edit visit")
  await pressControl("Remove photo 1")
  await addGalleryPhotos(phone, phone.createPhotos(1))

  await pressControl("Save changes")

  await expectServerRecords(owner, "visit", [{ photoIds: [visit.photoIds[1], expect.any(String)] }])
})

test("a visit moves to another project", async () => {
  const { owner, otherProject } = await openVisit()

  await moveVisit()

  await expectServerRecords(owner, "visit", [{ projectId: otherProject.id }])
})

test("a visit is deleted after a confirmation", async () => {
  const { owner } = await openVisit()

  await deleteVisit()

  await expectServerRecords(owner, "visit", [])
})

test.each([
  ["the visit you hid", hideVisit],
  ["the visit you moved", moveVisit],
  ["the visit you deleted", deleteVisit],
  ["the photos you removed", removePhoto],
])("offline, the app says that the client still sees %s", async (subject, changeVisit) => {
  const { phone } = await openVisit()
  phone.network.setOnline(false)

  await changeVisit()

  expect(await screen.findByText(new RegExp(`client still sees ${subject}`))).toBeOnTheScreen()
})

test("a visit deleted elsewhere says so without a refresh", async () => {
  const { owner, visit } = await openVisit()

  await owner.sendJson("DELETE", `/visits/${visit.id}`)

  expect(await screen.findByText("This visit was deleted")).toBeOnTheScreen()
})

test("a photo opens in the viewer", async () => {
  await openVisit()

  await pressControl("Photo 2 of 2")

  expect(await screen.findByRole("heading", { name: "2 of 2" })).toBeOnTheScreen()
})

test("the viewer offers to retry a photo that did not load", async () => {
  await openViewer()
  for (let sourceIndex = 0; sourceIndex < 4; sourceIndex += 1)
    fireEvent(screen.getAllByLabelText("Photo")[0], "error", { nativeEvent: {} })
  await screen.findByText("This photo didn't load.")

  await pressControl("Try again")

  expect(screen.getAllByLabelText("Photo")).toHaveLength(2)
})

test("the viewer downscales a photo only to Android's bitmap limit", async () => {
  const [{ props }] = await openViewer()

  expect(props).toMatchObject({ contentFit: "fill", allowDownscaling: Platform.OS === "android" })
})
