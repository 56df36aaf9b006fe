import { screen } from "@testing-library/react-native"
import { generateEmail, readClientPage, StudioClient } from "@testing/studio-client"
import {
  expectServerRecords,
  fillField,
  launchApp,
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

  await pressControl(`Cancel the invitation to ${email}`)
  await pressControl("Cancel invitation")

  await expectServerRecords(owner, "invitation", [])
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
