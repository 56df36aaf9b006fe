import { screen, waitFor } from "@testing-library/react-native"
import { getClientUrl, readClientPage } from "@testing/studio-client"
import {
  launchApp,
  openProject,
  pressControl,
  setUpStudio,
  waitUntilTextIsGone,
} from "@tests/app-driver"

async function openShareLink() {
  const studio = await setUpStudio()
  launchApp(studio.phone)
  await openProject()
  await pressControl("Share link")
  return studio
}

async function regenerateLink() {
  await pressControl("Regenerate link")
  await pressControl("Regenerate")
  await waitUntilTextIsGone("Regenerate the link?")
}

test.each([
  ["Share", (phone) => phone.sharing.shareText],
  ["Copy", (phone) => phone.sharing.copyText],
  ["Preview", (phone) => phone.launcher.openUrl],
])("%s passes on the client's URL", async (buttonName, getServiceMethod) => {
  const { phone, project } = await openShareLink()

  await pressControl(buttonName)

  const expectedText = expect.stringContaining(getClientUrl(project))
  await waitFor(() => expect(getServiceMethod(phone)).toHaveBeenCalledWith(expectedText))
})

test("acceptance 10: regenerating the link deactivates the old URL", async () => {
  const { project } = await openShareLink()

  await regenerateLink()

  expect(await readClientPage(project)).toContain("Link no longer active")
})

test("the regenerated link is offered even if the next pull fails", async () => {
  const { owner, phone } = await openShareLink()
  phone.network.interceptRequests("GET /sync", () => new Response(null, { status: 502 }))
  await regenerateLink()

  await pressControl("Copy")

  const [project] = await owner.listRecords("project")
  expect(phone.sharing.copyText).toHaveBeenCalledWith(getClientUrl(project))
})

test("turning the link off deactivates it", async () => {
  const { project } = await openShareLink()

  await pressControl("Link is on", "switch")

  await screen.findByText("Link is off")
  expect(await readClientPage(project)).toContain("Link no longer active")
})

test("offline, the link stays on and the app says why", async () => {
  const { phone } = await openShareLink()
  phone.network.setOnline(false)

  await pressControl("Link is on", "switch")

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen()
  expect(screen.getByRole("switch", { name: "Link is on" })).toBeChecked()
})
