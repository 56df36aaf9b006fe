import { screen } from "@testing-library/react-native"
import {
  addGalleryPhotos,
  expectServerRecords,
  launchApp,
  pressControl,
  setUpStudio,
} from "@tests/app-driver"

async function addPhotosTakenOn(captureDates) {
  const { owner, phone } = await setUpStudio()
  launchApp(phone)
  await pressControl("Quick visit")
  const photos = captureDates.map((captureDate) => ({ ...phone.createPhotos(1)[0], captureDate }))
  await addGalleryPhotos(phone, photos)
  await screen.findByText(`${photos.length} of 20`)
  return owner
}

test("gallery photos from one earlier day offer that day as the visit's date", async () => {
  const owner = await addPhotosTakenOn(["2024-03-05", "2024-03-05"])

  await pressControl("Use 5 Mar 2024")
  await pressControl("Save to Courtyard House")

  await expectServerRecords(owner, "visit", [{ date: "2024-03-05" }])
})

test.each([
  ["different days", ["2024-03-05", "2024-03-06"]],
  ["a future day", ["2199-03-05"]],
])("gallery photos from %s offer no date", async (_name, captureDates) => {
  await addPhotosTakenOn(captureDates)

  expect(screen.queryAllByText(/Photographed on/).length).toBe(0)
})
