import { screen, waitFor } from "@testing-library/react-native"
import { generateEmail, readClientPage, StudioClient } from "@testing/studio-client"
import {
  expectServerRecords,
  fillField,
  launchApp,
  openDrawerScreen,
  pressControl,
  setUpStudio,
  signIn,
  waitUntilTextIsGone,
} from "@tests/app-driver"
import { TestPhone } from "@tests/phone/test-phone"
import { openSettings } from "@tests/settings-driver"

async function openTeam(member) {
  await openSettings(member)
  await pressControl(/^Team/)
}

async function signInAsInvitee() {
  const { owner } = await setUpStudio()
  const { email } = await owner.inviteMember(generateEmail())
  launchApp(new TestPhone())
  await signIn(email)
}

/** Returns an interceptor that backdates the invitation's expiry in the change feed. */
function expireInvitation(invitationId) {
  return async (sendRequest) => {
    const response = await sendRequest()
    const page = await response.json()
    for (const { record } of page.changes)
      if (record?.id === invitationId) record.expiresAt = "2020-03-04T12:00:00Z"
    return new Response(JSON.stringify(page), { headers: response.headers })
  }
}

test("the owner invites by email", async () => {
  const email = generateEmail()
  await openTeam(await StudioClient.createOwner())
  await pressControl("Invite someone")
  await fillField("Their email", ` ${email.toUpperCase()} `)

  await pressControl("Send invitation")

  expect(await screen.findByText(email)).toBeOnTheScreen()
})

test("the owner cancels an invitation", async () => {
  const owner = await StudioClient.createOwner()
  const { email } = await owner.inviteMember(generateEmail())
  await openTeam(owner)

  await pressControl(`Options for the invitation to ${email}`)
  await pressControl("Cancel invitation")
  await screen.findByText("Cancel this invitation?")
  await pressControl("Cancel invitation")

  await expectServerRecords(owner, "invitation", [])
})

test("the owner sees an expired invitation and invites again", async () => {
  const owner = await StudioClient.createOwner()
  const { id, email } = await owner.inviteMember(generateEmail())
  const phone = await TestPhone.createSignedIn(owner)
  phone.network.interceptRequests("GET /sync", expireInvitation(id))
  launchApp(phone)
  await openDrawerScreen("Settings")
  await pressControl(/^Team/)
  await screen.findByText("Expired 4 Mar 2020")

  await pressControl(`Options for the invitation to ${email}`)
  await pressControl("Invite again")
  await pressControl("Send invitation")

  expect(await screen.findByText(/^Expires /)).toBeOnTheScreen()
  expect(screen.queryAllByText(/^Expired /).length).toBe(0)
})

test("an invitee who joins sees the studio's projects", async () => {
  await signInAsInvitee()

  await pressControl("Join Studio Verandah")

  expect(await screen.findByText("Courtyard House")).toBeOnTheScreen()
})

test("an invitee can set up their own studio instead", async () => {
  await signInAsInvitee()

  await pressControl("Create my own studio")

  expect(await screen.findByText("Set up your studio")).toBeOnTheScreen()
})

test("removing a member offers to regenerate the client links", async () => {
  const { owner, project } = await setUpStudio()
  await owner.createTeammate("Arjun Nair")
  await openTeam(owner)
  await pressControl("Options for Arjun Nair")
  await pressControl("Remove from studio")
  await pressControl("Remove")

  await pressControl("Regenerate links")

  await screen.findByText("New links ready to share")
  expect(await readClientPage(project)).toContain("Link no longer active")
})

test("a removed member's open app leaves the studio", async () => {
  const owner = await StudioClient.createOwner()
  const teammate = await owner.createTeammate()
  await openSettings(teammate)

  await owner.sendJson("DELETE", `/members/${teammate.memberId}`)

  expect(await screen.findByText("You're no longer in this studio")).toBeOnTheScreen()
})

test("transferring ownership ends the previous owner's controls", async () => {
  const owner = await StudioClient.createOwner()
  const teammate = await owner.createTeammate("Arjun Nair")
  await openTeam(owner)
  await pressControl("Options for Arjun Nair")
  await pressControl("Make owner")

  await pressControl("Transfer ownership")

  await screen.findByText("Members")
  await waitUntilTextIsGone("Invite someone")
  expect((await teammate.sendJson("GET", "/auth/session")).member.role).toBe("owner")
})

test("a member leaves the studio", async () => {
  const owner = await StudioClient.createOwner()
  const phone = await openSettings(await owner.createTeammate("Arjun Nair"))
  await pressControl("Leave studio")
  await screen.findByText("Leave Studio Verandah?")

  await pressControl("Leave")

  await screen.findByText("You've left Studio Verandah")
  expect([...phone.storage.values.keys()]).toEqual([])
})

test("leaving offline is refused", async () => {
  const owner = await StudioClient.createOwner()
  const phone = await openSettings(await owner.createTeammate())
  await pressControl("Leave studio")
  phone.network.setOnline(false)

  await pressControl("Leave")

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen()
})

test("leaving warns about unsynced work", async () => {
  const owner = await StudioClient.createOwner()
  const phone = await openSettings(await owner.createTeammate())
  phone.network.setOnline(false)
  await pressControl(/Add your name/)
  await fillField("Display name", "Arjun Nair")
  await pressControl("Save changes")

  await pressControl("Leave studio")

  await screen.findByRole("button", { name: "Leave anyway" })
  expect(screen.getByText(/1 change hasn't synced and will be lost/)).toBeOnTheScreen()
})

test("the owner is told to transfer ownership before leaving", async () => {
  await openSettings(await StudioClient.createOwner())

  await pressControl("Leave studio")

  expect(await screen.findByText("Transfer ownership first")).toBeOnTheScreen()
})

test("the owner regenerates the client links after a member has left", async () => {
  const { owner, project } = await setUpStudio()
  const teammate = await owner.createTeammate()
  await teammate.sendJson("DELETE", `/members/${teammate.memberId}`)
  await openTeam(owner)

  await pressControl(/Regenerate client links/)
  await pressControl("Regenerate links")

  await waitFor(async () =>
    expect(await readClientPage(project)).toContain("Link no longer active"),
  )
})
