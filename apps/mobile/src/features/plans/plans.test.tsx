import { screen, waitFor } from "@testing-library/react-native"
import { fillField, launchApp, openProject, pressControl, setUpStudio } from "@tests/app-driver"

const PROMPT_TITLE = "Upgrade for more projects"

function createBilling(result) {
  return {
    getPlan: async () => ({ id: "pro", priceLabel: "£19.00 a month", isPurchased: false }),
    purchase: async () => result,
    restore: async () => result,
  }
}

async function submitProject() {
  await pressControl("Add project")
  await fillField("Project name", "Orchard Pavilion")
  await fillField("Client name", "Orchard Trust")
  await pressControl("Create project")
}

async function createThirdProject({ billing = null, isOnline = true } = {}) {
  const studio = await setUpStudio()
  await studio.owner.createProject({ name: "Garden Flat" })
  studio.phone.billing = billing
  launchApp(studio.phone)
  await screen.findByText("Garden Flat")
  studio.phone.network.setOnline(isOnline)
  await submitProject()
  return studio
}

async function expectActiveProjects(owner, expectedNames) {
  await waitFor(async () => {
    const projects = (await owner.listRecords("project")).filter(
      ({ status }) => status === "active",
    )
    expect(projects.map(({ name }) => name).sort()).toEqual(expectedNames)
  })
}

test("acceptance 11: a third active project on the free plan shows the upgrade prompt", async () => {
  await createThirdProject()

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen()
  expect(screen.getByText(/Purchases are unavailable in this version/)).toBeOnTheScreen()
})

test("reactivating a project at the limit shows the upgrade prompt", async () => {
  const { owner, phone } = await setUpStudio()
  await owner.createProject({ name: "Garden Flat" })
  await owner.createProject({ name: "Old Mill", status: "archived" })
  launchApp(phone)
  await pressControl("Archived 1", "radio")
  await openProject("Old Mill")
  await pressControl("Project options")
  await pressControl("Edit project")
  await pressControl("Active", "radio")

  await pressControl("Save changes")

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen()
})

test("offline, archiving from the prompt creates the new project", async () => {
  const { owner, phone } = await createThirdProject({ isOnline: false })

  await pressControl("Archive Garden Flat")
  await screen.findByText("No visits yet")
  phone.network.setOnline(true)

  await expectActiveProjects(owner, ["Courtyard House", "Orchard Pavilion"])
})

test("a verified purchase creates the new project", async () => {
  const billing = createBilling({ status: "purchased", receipt: "receipt" })
  const { owner, phone } = await createThirdProject({ billing })
  phone.network.interceptRequests("POST /studio/plan", async () => {
    await owner.setPlan("pro")
    return Response.json({}, { headers: { "X-Corbel-Api": "1" } })
  })

  await pressControl("Upgrade to Pro")

  await expectActiveProjects(owner, ["Courtyard House", "Garden Flat", "Orchard Pavilion"])
})

test.each([
  ["cancelled", "Upgrade to Pro", /You haven't been charged/],
  ["failed", "Upgrade to Pro", /The store couldn't complete that/],
  ["nothingToRestore", "Restore purchase", /no purchase to restore/],
  ["purchased", "Restore purchase", /Purchases are unavailable\./],
])("a %s result that upgrades nothing is explained", async (status, buttonName, expected) => {
  await createThirdProject({ billing: createBilling({ status, receipt: "receipt" }) })

  await pressControl(buttonName)

  expect(await screen.findByText(expected)).toBeOnTheScreen()
})

test("a project that the server refused syncs after archiving from Uploads", async () => {
  const { owner, phone } = await setUpStudio()
  launchApp(phone)
  await screen.findByText("Courtyard House")
  phone.network.setOnline(false)
  await submitProject()
  await screen.findByText("No visits yet")
  await owner.createProject({ name: "Garden Flat" })
  phone.network.setOnline(true)

  await pressControl(/1 change didn't sync/)
  await pressControl("Upgrade or archive")
  await pressControl("Archive Garden Flat")

  await expectActiveProjects(owner, ["Courtyard House", "Orchard Pavilion"])
})
