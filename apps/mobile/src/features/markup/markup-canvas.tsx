import { type Dispatch, type ReactNode, useMemo } from "react"
import { View } from "react-native"
import { type ComposedGesture, Gesture, GestureDetector } from "react-native-gesture-handler"

import { MediaImage } from "@/features/photos/media-image"

import { MarkLayer } from "./mark-layer"
import { hasVisibleLength } from "./mark-paths"
import { fitFrame } from "./markup-geometry"
import type { MarkupAction, MarkupState } from "./markup-state"

interface Props {
  photoId: string
  state: MarkupState
  dispatch: Dispatch<MarkupAction>
}

function createGesture(dispatch: Dispatch<MarkupAction>): ComposedGesture {
  const draw = Gesture.Pan()
    .withTestId("markup-draw")
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(2)
    .onBegin(({ x, y }) => dispatch({ type: "startMark", point: { x, y } }))
    .onUpdate(({ x, y }) => dispatch({ type: "extendMark", point: { x, y } }))
    .onFinalize((_event, isComplete) =>
      dispatch({ type: isComplete ? "finishMark" : "cancelMark" }),
    )
  const pinch = Gesture.Pinch()
    .withTestId("markup-pinch")
    .runOnJS(true)
    .onStart(({ focalX: x, focalY: y }) => dispatch({ type: "startPinch", focalPoint: { x, y } }))
    .onUpdate(({ focalX: x, focalY: y, scale, numberOfPointers }) => {
      // The focal point jumps to the remaining pointer when the other one lifts.
      if (numberOfPointers > 1) dispatch({ type: "updatePinch", focalPoint: { x, y }, scale })
    })
  return Gesture.Simultaneous(draw, pinch)
}

/** One pointer draws, and two zoom and pan. Events are relative to the untransformed viewport. */
export function MarkupCanvas({ photoId, state, dispatch }: Props): ReactNode {
  const gesture = useMemo(() => createGesture(dispatch), [dispatch])
  const { layout, frame, marks, activeMark } = state
  const { width, height } = fitFrame(layout)
  const transform = [
    { translateX: frame.x + (frame.width - width) / 2 },
    { translateY: frame.y + (frame.height - height) / 2 },
    { scale: frame.width / width },
  ]
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Photo to mark up"
        collapsable={false}
        className="flex-1"
        onLayout={({ nativeEvent }) =>
          dispatch({ type: "setLayout", changes: { viewport: nativeEvent.layout } })
        }
      >
        <View style={{ position: "absolute", width, height, transform, pointerEvents: "none" }}>
          <MediaImage mediaId={photoId} allowDownscaling={false} className="flex-1" />
          <MarkLayer marks={marks} photoSize={layout.photoSize} />
          {activeMark && hasVisibleLength(activeMark) && (
            <MarkLayer marks={[activeMark]} photoSize={layout.photoSize} />
          )}
        </View>
      </View>
    </GestureDetector>
  )
}
