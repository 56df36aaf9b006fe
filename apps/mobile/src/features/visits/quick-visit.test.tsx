import { screen, waitFor } from "@testing-library/react-native"
import { readClientPage, StudioClient } from "@testing/studio-client"
import {
  addGalleryPhotos,
  chooseDate,
  expectServerRecords,
  fillField,
  launchApp,
  openProject,
  pressControl,
  restartApp,
  setUpStudio,
  waitUntilTextIsGone,
} from "@tests/app-driver"
import { TestPhone } from "@tests/phone/test-phone"

const ANY_ID = expect.any(String)

async function openQuickVisit() {
  const studio = await setUpStudio()
  launchApp(studio.phone)
  await pressControl("Quick visit")
  await screen.findByLabelText("Note")
  return studio
}

test("acceptance 2: an offline visit is pending, and syncs when the connection returns", async () => {
  const { owner, phone } = await openQuickVisit()
  phone.network.setOnline(false)
  await addGalleryPhotos(phone, phone.createPhotos(3))
  await pressControl("Save to Courtyard House")
  expect(await screen.findByText("Pending")).toBeOnTheScreen()

  phone.network.setOnline(true)

  await waitUntilTextIsGone("Pending")
  expect(await owner.listRecords("visit")).toMatchObject([{ photoIds: [ANY_ID, ANY_ID, ANY_ID] }])
})

test("acceptance 3: the project of the last visit is preselected", async () => {
  const { owner, phone } = await setUpStudio()
  await owner.createProject({ name: "Hill Street Café" })
  launchApp(phone)
  await pressControl("Quick visit")
  await screen.findByText("Save to Hill Street Café")
  await pressControl("Change")
  await pressControl("Courtyard House", "radio")
  await fillField("Note", "Counter set out")
  await pressControl("Save to Courtyard House")
  await pressControl("Back")
  await openProject("Hill Street Café")
  await pressControl("Back")

  await pressControl("Quick visit")

  expect(await screen.findByText("Save to Courtyard House")).toBeOnTheScreen()
})

describe("acceptance 12: with camera access denied", () => {
  async function openWithoutCamera() {
    const { phone } = await setUpStudio()
    phone.photoPicker.isCameraDenied.mockResolvedValue(true)
    launchApp(phone)
    await pressControl("Quick visit")
    await screen.findByText(/Camera access is off/)
    return phone
  }

  test("the banner offers the gallery", async () => {
    await openWithoutCamera()

    await pressControl("Choose from gallery")

    expect(await screen.findByText("1 of 20")).toBeOnTheScreen()
  })

  test("the banner links to Settings", async () => {
    const phone = await openWithoutCamera()

    await pressControl("Open Settings")

    expect(phone.launcher.openSettings).toHaveBeenCalledTimes(1)
  })
})

test("inside another project, Quick visit asks which of the two is meant", async () => {
  const { owner, phone } = await setUpStudio()
  await owner.createVisit(await owner.createProject({ name: "Hill Street Café" }))
  launchApp(phone)
  await openProject("Courtyard House")

  await pressControl("Quick visit")

  expect(await screen.findByRole("radio", { name: "Hill Street Café" })).toBeChecked()
  expect(screen.getByRole("radio", { name: "Courtyard House" })).not.toBeChecked()
})

test("without a project, Quick visit continues after one is created", async () => {
  launchApp(await TestPhone.createSignedIn(await StudioClient.createOwner()))
  await pressControl("Quick visit")
  await screen.findByText("Create a project first")

  await pressControl("New project")
  await fillField("Project name", "Garden Flat")
  await fillField("Client name", "Banyan Court")
  await pressControl("Create project")

  expect(await screen.findByText("Save to Garden Flat")).toBeOnTheScreen()
})

test("the draft survives process death in a picker, and gets its photo exactly once", async () => {
  const { phone } = await openQuickVisit()
  await fillField("Note", "Half written")
  await addGalleryPhotos(phone, phone.createPhotos(2))
  phone.photoPicker.pickPhotos.mockReturnValueOnce(new Promise(() => {}))
  await pressControl("Gallery")
  await screen.findByLabelText("Adding photos")
  phone.photoPicker.recoverPhotos.mockResolvedValue(phone.createPhotos(1))

  restartApp(phone)
  await pressControl("Continue your unfinished visit")
  await screen.findByText("3 of 20")
  restartApp(phone)
  await pressControl("Continue your unfinished visit")

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Half written")
  expect(screen.getByText("3 of 20")).toBeOnTheScreen()
})

