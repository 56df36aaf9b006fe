import {
  findTouchedPoint,
  fitPage,
  getCenterPoint,
  getFocusTransform,
  movePoint,
} from "./sheet-geometry"

const VIEWPORT = { width: 432, height: 632 }
const LANDSCAPE_PAGE = { width: 400, height: 200 }
const PORTRAIT_PAGE = { width: 300, height: 600 }

/** Converts a position on screen to the zoomed view's coordinates, as the platform does. */
function convertToZoomedView({ x, y }, { scale, translateX, translateY }) {
  return { x: 216 + (x - 216 - translateX) / scale, y: 316 + (y - 316 - translateY) / scale }
}

test("a page and its quarter turn both fit inside the viewport's margins", () => {
  expect([fitPage(2, VIEWPORT), fitPage(1 / 2, VIEWPORT)]).toEqual([LANDSCAPE_PAGE, PORTRAIT_PAGE])
})

test.each([
  [LANDSCAPE_PAGE, { scale: 1, translateX: 0, translateY: 0 }, { x: 0.25, y: 0.8 }],
  [LANDSCAPE_PAGE, { scale: 2, translateX: 0, translateY: 0 }, { x: 0.375, y: 0.65 }],
  [LANDSCAPE_PAGE, { scale: 10, translateX: -1700, translateY: 660 }, { x: 0.9, y: 0.2 }],
  [PORTRAIT_PAGE, { scale: 1, translateX: 0, translateY: 0 }, { x: 0.16667, y: 0.6 }],
  [PORTRAIT_PAGE, { scale: 4, translateX: 200, translateY: -540 }, { x: 0.25, y: 0.75 }],
])("a touch on page %j under zoom %j lands at %j", (page, transform, expectedPoint) => {
  const touch = convertToZoomedView({ x: 116, y: 376 }, transform)

  expect(findTouchedPoint(touch, page, VIEWPORT)).toEqual(expectedPoint)
})

test("a touch beside the page is no point", () => {
  expect(findTouchedPoint({ x: 216, y: 215 }, LANDSCAPE_PAGE, VIEWPORT)).toBeNull()
})

test("the page's corner can be pinned", () => {
  expect(findTouchedPoint({ x: 416, y: 416 }, LANDSCAPE_PAGE, VIEWPORT)).toEqual({ x: 1, y: 1 })
})

test("a new pin starts at the centre of the zoomed view", () => {
  const transform = { scale: 4, translateX: 400, translateY: -80 }

  expect(getCenterPoint(transform, LANDSCAPE_PAGE)).toEqual({ x: 0.25, y: 0.6 })
})

test.each([LANDSCAPE_PAGE, PORTRAIT_PAGE])("focusing centres a pin on page %j", (page) => {
  const point = { x: 0.8, y: 0.1 }

  const touch = convertToZoomedView({ x: 216, y: 316 }, getFocusTransform(point, page))

  expect(findTouchedPoint(touch, page, VIEWPORT)).toEqual(point)
})

test("an arrow's step is finer under zoom", () => {
  expect(movePoint({ x: 0.5, y: 0.5 }, { x: 1, y: 0 }, 10)).toEqual({ x: 0.505, y: 0.5 })
})

test("an arrow stops at the edge of the page", () => {
  expect(movePoint({ x: 0.5, y: 0.01 }, { x: 0, y: -1 }, 1)).toEqual({ x: 0.5, y: 0 })
})
