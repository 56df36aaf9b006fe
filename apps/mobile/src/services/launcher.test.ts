import { openSettings, openURL } from "expo-linking"
import { shareAsync } from "expo-sharing"

import { deviceLauncher } from "./launcher"

jest.mock("expo-linking", () => ({ openURL: jest.fn(), openSettings: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

test("a URL that no app handles rejects", async () => {
  openURL.mockRejectedValueOnce(new Error("No handler"))

  await expect(deviceLauncher.openUrl("tel:+447700900101")).rejects.toThrow("No handler")
})

test("a file opens through the share sheet", async () => {
  await deviceLauncher.openFile("file:///plan.pdf", "application/pdf")

  const expectedOptions = { mimeType: "application/pdf", dialogTitle: "Open with" }
  expect(shareAsync).toHaveBeenCalledWith("file:///plan.pdf", expectedOptions)
})

test("the app's system settings open", async () => {
  await deviceLauncher.openSettings()

  expect(openSettings).toHaveBeenCalled()
})
