import { screen } from "@testing-library/react-native"
import { readClientPage, StudioClient } from "@testing/studio-client"
import {
  expectServerRecords,
  fillField,
  openDrawerScreen,
  openProject,
  pressControl,
  setUpStudio,
} from "@tests/app-driver"
import { openSettings } from "@tests/settings-driver"

async function saveDisplayName(name) {
  await pressControl(/Add your name/)
  await fillField("Display name", name)
  await pressControl("Save changes")
}

test("the owner edits the studio's details and removes its logo", async () => {
  const owner = await StudioClient.createOwner()
  await owner.uploadMedia("studioLogo", owner.studioId)
  await openSettings(owner)
  await pressControl(/Studio details/)
  await fillField("Studio name", "Atelier Nine")
  await fillField("Phone", "+44 20 7946 0123")
  await pressControl("Remove logo")

  await pressControl("Save changes")

  await expectServerRecords(owner, "studio", [
    { name: "Atelier Nine", contactPhone: "+44 20 7946 0123", contactEmail: null, logoId: null },
  ])
})

test("a display name is shown on the member's visits", async () => {
  const { owner, project } = await setUpStudio()
  await owner.createVisit(project)
  await openSettings(owner)

  await saveDisplayName("Meera Rao")

  await openDrawerScreen("Projects")
  await openProject()
  expect(await screen.findByText("By Meera Rao")).toBeOnTheScreen()
})

test("signing out warns about unsynced work", async () => {
  const phone = await openSettings(await StudioClient.createOwner())
  phone.network.setOnline(false)
  await saveDisplayName("Meera Rao")

  await pressControl("Sign out")
  await screen.findByText("1 change hasn't synced")
  await pressControl("Sign out anyway")

  expect(await screen.findByText("Send code")).toBeOnTheScreen()
})

test("signing out other devices revokes their tokens", async () => {
  const owner = await StudioClient.createOwner()
  const lostPhone = new StudioClient(owner.email)
  await lostPhone.signIn()
  await openSettings(owner)

  await pressControl(/Sign out other devices/)
  await pressControl("Sign them out")

  await screen.findByText("Your other devices are signed out")
  await expect(lostPhone.sendJson("GET", "/studio")).rejects.toThrow("invalid_token")
})

test("the owner deletes the studio only after typing its name", async () => {
  const { owner, project } = await setUpStudio()
  const phone = await openSettings(owner)
  await pressControl("Delete my data")
  await screen.findByRole("button", { name: "Delete studio", disabled: true })

  await fillField("Type the studio's name to confirm", "studio  verandah ")
  await pressControl("Delete studio")

  await screen.findByText("Your studio has been deleted")
  expect(await readClientPage(project)).toContain("Link no longer active")
  expect([...phone.storage.values.keys()]).toEqual([])
})

test("a member's deletion leaves the studio", async () => {
  const owner = await StudioClient.createOwner()
  await openSettings(await owner.createTeammate("Arjun Nair"))

  await pressControl("Delete my data")
  await pressControl("Delete my account")

  await screen.findByText("Your account has been deleted")
  await expectServerRecords(owner, "member", [{ isActive: true }, { isActive: false, email: "" }])
})
