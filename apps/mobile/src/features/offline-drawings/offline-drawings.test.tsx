import { screen } from "@testing-library/react-native"
import { createDrawing, createRevision } from "@testing/drawings"
import { PHOTO_PATH } from "@testing/studio-client"
import { openDrawerScreen, pressControl, setUpStudio } from "@tests/app-driver"
import { getPageRoute, listPageFiles } from "@tests/page-files"
import { openDrawingsTab } from "@tests/sheet-driver"
import { createDeferred } from "@tests/wait"

import { formatByteCount } from "./offline-rules"

async function setUpTwoSheets() {
  const { owner, project, phone } = await setUpStudio()
  const issueSheet = async (sheetNumber) =>
    createRevision(owner, await createDrawing(owner, project, { sheetNumber }), {}, PHOTO_PATH)
  await issueSheet("A-101")
  return { phone, lastRoute: getPageRoute(await issueSheet("A-102")) }
}

test("the Drawings tab shows the progress, and then marks each drawing as available", async () => {
  const { phone, lastRoute } = await setUpTwoSheets()
  const { promise, resolve } = createDeferred()
  phone.network.interceptRequests(lastRoute, (sendRequest) => promise.then(sendRequest))
  await openDrawingsTab(phone)
  await screen.findByRole("progressbar", { name: "Drawings downloaded", value: { now: 50 } })

  resolve()

  await screen.findByText("Available offline")
  expect(screen.getAllByLabelText("Available offline")).toHaveLength(2)
})

test("a failed download gives its reason and can be retried", async () => {
  const { phone, lastRoute } = await setUpTwoSheets()
  const stopFailing = phone.network.interceptRequests(
    lastRoute,
    () => new Response("", { status: 502 }),
  )
  await openDrawingsTab(phone)
  await screen.findByText(/^1 drawing didn't download. The server is having trouble/)

  stopFailing()
  await pressControl("Retry download")

  expect(await screen.findByText("Available offline")).toBeOnTheScreen()
})

test("Settings shows the space that drawings use, and clears it", async () => {
  const { phone } = await setUpTwoSheets()
  await openDrawingsTab(phone)
  await screen.findByText("Available offline")
  await pressControl("Back")
  await openDrawerScreen("Settings")
  await screen.findByText(/^\d+ kB · 2 pages$/)

  await pressControl("Clear offline drawings")
  await pressControl("Clear drawings")

  await screen.findByText("Nothing downloaded")
  expect(await listPageFiles(phone)).toEqual([])
})

test.each([
  [1, "1 kB"],
  [650_000, "650 kB"],
  [12_340_000, "12.3 MB"],
  [2_500_000_000, "2.5 GB"],
])("%d bytes read as %s", (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText)
})
