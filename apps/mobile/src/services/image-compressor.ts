import { ImageManipulator, SaveFormat } from "expo-image-manipulator"

import { createSerialQueue } from "@/lib/async-tasks"

/** Each method re-encodes an image upright and without metadata, and returns a cache file's URI. */
export interface ImageCompressor {
  compressPhoto(uri: string): Promise<string>
  compressLogo(uri: string): Promise<string>
}

const PHOTO_LONG_EDGE = 2048
const LOGO_LONG_EDGE = 1024
const JPEG_QUALITY = 0.8

export function createDeviceImageCompressor(): ImageCompressor {
  // A decoded 48-megapixel photo occupies about 192 MB, so only one is decoded at a time.
  const enqueue = createSerialQueue()
  return {
    compressPhoto: (uri) => enqueue(() => encodeImage(uri, PHOTO_LONG_EDGE, SaveFormat.JPEG)),
    compressLogo: (uri) => enqueue(() => encodeImage(uri, LOGO_LONG_EDGE, SaveFormat.PNG)),
  }
}

async function encodeImage(uri: string, maxLongEdge: number, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  const nativeHandles: { release(): void }[] = [context]
  try {
    let image = await context.renderAsync()
    nativeHandles.push(image)
    // resize() also upscales, and distorts when it is given both dimensions.
    if (Math.max(image.width, image.height) > maxLongEdge) {
      context.resize(image.width >= image.height ? { width: maxLongEdge } : { height: maxLongEdge })
      image = await context.renderAsync()
      nativeHandles.push(image)
    }
    const result = await image.saveAsync({ format, compress: JPEG_QUALITY })
    return result.uri
  } finally {
    nativeHandles.forEach((handle) => handle.release())
  }
}
