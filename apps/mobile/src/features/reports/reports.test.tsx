import { screen, waitFor } from "@testing-library/react-native"
import { createServerSnag } from "@testing/snag-requests"
import {
  expectServerRecords,
  fillField,
  launchApp,
  openDrawerScreen,
  openProject,
  pressControl,
  setUpStudio,
} from "@tests/app-driver"

const PDF_MIME = "application/pdf"

async function launchProject(tab = undefined) {
  const studio = await setUpStudio()
  const visit = await studio.owner.createVisit(studio.project, { note: "Plaster is drying." })
  await createServerSnag(studio.owner, studio.project)
  launchApp(studio.phone)
  await openProject("Courtyard House", tab)
  return { ...studio, visit }
}

async function chooseProjectAction(name) {
  await pressControl("Project options")
  await pressControl(name)
}

function recordQueries(phone, path) {
  const queries = []
  phone.network.interceptRequests(`GET ${path}`, (sendRequest, { request }) => {
    queries.push(Object.fromEntries(new URL(request.url).searchParams))
    return sendRequest()
  })
  return queries
}

async function expectSharedFile(phone, title, mimeType = PDF_MIME) {
  await waitFor(() => expect(phone.sharing.shareFile).toHaveBeenCalledTimes(1))
  const [uri, sharedMimeType] = phone.sharing.shareFile.mock.calls[0]
  expect([decodeURI(uri), sharedMimeType]).toEqual([
    expect.stringContaining(`Courtyard House - ${title}`),
    mimeType,
  ])
}

test("a visit report with snags reaches the share sheet in two taps", async () => {
  const { phone, visit } = await launchProject()
  const queries = recordQueries(phone, `/visits/${visit.id}/report`)
  await pressControl(/Plaster is drying/)

  await pressControl("Visit options")
  await pressControl(/^Share report with snags/)

  await expectSharedFile(phone, "Site visit report")
  expect(queries).toEqual([{ includeSnags: "true" }])
})

test("a contractor's snag list reaches the share sheet in two taps", async () => {
  const { phone, project } = await launchProject("Snags")
  const queries = recordQueries(phone, `/projects/${project.id}/reports/snags`)

  await pressControl("Send snag list")
  await pressControl("Level Tiling")

  await expectSharedFile(phone, "Snag list for Level Tiling")
  expect(queries).toEqual([{ contractor: "Level Tiling", includeClosed: "false" }])
})

test("cancelling a report aborts its request and shares nothing", async () => {
  const { phone, project } = await launchProject()
  const onAbort = jest.fn(() => new Error("The request was aborted"))
  phone.network.interceptRequests(
    `GET /projects/${project.id}/reports/fees`,
    (_, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener("abort", () => reject(onAbort()))),
  )
  await chooseProjectAction("Fee statement")
  await screen.findByText("Preparing")

  await pressControl("Cancel")

  await screen.findByRole("button", { name: "Fee statement" })
  expect(onAbort).toHaveBeenCalled()
  expect(phone.sharing.shareFile).not.toHaveBeenCalled()
})

test("a report says that it needs a connection, and succeeds on a retry", async () => {
  const { phone } = await launchProject()
  phone.network.setOnline(false, { emitsEvent: false })
  await chooseProjectAction("Approval register")
  await screen.findByText(/^This needs a connection/)

  phone.network.setOnline(true, { emitsEvent: false })
  await pressControl("Try again")

  await expectSharedFile(phone, "Approval register")
})

test("a report names the unsynced changes that it would leave out", async () => {
  const { phone, project } = await launchProject()
  phone.network.interceptRequests(`PATCH /projects/${project.id}`, () => new Promise(() => {}))
  await chooseProjectAction("Edit project")
  await fillField("Client name", "Orchard Trust")
  await pressControl("Save changes")

  await chooseProjectAction("Fee statement")

  await screen.findByText("This would leave out 1 change that hasn't synced yet.")
  await pressControl("Share anyway")
  await expectSharedFile(phone, "Fee statement")
})

test("handing a project over offers the handover pack", async () => {
  const { owner, phone } = await launchProject()
  await chooseProjectAction("Edit project")
  await pressControl("Handed over", "radio")
  await pressControl("Continue")
  await pressControl("Save changes")
  await expectServerRecords(owner, "project", [{ status: "handedOver" }])

  await pressControl("Share handover pack")

  await expectSharedFile(phone, "Handover pack")
})

test("View open snags leaves the form without asking when only the status changed", async () => {
  await launchProject()
  await chooseProjectAction("Edit project")
  await pressControl("Handed over", "radio")

  await pressControl("View open snags")

  expect(await screen.findByText(/Cracked floor tile/)).toBeOnTheScreen()
})

test("View open snags asks before it discards typed text", async () => {
  await launchProject()
  await chooseProjectAction("Edit project")
  await fillField("Client name", "Orchard Trust")
  await pressControl("Handed over", "radio")

  await pressControl("View open snags")

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
})

test("deleting a project offers its export first", async () => {
  const { phone } = await launchProject()
  await chooseProjectAction("Edit project")
  await pressControl("Delete project")

  await pressControl("Export first")

  await expectSharedFile(phone, "Project export", "application/zip")
  expect(await screen.findByText("Delete Courtyard House?")).toBeOnTheScreen()
})

test("deleting the studio offers each project's export first", async () => {
  const { phone } = await setUpStudio()
  launchApp(phone)
  await openDrawerScreen("Settings")
  await pressControl(/^Delete my data/)

  await pressControl("Export your projects first")
  await pressControl(/^Courtyard House/, "radio")

  await expectSharedFile(phone, "Project export", "application/zip")
})
