import { mockManipulator } from "@tests/image-manipulator"
import { setUpSyncedPhone } from "@tests/sync-driver"

import { createDeviceImageCompressor } from "@/services/image-compressor"

import { importPhotos } from "./photo-import"

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}))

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
