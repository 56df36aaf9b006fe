import { setUpSyncedPhone } from "@tests/sync-driver"
import { ImageManipulator } from "expo-image-manipulator"

import { createDeviceImageCompressor } from "@/services/image-compressor"

import { importPhotos } from "./photo-import"

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}))

/** Imitates the native manipulator for images of `size`, and records its handles and calls. */
function mockManipulator(size) {
  const usage = { openHandles: new Set(), maxOpenContextCount: 0, resizes: [], saves: [] }
  const openHandle = (members) => {
    const handle = { ...members, release: () => usage.openHandles.delete(handle) }
    usage.openHandles.add(handle)
    const contextCount = [...usage.openHandles].filter(({ resize }) => resize).length
    usage.maxOpenContextCount = Math.max(usage.maxOpenContextCount, contextCount)
    return handle
  }
  ImageManipulator.manipulate.mockImplementation((uri) =>
    openHandle({
      resize: (target) => usage.resizes.push(target),
      async renderAsync() {
        if (uri === "corrupt") throw new Error("Cannot decode the image")
        return openHandle({
          ...size,
          async saveAsync(options) {
            usage.saves.push(options)
            return { uri }
          },
        })
      },
    }),
  )
  return usage
}

describe("importing 20 large photos, one of them corrupt,", () => {
  async function importTwentyPhotos() {
    const usage = mockManipulator({ width: 8000, height: 6000 })
    const { phone, workspace } = await setUpSyncedPhone()
    await workspace.drafts.updateDraft("visit", {})
    const photos = phone.createPhotos(20).with(7, { uri: "corrupt", filename: "IMG_8.jpg" })
    const target = { draftName: "visit", ownerType: "visit", maxCount: 20 }
    await expect(
      importPhotos(workspace, createDeviceImageCompressor(), target, photos),
    ).rejects.toThrow("IMG_8.jpg")
    return { usage, draft: workspace.drafts.getDraft("visit") }
  }

  test("saves 19", async () => {
    expect((await importTwentyPhotos()).draft.files).toHaveLength(19)
  })

  test("decodes one at a time", async () => {
    expect((await importTwentyPhotos()).usage.maxOpenContextCount).toBe(1)
  })

  test("releases every native handle", async () => {
    expect((await importTwentyPhotos()).usage.openHandles.size).toBe(0)
  })
})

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
