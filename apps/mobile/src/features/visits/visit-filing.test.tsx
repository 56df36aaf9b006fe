import { act, screen, waitFor } from "@testing-library/react-native"
import {
  chooseDate,
  expectServerRecords,
  fillField,
  launchApp,
  openProject,
  pressControl,
  setUpStudio,
} from "@tests/app-driver"
import { createDeferred } from "@tests/wait"

/** Automatic filing chooses Hill Street Café. The returned `project` is Courtyard House. */
async function launchWithTwoProjects() {
  const studio = await setUpStudio()
  await studio.owner.createVisit(await studio.owner.createProject({ name: "Hill Street Café" }))
  launchApp(studio.phone)
  await screen.findByText("Hill Street Café")
  return studio
}

async function leaveForm(choice) {
  await pressControl("Close")
  await pressControl(choice)
  await waitFor(() => expect(screen.queryAllByLabelText("Note").length).toBe(0))
}

test("after the project question is dismissed, Save asks it again", async () => {
  const { owner, project } = await launchWithTwoProjects()
  await openProject("Courtyard House")
  await pressControl("Quick visit")
  await screen.findByText("Which project is this visit for?")
  await pressControl("Close")
  await fillField("Note", "Lintel cast")

  await pressControl("Save")
  await pressControl("Courtyard House", "radio")
  await pressControl("Save to Courtyard House")

  await expectServerRecords(owner, "visit", [{}, { projectId: project.id, note: "Lintel cast" }])
})

test("another project's draft is announced and keeps its project", async () => {
  await launchWithTwoProjects()
  await pressControl("Quick visit")
  await fillField("Note", "Counter set out")
  await leaveForm("Finish later")
  await openProject("Courtyard House")

  await pressControl("Quick visit")

  await screen.findByText("Finish your visit to Hill Street Café first")
  await pressControl("Continue that visit")
  expect(await screen.findByText("Save to Hill Street Café")).toBeOnTheScreen()
})

test("an earlier day's draft can be discarded for an empty form", async () => {
  await launchWithTwoProjects()
  await pressControl("Quick visit")
  await fillField("Note", "Counter set out")
  await chooseDate("Date", "2024-03-05")
  await leaveForm("Finish later")
  await pressControl("Quick visit")
  await screen.findByText(/dated 5 Mar 2024, has a note/)

  await pressControl("Discard it")

  await waitFor(() => expect(screen.getByLabelText("Note")).toHaveDisplayValue(""))
})

test("photos that a picker returns after a discard do not join the next visit", async () => {
  const { phone } = await launchWithTwoProjects()
  const pick = createDeferred()
  phone.photoPicker.pickPhotos.mockReturnValueOnce(pick.promise)
  await pressControl("Quick visit")
  await pressControl("Gallery")
  await waitFor(() => expect(phone.photoPicker.pickPhotos).toHaveBeenCalled())
  await leaveForm("Discard")
  await pressControl("Quick visit")
  await screen.findByLabelText("Note")

  await act(async () => pick.resolve(phone.createPhotos(2)))

  expect(phone.imageCompressor.compressPhoto).not.toHaveBeenCalled()
})

test("a reopened visit cannot be saved while its photos are still being added", async () => {
  const { phone } = await launchWithTwoProjects()
  phone.imageCompressor.compressPhoto.mockReturnValueOnce(new Promise(() => {}))
  await pressControl("Quick visit")
  await pressControl("Gallery")
  await waitFor(() => expect(phone.imageCompressor.compressPhoto).toHaveBeenCalled())
  await leaveForm("Finish later")

  await pressControl("Quick visit")

  expect(await screen.findByRole("button", { name: /^Save to/ })).toBeDisabled()
})
