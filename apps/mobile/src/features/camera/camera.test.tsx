import fs from "node:fs"

import { fireEvent, screen } from "@testing-library/react-native"
import { PHOTO_PATH } from "@testing/studio-client"
import {
  chooseDate,
  countPresses,
  expectServerRecords,
  fillField,
  launchApp,
  openProject,
  pressControl,
  restartApp,
  setUpStudio,
} from "@tests/app-driver"
import { drawStroke, openMarkup, performGesture, saveMarks } from "@tests/markup-driver"
import { MARKED_PHOTO_PATH } from "@tests/phone/test-phone"

const ANY_ID = expect.any(String)

async function openCamera(phone) {
  launchApp(phone)
  await pressControl("Quick visit")
  await pressControl("Camera")
}

async function setUpCamera() {
  const studio = await setUpStudio()
  await openCamera(studio.phone)
  return studio
}

/** Presses the shutter `count` times without waiting for a capture. */
async function takePhotos(count) {
  const shutter = await screen.findByRole("button", { name: "Take photo", disabled: false })
  for (let index = 0; index < count; index += 1) fireEvent.press(shutter)
}

async function startSnag() {
  await pressControl("Snag", "tab")
  await pressControl("Take snag photo")
  await fillField("Description", "Cracked tile")
  await fillField("Contractor", "Level Tiling")
}

function countPreviews() {
  return screen.queryAllByTestId("camera-preview", { includeHiddenElements: true }).length
}

test("a 10-photo visit takes at most 14 presses from Projects to saved", async () => {
  const { owner, phone } = await setUpStudio()

  const pressCount = await countPresses(async () => {
    await openCamera(phone)
    await takePhotos(10)
    await pressControl("Done")
    await pressControl("Save to Courtyard House")
  })

  await expectServerRecords(owner, "visit", [{ photoIds: Array(10).fill(ANY_ID) }])
  expect(phone.imageCompressor.compressPhoto).toHaveBeenCalledTimes(10)
  expect(pressCount).toBe(14)
})

test("each further snag takes 2 presses and repeats the last location, contractor and date", async () => {
  const { owner } = await setUpCamera()
  await takePhotos(1)
  await startSnag()
  await fillField("Location", "Kitchen")
  await chooseDate("Due date", "2199-01-05")
  await pressControl("Save snag")

  const pressCount = await countPresses(async () => {
    await pressControl("Take snag photo")
    expect(await screen.findByLabelText("Description")).toHaveProp("autoFocus", true)
    expect(screen.getByText("Level Tiling · Due 5 Jan 2199")).toBeOnTheScreen()
    await fillField("Description", "Loose grout")
    await pressControl("Save snag")
    await screen.findByText("2 snags saved")
  })
  await pressControl("Done")
  await pressControl("Save to Courtyard House")

  expect(pressCount).toBe(2)
  const expectedSnag = {
    location: "Kitchen",
    contractorName: "Level Tiling",
    dueDate: "2199-01-05",
    photoIds: [ANY_ID],
  }
  await expectServerRecords(owner, "snag", [expectedSnag, expectedSnag])
  await expectServerRecords(owner, "visit", [{ photoIds: [ANY_ID] }])
})

test("the repeated details of a further snag can be changed", async () => {
  const { owner } = await setUpCamera()
  await startSnag()
  await pressControl("Save snag")
  await pressControl("Take snag photo")

  await pressControl("Change")
  await fillField("Contractor", "Joinery Works")
  await fillField("Description", "Loose handrail")
  await pressControl("Save snag")

  await expectServerRecords(owner, "snag", [
    { contractorName: "Level Tiling" },
    { contractorName: "Joinery Works" },
  ])
})

test("the project pill files both the snag and the visit", async () => {
  const { owner, project, phone } = await setUpStudio()
  await owner.createVisit(await owner.createProject({ name: "Hill Street Café" }))
  await openCamera(phone)

  await pressControl("Project, Hill Street Café")
  await pressControl("Courtyard House", "radio")
  await startSnag()
  await pressControl("Save snag")
  await pressControl("Done")

  expect(await screen.findByText("Save to Courtyard House")).toBeOnTheScreen()
  await expectServerRecords(owner, "snag", [{ projectId: project.id }])
})

test("photos survive process death during compression, and are compressed afterwards", async () => {
  const { owner, phone } = await setUpCamera()
  phone.imageCompressor.compressPhoto.mockReturnValueOnce(new Promise(() => {}))
  await takePhotos(2)
  await screen.findByLabelText("Review 2 photos")
  expect(phone.imageCompressor.compressPhoto).toHaveBeenCalledTimes(1)

  phone.fileStore.relocateDocuments()
  restartApp(phone)
  await pressControl("Continue your unfinished visit")
  await pressControl("Save to Courtyard House")

  await expectServerRecords(owner, "visit", [{ photoIds: [ANY_ID, ANY_ID] }])
  expect(phone.imageCompressor.compressPhoto).toHaveBeenCalledTimes(3)
})

