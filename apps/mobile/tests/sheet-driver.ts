import { setTimeout } from "node:timers/promises"

import { act, fireEvent, screen } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import { launchApp, openProject, pressControl } from "./app-driver"

export async function openDrawingsTab(phone) {
  launchApp(phone)
  await openProject("Courtyard House", "Drawings")
}

export async function openSheet() {
  await pressControl(/Ground Floor Plan/)
  await pressControl("Open")
}

/** Lays out and decodes the page, as the platform would: 400 × 200 points, from (16, 200). */
export async function displayPage(pageNumber = 1) {
  const layout = { width: 432, height: 600 }
  fireEvent(await screen.findByTestId("sheet-viewport"), "layout", { nativeEvent: { layout } })
  const image = await screen.findByLabelText(`Page ${pageNumber} of the drawing`)
  fireEvent(image, "load", { nativeEvent: { source: { width: 4096, height: 2048 } } })
  return image
}

export async function touchSheet(gestureName, position) {
  // Gesture Handler takes over the latest render's callbacks in a later task.
  await act(() => setTimeout(10))
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...position, state }))
  await act(async () => fireGestureHandler(getByGestureTestId(gestureName), events))
}
