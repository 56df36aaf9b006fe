import { screen } from "@testing-library/react-native"
import { expectServerRecords, launchApp, pressControl } from "@tests/app-driver"
import { saveVisit, setUpSyncedPhone } from "@tests/sync-driver"

test("after a rendering error, the app reopens and sends its outbox", async () => {
  const context = await setUpSyncedPhone()
  const { owner, phone } = context
  phone.network.setOnline(false)
  await saveVisit(context, { note: "Saved before the error", photoCount: 1 })
  phone.killProcess()
  jest.spyOn(console, "error").mockImplementation(() => {})
  phone.fileStore.listFiles = async () => []
  const getUri = jest.spyOn(phone.fileStore, "getUri").mockImplementation(() => {
    throw new Error("The cover photo cannot be rendered")
  })
  launchApp(phone)
  await screen.findByText("Something went wrong")
  getUri.mockRestore()
  phone.network.setOnline(true)

  await pressControl("Back to Corbel")

  await expectServerRecords(owner, "visit", [{ note: "Saved before the error" }])
})
