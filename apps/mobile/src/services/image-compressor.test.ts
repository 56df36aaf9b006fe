import { mockManipulator } from "@tests/image-manipulator"

import { createDeviceImageCompressor } from "./image-compressor"

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}))

test.each([
  [{ width: 8000, height: 6000 }, [{ width: 2048 }]],
  [{ width: 3000, height: 4000 }, [{ height: 2048 }]],
  [{ width: 2048, height: 1000 }, []],
])("a photo of %j is resized with %j", async (size, expectedResizes) => {
  const usage = mockManipulator(size)

  await createDeviceImageCompressor().compressPhoto("photo")

  expect(usage.resizes).toEqual(expectedResizes)
})

test("a photo is encoded as JPEG at 80%", async () => {
  const usage = mockManipulator({ width: 100, height: 100 })

  await createDeviceImageCompressor().compressPhoto("photo")

  expect(usage.saves).toEqual([{ format: "jpeg", compress: 0.8 }])
})

test("a logo is encoded as PNG, which keeps its transparency", async () => {
  const usage = mockManipulator({ width: 100, height: 100 })

  await createDeviceImageCompressor().compressLogo("logo")

  expect(usage.saves).toMatchObject([{ format: "png" }])
})

test.each([
  [{ width: 1536, height: 2048 }, []],
  [{ width: 1536, height: 2049 }, [{ width: 1536, height: 2048 }]],
])("a capture of %j is brought to 1536 × 2048 with %j", async (size, expectedResizes) => {
  const usage = mockManipulator(size)

  await createDeviceImageCompressor().compressToSize("capture", { width: 1536, height: 2048 })

  expect(usage.resizes).toEqual(expectedResizes)
})
