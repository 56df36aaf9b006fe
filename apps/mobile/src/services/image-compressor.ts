import { ImageManipulator, SaveFormat } from "expo-image-manipulator"

import { createSerialQueue } from "@/lib/async-tasks"

interface PixelSize {
  width: number
  height: number
}

/** Returns the dimensions to resize an image of `size` to, or null to keep it. */
type ResizeRule = (size: PixelSize) => Partial<PixelSize> | null

/** Each method re-encodes an image upright and without metadata, and returns a cache file's URI. */
export interface ImageCompressor {
  compressPhoto(uri: string): Promise<string>
  compressLogo(uri: string): Promise<string>
  /** Returns exactly `size`, which a view capture can miss by a pixel through rounding. */
  compressToSize(uri: string, size: PixelSize): Promise<string>
}

const PHOTO_LONG_EDGE = 2048
const LOGO_LONG_EDGE = 1024
const JPEG_QUALITY = 0.8

export function createDeviceImageCompressor(): ImageCompressor {
  // A decoded 48-megapixel photo occupies about 192 MB, so only one is decoded at a time.
  const enqueue = createSerialQueue()
  return {
    compressPhoto: (uri) =>
      enqueue(() => encodeImage(uri, limitLongEdge(PHOTO_LONG_EDGE), SaveFormat.JPEG)),
    compressLogo: (uri) =>
      enqueue(() => encodeImage(uri, limitLongEdge(LOGO_LONG_EDGE), SaveFormat.PNG)),
    compressToSize: (uri, size) =>
      enqueue(() => encodeImage(uri, matchSize(size), SaveFormat.JPEG)),
  }
}

function limitLongEdge(maxLongEdge: number): ResizeRule {
  // resize() also upscales, and distorts when it is given both dimensions.
  return ({ width, height }) => {
    if (Math.max(width, height) <= maxLongEdge) return null
    return width >= height ? { width: maxLongEdge } : { height: maxLongEdge }
  }
}

function matchSize({ width, height }: PixelSize): ResizeRule {
  return (size) => (size.width === width && size.height === height ? null : { width, height })
}

async function encodeImage(
  uri: string,
  getTargetSize: ResizeRule,
  format: SaveFormat,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  const nativeHandles: { release(): void }[] = [context]
  try {
    let image = await context.renderAsync()
    nativeHandles.push(image)
    const targetSize = getTargetSize(image)
    if (targetSize) {
      context.resize(targetSize)
      image = await context.renderAsync()
      nativeHandles.push(image)
    }
    const result = await image.saveAsync({ format, compress: JPEG_QUALITY })
    return result.uri
  } finally {
    nativeHandles.forEach((handle) => handle.release())
  }
}
