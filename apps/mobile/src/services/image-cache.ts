import { Image } from "expo-image"

export interface ImageCache {
  storeImage(uri: string, cacheKey: string): Promise<void>
  clearImages(): Promise<void>
}

export const deviceImageCache: ImageCache = {
  storeImage: (uri, cacheKey) => Image.writeToCacheAsync(uri, cacheKey),
  async clearImages() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
  },
}