test("photos removed before saving reach neither the server nor the client page", async () => {
  const { owner, project, phone } = await openQuickVisit()
  await addGalleryPhotos(phone, phone.createPhotos(3))
  await pressControl("Remove photo 3")
  await pressControl("Remove photo 1")

  await pressControl("Save to Courtyard House")

  await expectServerRecords(owner, "visit", [{ photoIds: [ANY_ID] }])
  expect(phone.network.countRequests("POST /media")).toBe(1)
  expect(await readClientPage(project)).toContain("Photo 1 of 1")
})

test("discarding a draft deletes its files and uploads nothing", async () => {
  const { phone } = await openQuickVisit()
  await addGalleryPhotos(phone, phone.createPhotos(2))

  await pressControl("Close")
  await pressControl("Discard")

  await waitFor(async () => expect(await phone.listUploadFiles()).toEqual([]))
  expect(phone.network.countRequests("POST /media")).toBe(0)
})

test("a draft left for later is restored", async () => {
  await openQuickVisit()
  await fillField("Note", "Half written")
  await pressControl("Close")
  await pressControl("Finish later")

  await pressControl("Quick visit")

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("Half written")
})

test("the form is empty again after a save", async () => {
  await openQuickVisit()
  await fillField("Note", "First visit")
  await pressControl("Save to Courtyard House")

  await pressControl("Quick visit")

  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("")
})

test("an unreadable file is named and the other photos are added", async () => {
  const { phone } = await openQuickVisit()
  const emptyFile = { ...phone.createPhotos(1, "")[0], filename: "scan.jpg" }

  await addGalleryPhotos(phone, [emptyFile, ...phone.createPhotos(2)])

  expect(await screen.findByText(/scan.jpg wasn't added: it's empty, damaged/)).toBeOnTheScreen()
  expect(screen.getByText("2 of 20")).toBeOnTheScreen()
})

test("a 21st photo is left out with the reason", async () => {
  const { phone } = await openQuickVisit()

  await addGalleryPhotos(phone, phone.createPhotos(21))

  expect(await screen.findByText("1 photo was over the limit and left out.")).toBeOnTheScreen()
  expect(screen.getByText("20 of 20")).toBeOnTheScreen()
})

test.each([
  ["a NUL character", "a\0b", /NUL character/],
  ["4,001 characters", "x".repeat(4001), /limit is 4,000 characters/],
  ["only spaces", "  ", /Add a photo or a note/],
])("a note with %s is refused and kept in the form", async (_name, note, expectedMessage) => {
  await openQuickVisit()
  await fillField("Note", note)

  await pressControl("Save to Courtyard House")

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  expect(screen.getByLabelText("Note")).toHaveProp("value", note)
})

test("the error of an empty visit clears once it has a note", async () => {
  await openQuickVisit()
  await pressControl("Save to Courtyard House")
  await screen.findByText("Add a photo or a note first.")

  await fillField("Note", "Counter set out")

  expect(screen.queryAllByText("Add a photo or a note first.").length).toBe(0)
})

test("a note of 4,000 emoji is accepted", async () => {
  const { owner } = await openQuickVisit()
  await fillField("Note", "🧱".repeat(4000))

  await pressControl("Save to Courtyard House")

  await expectServerRecords(owner, "visit", [{ note: "🧱".repeat(4000) }])
})

test("a future date is refused", async () => {
  await openQuickVisit()
  await fillField("Note", "Tomorrow's work")
  await chooseDate("Date", "2199-01-01")

  await pressControl("Save to Courtyard House")

  expect(await screen.findByText("The date can't be in the future.")).toBeOnTheScreen()
})

test("a failed storage write keeps the form open and says why", async () => {
  const { phone } = await openQuickVisit()
  await fillField("Note", "Still here")
  phone.storage.shouldFailWrite = () => true

  await pressControl("Save to Courtyard House")

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Still here")
})
