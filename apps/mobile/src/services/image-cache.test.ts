import { Image } from "expo-image"

import { deviceImageCache } from "./image-cache"

jest.mock("expo-image", () => ({
  Image: { writeToCacheAsync: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}))

test("an image is stored under its cache key", async () => {
  await deviceImageCache.storeImage("file:///photo.jpg", "key")

  expect(Image.writeToCacheAsync).toHaveBeenCalledWith("file:///photo.jpg", "key")
})

test.each(["clearMemoryCache", "clearDiskCache"])("clearing calls %s", async (methodName) => {
  await deviceImageCache.clearImages()

  expect(Image[methodName]).toHaveBeenCalled()
})