test("a photo whose compression fails is uploaded as it was taken", async () => {
  const { owner, phone } = await setUpCamera()
  phone.imageCompressor.compressPhoto.mockRejectedValue(new Error("Out of memory"))

  await takePhotos(1)
  await pressControl("Done")
  await pressControl("Save to Courtyard House")

  await expectServerRecords(owner, "visit", [{ photoIds: [ANY_ID] }])
})

test("Done, even pressed twice, waits for the capture in progress", async () => {
  const { phone } = await setUpCamera()
  let resolveCapture
  phone.camera.capturePhoto.mockReturnValueOnce(
    new Promise((resolve) => (resolveCapture = resolve)),
  )
  await takePhotos(1)
  await pressControl("Done")
  await pressControl("Done")

  resolveCapture(phone.createPhotos(1)[0].uri)

  expect(await screen.findByText("1 of 20")).toBeOnTheScreen()
  expect(countPreviews()).toBe(0)
})

test("a failed capture is reported and the next one is taken", async () => {
  const { phone } = await setUpCamera()
  phone.camera.capturePhoto.mockRejectedValueOnce(new Error("Capture failed"))

  await takePhotos(2)

  expect(await screen.findByLabelText("Review 1 photo")).toBeOnTheScreen()
  expect(await screen.findByText(/didn't take that photo/)).toBeOnTheScreen()
})

test("a half-filled snag sheet survives a dismissal and process death", async () => {
  const { phone } = await setUpCamera()
  await startSnag()
  await pressControl("Close")
  await pressControl("Keep editing")

  restartApp(phone)
  await pressControl("Continue your unfinished visit")
  await pressControl("Finish the snag you photographed")

  expect(await screen.findByLabelText("Description")).toHaveDisplayValue("Cracked tile")
  expect(await phone.readUploadFiles()).toEqual([fs.readFileSync(PHOTO_PATH)])
})

test("the snag sheet's photo is marked up while the camera is released", async () => {
  const { phone } = await setUpCamera()
  await startSnag()

  await openMarkup()
  expect(countPreviews()).toBe(0)
  drawStroke()
  await saveMarks()

  expect(await screen.findByLabelText("Description")).toHaveDisplayValue("Cracked tile")
  expect(await phone.readUploadFiles()).toEqual([fs.readFileSync(MARKED_PHOTO_PATH)])
})

test("a snag form's camera has no modes and stops at 5 photos", async () => {
  const { phone } = await setUpStudio()
  launchApp(phone)
  await openProject("Courtyard House", "Snags")
  await pressControl("New snag")
  await pressControl("Camera")

  await takePhotos(6)

  expect(await screen.findByText(/The limit is 5 photos/)).toBeOnTheScreen()
  expect(screen.getByText("5 of 5 photos")).toBeOnTheScreen()
  expect(screen.queryAllByRole("tab").length).toBe(0)
})

test("the phone's own camera adds a photo", async () => {
  await setUpCamera()
  await takePhotos(2)

  await pressControl("Phone camera")

  expect(await screen.findByLabelText("Review 3 photos")).toBeOnTheScreen()
})

test("the review sheet removes a photo", async () => {
  await setUpCamera()
  await takePhotos(3)
  await pressControl("Review 3 photos")

  await pressControl("Remove photo 1")

  expect(await screen.findByText("2 photos")).toBeOnTheScreen()
})

test("the flash button sets the camera's flash mode", async () => {
  await setUpCamera()

  await pressControl("Flash off")

  expect(await screen.findByTestId("camera-preview")).toHaveProp("flashMode", "auto")
})

test("a pinch sets the camera's zoom", async () => {
  await setUpCamera()
  await screen.findByTestId("camera-preview")

  performGesture("camera-pinch", { scale: 1 }, { scale: 4 })

  expect(screen.getByTestId("camera-preview")).toHaveProp("zoom", 0.5)
})

test("with access denied, the camera stays off and offers the gallery", async () => {
  const { phone } = await setUpStudio()
  phone.photoPicker.isCameraDenied.mockResolvedValue(true)
  await openCamera(phone)
  await screen.findByRole("button", { name: "Take photo", disabled: true })

  await pressControl("Choose from gallery")

  expect(await screen.findByLabelText("Review 1 photo")).toBeOnTheScreen()
  expect(countPreviews()).toBe(0)
})
