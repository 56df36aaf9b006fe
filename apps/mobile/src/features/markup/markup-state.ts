import { hasVisibleLength, type Mark, type MarkupTool } from "./mark-paths"
import {
  convertToPhotoPoint,
  fitFrame,
  type Frame,
  type Layout,
  type Pinch,
  type Point,
  zoomFrame,
} from "./markup-geometry"

export interface MarkupState {
  layout: Layout
  frame: Frame
  pinchStart: Pick<Pinch, "startFrame" | "startFocalPoint"> | null
  tool: MarkupTool
  marks: Mark[]
  /** The stroke in progress. */
  activeMark: Mark | null
}

export type MarkupAction =
  | { type: "setLayout"; changes: Partial<Layout> }
  | { type: "selectTool"; tool: MarkupTool }
  | { type: "startMark" | "extendMark"; point: Point }
  | { type: "finishMark" | "cancelMark" | "undoMark" }
  | { type: "startPinch"; focalPoint: Point }
  | { type: "updatePinch"; focalPoint: Point; scale: number }

const STROKE_WIDTH_TO_LONG_EDGE_RATIO = 1 / 128
const UNIT_SIZE = { width: 1, height: 1 }

export const INITIAL_MARKUP_STATE: MarkupState = {
  layout: { photoSize: UNIT_SIZE, viewport: UNIT_SIZE },
  frame: { x: 0, y: 0, ...UNIT_SIZE },
  pinchStart: null,
  tool: "arrow",
  marks: [],
  activeMark: null,
}

/** A stroke drawn under zoom is thinner, so that it does not cover the detail that it marks. */
function calculateStrokeWidth({ layout, frame }: MarkupState): number {
  const longEdge = Math.max(layout.photoSize.width, layout.photoSize.height)
  const zoom = frame.width / fitFrame(layout).width
  return (longEdge * STROKE_WIDTH_TO_LONG_EDGE_RATIO) / Math.sqrt(zoom)
}

export function reduceMarkup(state: MarkupState, action: MarkupAction): MarkupState {
  const { layout, frame, pinchStart, tool, marks, activeMark } = state
  switch (action.type) {
    case "setLayout": {
      const nextLayout = { ...layout, ...action.changes }
      return { ...state, layout: nextLayout, frame: fitFrame(nextLayout) }
    }
    case "selectTool":
      return { ...state, tool: action.tool }
    case "startMark": {
      const start = convertToPhotoPoint(action.point, frame, layout.photoSize)
      const strokeWidth = calculateStrokeWidth(state)
      return { ...state, activeMark: { tool, strokeWidth, start, points: [] } }
    }
    case "extendMark": {
      if (!activeMark) return state
      const point = convertToPhotoPoint(action.point, frame, layout.photoSize)
      return { ...state, activeMark: { ...activeMark, points: [...activeMark.points, point] } }
    }
    case "finishMark": {
      const isKept = activeMark !== null && hasVisibleLength(activeMark)
      return { ...state, activeMark: null, marks: isKept ? [...marks, activeMark] : marks }
    }
    case "cancelMark":
      return { ...state, activeMark: null }
    case "undoMark":
      return { ...state, marks: marks.slice(0, -1) }
    case "startPinch":
      return {
        ...state,
        // The pinch's first pointer has already started a stroke.
        activeMark: null,
        pinchStart: { startFrame: frame, startFocalPoint: action.focalPoint },
      }
    case "updatePinch":
      if (!pinchStart) return state
      return { ...state, frame: zoomFrame(layout, { ...pinchStart, ...action }) }
  }
}
