import type { Point } from "./markup-geometry"

export type MarkupTool = "arrow" | "circle" | "freehand"

/** One stroke. Its coordinates and width are in the photo's pixels. */
export interface Mark {
  tool: MarkupTool
  strokeWidth: number
  start: Point
  /** The points after `start`. */
  points: Point[]
}

const ARROWHEAD_ANGLE = Math.PI / 6
const ARROWHEAD_LENGTH_IN_STROKE_WIDTHS = 6
const MIN_ELLIPSE_AXIS_RATIO = 0.25

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x)} ${Math.round(y)}`
}

function measureDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y)
}

function buildArrowPath(tail: Point, tip: Point, strokeWidth: number): string {
  const angle = Math.atan2(tail.y - tip.y, tail.x - tip.x)
  const headLength = Math.min(
    strokeWidth * ARROWHEAD_LENGTH_IN_STROKE_WIDTHS,
    measureDistance(tail, tip) / 2,
  )
  const [left, right] = [angle - ARROWHEAD_ANGLE, angle + ARROWHEAD_ANGLE].map((sideAngle) =>
    formatPoint({
      x: tip.x + Math.cos(sideAngle) * headLength,
      y: tip.y + Math.sin(sideAngle) * headLength,
    }),
  )
  return `M${formatPoint(tail)} L${formatPoint(tip)} M${left} L${formatPoint(tip)} L${right}`
}

/** `start` and `end` are opposite corners of the bounding box. */
function buildEllipsePath(start: Point, end: Point): string {
  const halfWidth = Math.abs(end.x - start.x) / 2
  const halfHeight = Math.abs(end.y - start.y) / 2
  // A horizontal or vertical drag would otherwise give a line.
  const minRadius = Math.max(halfWidth, halfHeight) * MIN_ELLIPSE_AXIS_RATIO
  const radii = { x: Math.max(halfWidth, minRadius), y: Math.max(halfHeight, minRadius) }
  const [left, right] = [-radii.x, radii.x].map((offset) =>
    formatPoint({ x: (start.x + end.x) / 2 + offset, y: (start.y + end.y) / 2 }),
  )
  const arc = `A${formatPoint(radii)} 0 0 0`
  return `M${left} ${arc} ${right} ${arc} ${left} Z`
}

/** Returns SVG path data. */
export function buildMarkPath({ tool, strokeWidth, start, points }: Mark): string {
  const end = points.at(-1) ?? start
  if (tool === "arrow") return buildArrowPath(start, end, strokeWidth)
  if (tool === "circle") return buildEllipsePath(start, end)
  return `M${[start, ...points].map(formatPoint).join(" L")}`
}

/** False for an accidental touch, which would leave only a dot. */
export function hasVisibleLength({ tool, strokeWidth, start, points }: Mark): boolean {
  const drawnPoints = tool === "freehand" ? points : points.slice(-1)
  return drawnPoints.some((point) => measureDistance(start, point) > strokeWidth)
}
