export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

/** The photo's rectangle in viewport coordinates. It exceeds the viewport when zoomed. */
export type Frame = Point & Size

export interface Layout {
  /** In pixels. */
  photoSize: Size
  viewport: Size
}

export interface Pinch {
  startFrame: Frame
  startFocalPoint: Point
  focalPoint: Point
  scale: number
}

const MAX_ZOOM = 6

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max)
}

/** Centres a `length` shorter than `viewportLength`, and leaves no gap beside a longer one. */
function clampOffset(offset: number, length: number, viewportLength: number): number {
  const margin = viewportLength - length
  return margin >= 0 ? margin / 2 : clampValue(offset, margin, 0)
}

function clampFrame({ x, y, width, height }: Frame, viewport: Size): Frame {
  return {
    x: clampOffset(x, width, viewport.width),
    y: clampOffset(y, height, viewport.height),
    width,
    height,
  }
}

export function fitFrame({ photoSize: { width, height }, viewport }: Layout): Frame {
  const scale = Math.min(viewport.width / width, viewport.height / height)
  return clampFrame({ x: 0, y: 0, width: width * scale, height: height * scale }, viewport)
}

/** Keeps the pixel that was at `startFocalPoint` at `focalPoint`, as far as the edges allow. */
export function zoomFrame(layout: Layout, pinch: Pinch): Frame {
  const { startFrame, startFocalPoint, focalPoint } = pinch
  const minScale = fitFrame(layout).width / startFrame.width
  const scale = clampValue(pinch.scale, minScale, minScale * MAX_ZOOM)
  const frame = {
    x: focalPoint.x - (startFocalPoint.x - startFrame.x) * scale,
    y: focalPoint.y - (startFocalPoint.y - startFrame.y) * scale,
    width: startFrame.width * scale,
    height: startFrame.height * scale,
  }
  return clampFrame(frame, layout.viewport)
}

/** Converts a viewport `point` to the nearest pixel of the photo. */
export function convertToPhotoPoint(point: Point, frame: Frame, photoSize: Size): Point {
  return {
    x: Math.round(clampValue((point.x - frame.x) / frame.width, 0, 1) * photoSize.width),
    y: Math.round(clampValue((point.y - frame.y) / frame.height, 0, 1) * photoSize.height),
  }
}
