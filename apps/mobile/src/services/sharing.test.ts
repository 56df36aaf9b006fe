import { setStringAsync } from "expo-clipboard"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

import appConfig from "../../app.json"
import { deviceSharing } from "./sharing"

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

test("a link is shared as the message, which Android keeps", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })

  await deviceSharing.shareText("https://corbel.example/c/token")

  expect(share).toHaveBeenCalledWith({ message: "https://corbel.example/c/token" })
})

test("a file is shared with its MIME type", async () => {
  await deviceSharing.shareFile("file:///plan.pdf", "application/pdf")

  expect(shareAsync).toHaveBeenCalledWith("file:///plan.pdf", { mimeType: "application/pdf" })
})

test("the share sheet's Save Image has the usage text without which iOS ends the app", () => {
  expect(appConfig.expo.ios.infoPlist).toHaveProperty("NSPhotoLibraryAddUsageDescription")
})

test("text is copied to the clipboard", async () => {
  await deviceSharing.copyText("Link")

  expect(setStringAsync).toHaveBeenCalledWith("Link")
})
