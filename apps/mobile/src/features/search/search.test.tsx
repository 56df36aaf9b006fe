import { setImmediate } from "node:timers/promises"

import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { createDrawing, createRevision } from "@testing/drawings"
import { launchApp, pressControl, setUpStudio } from "@tests/app-driver"
import { create } from "react-test-renderer"

async function searchOffline(query, notes) {
  const { owner, project, phone } = await setUpStudio()
  for (const note of notes) await owner.createVisit(project, { note })
  launchApp(phone)
  await screen.findByText("Courtyard House")
  phone.network.setOnline(false)
  await pressControl("Search")
  fireEvent.changeText(await screen.findByRole("searchbox"), query)
}

test("results are grouped by type", async () => {
  await searchOffline("courtyard", ["Courtyard paving laid."])

  await screen.findByText("Visits")

  expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual([
    "Projects",
    "Visits",
  ])
})

test("a result opens its record", async () => {
  await searchOffline("paving", ["Courtyard paving laid."])

  await pressControl(/paving laid/)

  expect(await screen.findByRole("button", { name: "Edit visit" })).toBeOnTheScreen()
})

test("a long group shows all of its results on request", async () => {
  await searchOffline("coat", Array(6).fill("Another coat done."))

  await pressControl("Show all 6 visits")

  expect(await screen.findAllByText(/Another coat done/)).toHaveLength(6)
})

test("a search without results says what to try", async () => {
  await searchOffline("granite", [])

  expect(await screen.findByText(/try fewer words/)).toBeOnTheScreen()
})

test("a drawing without a revision is not a result", async () => {
  const { owner, project, phone } = await setUpStudio()
  await createRevision(owner, await createDrawing(owner, project))
  await createDrawing(owner, project, { sheetNumber: "A-102", title: "First Floor Plan" })
  launchApp(phone)
  await pressControl("Search")

  fireEvent.changeText(await screen.findByRole("searchbox"), "floor")

  await screen.findByText(/Ground Floor Plan/)
  expect(screen.queryAllByText(/First Floor Plan/).length).toBe(0)
})

/** Reports a new size to every ancestor of `element`, as an update that interrupts a render. */
function resizeAncestors(element, height) {
  create(null).unstable_flushSync(() => {
    for (let node = element; node; node = node.parent)
      node.props.onLayout?.({ nativeEvent: { layout: { width: 390, height } } })
  })
}

test("the list can resize while a longer query shrinks its results", async () => {
  await searchOffline("courtyard", Array(4).fill("Courtyard paving laid."))
  const heading = await screen.findByText("Visits")

  // `fireEvent` would finish a deferred render inside act(), before a resize could interrupt it.
  screen.getByRole("searchbox").props.onChangeText("courtyard paving")
  // Each resize restarts a deferred render, so the growing interval interrupts it at each stage.
  for (let tickCount = 1; tickCount <= 10; tickCount++) {
    for (let tick = 0; tick < tickCount; tick++) await setImmediate()
    resizeAncestors(heading, 500 + tickCount)
  }

  await waitFor(() => expect(screen.getAllByRole("heading").length).toBe(1))
  expect(screen.getAllByText(/paving laid/)).toHaveLength(4)
})
