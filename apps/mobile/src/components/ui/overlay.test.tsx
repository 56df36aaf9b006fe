import { NavigationContext } from "@react-navigation/native"
import { render } from "@testing-library/react-native"
import { BackHandler, Platform } from "react-native"

import { Overlay, OverlayHost } from "./overlay"

test.each([
  ["closes the overlay of the focused screen", true],
  ["skips the overlay of a covered screen", false],
])("Android's back button %s", (_name, isFocused) => {
  const platform = jest.replaceProperty(Platform, "OS", "android")
  const addListener = jest.spyOn(BackHandler, "addEventListener")
  const onClose = jest.fn()
  render(
    <NavigationContext value={{ isFocused: () => isFocused }}>
      <OverlayHost>
        <Overlay onClose={onClose} />
      </OverlayHost>
    </NavigationContext>,
  )
  platform.restore()

  const isHandled = addListener.mock.lastCall[1]()

  expect(isHandled).toBe(isFocused)
  expect(onClose).toHaveBeenCalledTimes(isFocused ? 1 : 0)
})
