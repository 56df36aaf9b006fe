import fs from "node:fs"

import { act, screen, waitFor, within } from "@testing-library/react-native"
import { PHOTO_PATH } from "@testing/studio-client"
import {
  addGalleryPhotos,
  expectServerRecords,
  fillField,
  launchApp,
  pressControl,
  setUpStudio,
} from "@tests/app-driver"
import {
  drawStroke,
  findExportView,
  markUpPhoto,
  openMarkup,
  performGesture,
  saveMarks,
} from "@tests/markup-driver"
import { MARKED_PHOTO_PATH } from "@tests/phone/test-phone"
import { Image } from "expo-image"
import { PixelRatio } from "react-native"

async function openVisitWithPhoto(photoCount = 1) {
  const studio = await setUpStudio()
  launchApp(studio.phone)
  await pressControl("Quick visit")
  await addGalleryPhotos(studio.phone, studio.phone.createPhotos(photoCount))
  return studio
}

async function editSyncedVisit(photoCount) {
  const studio = await openVisitWithPhoto(photoCount)
  await fillField("Note", "Lintel cast")
  await pressControl("Save to Courtyard House")
  await expectServerRecords(studio.owner, "visit", [{ note: "Lintel cast" }])
  await waitFor(async () => expect(await studio.phone.listUploadFiles()).toEqual([]))
  await pressControl(/Lintel cast/)
  await pressControl("Edit visit")
  return studio
}

async function listExportedPaths() {
  const marks = within(await findExportView()).queryAllByTestId("mark", {
    includeHiddenElements: true,
  })
  return marks.map(({ props }) => props.d)
}

test("offline, the flattened photo replaces the draft's photo", async () => {
  const { phone } = await openVisitWithPhoto()
  phone.network.setOnline(false)

  await markUpPhoto()

  expect(screen.getByText("1 of 20")).toBeOnTheScreen()
  expect(await phone.readUploadFiles()).toEqual([fs.readFileSync(MARKED_PHOTO_PATH)])
})

test.each([
  ["landscape", { width: 2048, height: 1536 }, /^M768 576 L1280 960 /],
  ["portrait", { width: 1536, height: 2048 }, /^M576 880 L960 1168 /],
])("a zoomed %s photo is flattened whole, at its own size", async (_name, size, expectedPath) => {
  const { phone } = await openVisitWithPhoto()
  await openMarkup(size)
  const focalPoint = { focalX: 200, focalY: 300 }
  performGesture("markup-pinch", { ...focalPoint, scale: 1 }, { ...focalPoint, scale: 2 })

  drawStroke({ x: 100, y: 225 }, { x: 300, y: 375 })

  expect(await listExportedPaths()).toEqual([expect.stringMatching(expectedPath)])
  expect(await findExportView()).toHaveStyle({
    width: size.width / PixelRatio.get(),
    height: size.height / PixelRatio.get(),
  })
  await saveMarks()
  expect(phone.imageCompressor.compressToSize).toHaveBeenCalledWith(expect.any(String), size)
})

test("undo removes only the latest mark", async () => {
  await openVisitWithPhoto()
  await openMarkup()
  await pressControl("Freehand", "radio")
  drawStroke()
  await pressControl("Circle", "radio")
  drawStroke()

  await pressControl("Undo")

  expect(await listExportedPaths()).toEqual(["M40 30 L120 90"])
})

test("discarding the marks leaves the photo unchanged", async () => {
  const { phone } = await openVisitWithPhoto()
  await openMarkup()
  drawStroke()

  await pressControl("Close")
  await pressControl("Discard")

  await screen.findByText("1 of 20")
  expect(await phone.readUploadFiles()).toEqual([fs.readFileSync(PHOTO_PATH)])
})

test("a failed capture keeps the marks and says so", async () => {
  const { phone } = await openVisitWithPhoto()
  phone.viewCapture.captureLargeView.mockRejectedValueOnce(new Error("Out of memory"))
  await openMarkup()
  drawStroke()

  await pressControl("Save marks")

  expect(await screen.findByText(/marks couldn't be added/)).toBeOnTheScreen()
  expect(await listExportedPaths()).toHaveLength(1)
})

test("a saved photo's marked-up copy takes its index in the form and on the server", async () => {
  const { owner } = await editSyncedVisit(2)
  const [{ photoIds }] = await owner.listRecords("visit")

  await markUpPhoto()
  // If the copy were last, this would mark up the other photo.
  await markUpPhoto()
  await pressControl("Save changes")

  await expectServerRecords(owner, "visit", [
    { photoIds: [expect.not.stringContaining(photoIds[0]), photoIds[1]] },
  ])
})

async function failPhotoLoad() {
  await editSyncedVisit()
  await pressControl("Mark up photo 1")
  const image = within(await findExportView()).UNSAFE_getByType(Image)
  act(() => image.props.onError({ error: "Network request failed" }))
}

test("a smaller variant never stands in for an unavailable full-size photo", async () => {
  await failPhotoLoad()

  expect(await screen.findByText("The full-size photo didn't load.")).toBeOnTheScreen()
})

test("Try again reloads a full-size photo that failed to load", async () => {
  await failPhotoLoad()

  await pressControl("Try again")

  expect(within(await findExportView()).UNSAFE_queryAllByType(Image).length).toBe(1)
})
