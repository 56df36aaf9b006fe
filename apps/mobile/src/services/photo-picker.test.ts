import * as ImagePicker from "expo-image-picker"

import { devicePhotoPicker } from "./photo-picker"

jest.mock("expo-image-picker", () => ({
  PermissionStatus: { DENIED: "denied" },
  getCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}))

const CANCELED_RESULT = { canceled: true, assets: null }

test.each([
  [{ DateTimeOriginal: "2026:03:05 23:59:01" }, "2026-03-05"],
  [{ DateTimeOriginal: "2026-03-05T00:10:00" }, "2026-03-05"],
  [{ DateTimeOriginal: "0000:00:00 00:00:00" }, undefined],
  [{ DateTimeOriginal: "1970:01:01 00:00:00" }, undefined],
  [{ DateTimeOriginal: "2026:02:31 10:00:00" }, undefined],
  [null, undefined],
])("EXIF %j gives the capture date %s", async (exif, expectedDate) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "photo", exif }] })

  const [photo] = await devicePhotoPicker.pickPhotos(1)

  expect(photo.captureDate).toBe(expectedDate)
})

test("the gallery is asked for EXIF and at most maxCount photos", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT)

  await devicePhotoPicker.pickPhotos(7)

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ exif: true, allowsMultipleSelection: true, selectionLimit: 7 }),
  )
})

test("a cancelled system camera returns no photo", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(CANCELED_RESULT)

  expect(await devicePhotoPicker.takePhoto()).toEqual([])
})

test.each([
  ["denied", true],
  ["undetermined", false],
])("the permission status %s gives isCameraDenied=%s", async (status, expected) => {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue({ status })

  expect(await devicePhotoPicker.isCameraDenied()).toBe(expected)
})

test.each([
  [{ assets: [{ uri: "photo" }] }, 1],
  [{ code: "ERR_PICKER", message: "Failed" }, 0],
  [null, 0],
])("the pending result %j recovers %i photos", async (result, expectedCount) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result)

  expect(await devicePhotoPicker.recoverPhotos()).toHaveLength(expectedCount)
})
