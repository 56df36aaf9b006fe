import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native"
import { Image } from "expo-image"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import { pressControl } from "./app-driver"

const TEST_PHOTO_SIZE = { width: 160, height: 120 }
const VIEWPORT = { x: 0, y: 0, width: 400, height: 600 }

/** Returns the covered view that is captured as the new photo. */
export function findExportView() {
  return screen.findByTestId("markup-export", { includeHiddenElements: true })
}

/** Opens the first photo of the form on screen in a viewport of 400 × 600 points. */
export async function openMarkup(photoSize = TEST_PHOTO_SIZE) {
  await pressControl("Mark up photo 1")
  const exportView = await findExportView()
  const { props } = await waitFor(() => within(exportView).UNSAFE_getByType(Image))
  act(() => {
    props.onLoad({ source: photoSize })
    props.onDisplay()
  })
  const canvas = await screen.findByLabelText("Photo to mark up")
  fireEvent(canvas, "layout", { nativeEvent: { layout: VIEWPORT } })
}

/** Runs a continuous gesture from the event `start` to the event `end`. */
export function performGesture(testId, start, end) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      { ...end, state: State.ACTIVE },
      { ...end, state: State.END },
    ]),
  )
}

/** `start` and `end` are viewport points. */
export function drawStroke(start = { x: 100, y: 225 }, end = { x: 300, y: 375 }) {
  performGesture("markup-draw", start, end)
}

export async function saveMarks() {
  await pressControl("Save marks")
  await waitFor(() => expect(screen.queryAllByLabelText("Photo to mark up").length).toBe(0))
}

/**
 * Draws an arrow on the first photo of the form on screen, and returns to the form. The photo's
 * file then has the content of `MARKED_PHOTO_PATH`, whose centre pixel is red.
 */
export async function markUpPhoto() {
  await openMarkup()
  drawStroke()
  await saveMarks()
}
