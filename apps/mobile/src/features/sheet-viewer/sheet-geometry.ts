import { fitContainer } from "react-native-zoom-toolkit"

/** Leaves room for a pin at the edge of the page. */
export const PAGE_MARGIN = 16
const FOCUS_SCALE = 3
const UNZOOMED_STEP_FRACTION = 0.05
const COORDINATE_PRECISION = 100_000

export interface Size {
  width: number
  height: number
}

export interface Vector {
  x: number
  y: number
}

/** Fractions of the page's width and height, from its top left corner. */
export type PagePoint = Vector

/** Scales about the centre of the viewport, then translates by screen points. */
export interface ZoomTransform {
  scale: number
  translateX: number
  translateY: number
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, translateX: 0, translateY: 0 }
export const PAGE_CENTER: PagePoint = { x: 0.5, y: 0.5 }

/** Returns the size of the unzoomed page, which is centred in `viewport`. */
export function fitPage(aspectRatio: number, { width, height }: Size): Size {
  const margins = 2 * PAGE_MARGIN
  return fitContainer(aspectRatio, { width: width - margins, height: height - margins })
}

/**
 * Returns the point under `touch`, or null beside the page. Gesture Handler reports `touch` in the
 * coordinates of the zoomed view, so the zoom is already undone.
 */
export function findTouchedPoint(touch: Vector, page: Size, viewport: Size): PagePoint | null {
  const x = 0.5 + (touch.x - viewport.width / 2) / page.width
  const y = 0.5 + (touch.y - viewport.height / 2) / page.height
  return [x, y].every((value) => value >= 0 && value <= 1) ? clampPoint({ x, y }) : null
}

/** Returns the point at the centre of the viewport. */
export function getCenterPoint(transform: ZoomTransform, page: Size): PagePoint {
  return clampPoint({
    x: 0.5 - transform.translateX / (page.width * transform.scale),
    y: 0.5 - transform.translateY / (page.height * transform.scale),
  })
}

/** Returns the transform that zooms in on `point` and centres it. */
export function getFocusTransform({ x, y }: PagePoint, page: Size): ZoomTransform {
  return {
    scale: FOCUS_SCALE,
    translateX: (0.5 - x) * page.width * FOCUS_SCALE,
    translateY: (0.5 - y) * page.height * FOCUS_SCALE,
  }
}

/** Moves `point` one step along `direction`. A step is equally long on screen at every `scale`. */
export function movePoint({ x, y }: PagePoint, direction: Vector, scale: number): PagePoint {
  const step = UNZOOMED_STEP_FRACTION / scale
  return clampPoint({ x: x + direction.x * step, y: y + direction.y * step })
}

export function describePoint({ x, y }: PagePoint): string {
  return `${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`
}

function clampPoint({ x, y }: PagePoint): PagePoint {
  const clampFraction = (value: number): number =>
    Math.round(Math.min(Math.max(value, 0), 1) * COORDINATE_PRECISION) / COORDINATE_PRECISION
  return { x: clampFraction(x), y: clampFraction(y) }
}
