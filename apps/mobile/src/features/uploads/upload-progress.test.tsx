import { act, screen } from "@testing-library/react-native"
import { launchApp, openDrawerScreen } from "@tests/app-driver"
import { saveVisit, setUpSyncedPhone } from "@tests/sync-driver"
import { waitUntil } from "@tests/wait"

import { UploadProgress } from "./upload-progress"

// A render of the screen or of a row also renders its UploadProgress, which is not memoised.
jest.mock("./upload-progress", () => ({
  UploadProgress: jest.fn(jest.requireActual("./upload-progress").UploadProgress),
}))

test("an upload's progress renders only its own row again", async () => {
  const context = await setUpSyncedPhone()
  const { phone } = context
  phone.network.setOnline(false)
  const visit = await saveVisit(context, { photoCount: 1 })
  await saveVisit(context, { photoCount: 1 })
  await saveVisit(context, { photoCount: 1 })
  phone.killProcess()
  const requests = []
  phone.fileStore.uploadFile = (_filePath, request) => new Promise(() => requests.push(request))
  phone.network.setOnline(true)
  launchApp(phone)
  await openDrawerScreen("Uploads")
  await screen.findByText("3 pending")
  await waitUntil(() => requests.length === 2)
  act(() => requests[1].onProgress(0.1))
  UploadProgress.mockClear()

  act(() => requests[0].onProgress(0.6))

  expect(UploadProgress.mock.calls.map(([{ operation }]) => operation.recordId)).toEqual([visit.id])
  expect(screen.getAllByRole("progressbar")[0]).toHaveAccessibilityValue({ now: 60 })
})
