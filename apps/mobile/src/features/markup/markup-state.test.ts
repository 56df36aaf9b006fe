import { buildMarkPath } from "./mark-paths"
import { INITIAL_MARKUP_STATE, reduceMarkup } from "./markup-state"

const LANDSCAPE = { width: 2000, height: 1500 }
const PORTRAIT = { width: 1000, height: 2000 }
const VIEWPORT = { width: 400, height: 600 }
const CENTER = { x: 200, y: 300 }

function applyActions(photoSize, actions) {
  const setLayout = { type: "setLayout", changes: { photoSize, viewport: VIEWPORT } }
  return [setLayout, ...actions].reduce(reduceMarkup, INITIAL_MARKUP_STATE)
}

function buildPinch(scale, start = CENTER, end = start) {
  return [
    { type: "startPinch", focalPoint: start },
    { type: "updatePinch", focalPoint: end, scale },
  ]
}

function getPixelAt([x, y], photoSize, actions) {
  const { activeMark } = applyActions(photoSize, [
    ...actions,
    { type: "startMark", point: { x, y } },
  ])
  return [activeMark.start.x, activeMark.start.y]
}

describe.each([
  ["without zoom", [], [100, 200], [500, 250], [167, 667]],
  ["in the margin", [], [0, 0], [0, 0], [0, 0]],
  ["at 2× about the centre", buildPinch(2), [100, 200], [750, 500], [333, 833]],
  ["after two pinches", [...buildPinch(2), ...buildPinch(2)], [100, 200], [875, 625], [417, 917]],
  [
    "at 4× and panned",
    buildPinch(4, CENTER, { x: 320, y: 420 }),
    [200, 300],
    [850, 600],
    [400, 900],
  ],
  [
    "panned past the corner",
    buildPinch(4, CENTER, { x: 5000, y: 5000 }),
    [120, 120],
    [150, 150],
    [100, 100],
  ],
  ["zoomed past the maximum of 6×", buildPinch(50), [380, 480], [1150, 900], [600, 1100]],
  [
    "zoomed out again",
    [...buildPinch(3), ...buildPinch(0.1, { x: 9, y: 9 })],
    [100, 200],
    [500, 250],
    [167, 667],
  ],
])("a touch %s", (_name, actions, point, expectedLandscapePixel, expectedPortraitPixel) => {
  test("marks the matching pixel of a landscape photo", () => {
    expect(getPixelAt(point, LANDSCAPE, actions)).toEqual(expectedLandscapePixel)
  })

  test("marks the matching pixel of a portrait photo", () => {
    expect(getPixelAt(point, PORTRAIT, actions)).toEqual(expectedPortraitPixel)
  })
})

test.each([LANDSCAPE, PORTRAIT])("an off-centre pinch keeps its focal pixel of %j", (photoSize) => {
  const zoomedPixel = getPixelAt([120, 260], photoSize, buildPinch(4, { x: 120, y: 260 }))

  expect(zoomedPixel).toEqual(getPixelAt([120, 260], photoSize, []))
})

test.each([
  ["a tap", []],
  [
    "a drag that becomes a pinch",
    [{ type: "extendMark", point: { x: 90, y: 250 } }, ...buildPinch(2)],
  ],
])("%s leaves no mark", (_name, actions) => {
  const stroke = [{ type: "startMark", point: CENTER }, ...actions, { type: "finishMark" }]

  expect(applyActions(LANDSCAPE, stroke).marks).toEqual([])
})

test.each([
  ["arrow", { x: 300, y: 100 }, "M100 100 L300 100 M248 130 L300 100 L248 70"],
  ["circle", { x: 300, y: 200 }, "M100 150 A100 50 0 0 0 300 150 A100 50 0 0 0 100 150 Z"],
  ["circle", { x: 300, y: 100 }, "M100 100 A100 25 0 0 0 300 100 A100 25 0 0 0 100 100 Z"],
  ["freehand", { x: 300, y: 200 }, "M100 100 L150 400 L300 200"],
])("the %s path to %j follows the stroke", (tool, end, expectedPath) => {
  const mark = {
    tool,
    strokeWidth: 10,
    start: { x: 100, y: 100 },
    points: [{ x: 150, y: 400 }, end],
  }

  expect(buildMarkPath(mark)).toBe(expectedPath)
})
