import { fireEvent, screen } from "@testing-library/react-native"
import { launchApp, pressControl, setUpStudio } from "@tests/app-driver"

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
