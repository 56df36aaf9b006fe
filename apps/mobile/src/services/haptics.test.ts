import { notificationAsync } from "expo-haptics"

import { deviceHaptics } from "./haptics"

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}))

test("a save gives the success haptic", () => {
  deviceHaptics.confirmSave()

  expect(notificationAsync).toHaveBeenCalledWith("success")
})
