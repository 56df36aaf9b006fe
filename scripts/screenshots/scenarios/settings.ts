import type { ChangePage } from "../../../apps/mobile/src/api/types"
import { getDemoClientUrl } from "../demo-studio"
import type { Driver } from "../driver"

const DAY_MS = 86_400_000

export async function runScenario(driver: Driver): Promise<void> {
  await expireInvitations(driver)
  await driver.signIn()
  await driver.pressControl("Menu")
  await driver.pressControl("Settings")
  await driver.waitForText("Delete my data")
  await driver.captureScreen("settings")
  await driver.pressControl(/Studio details/)
  await driver.captureScreen("studio-details")
  await driver.fillField("Phone", "call me")
  await driver.pressControl("Save changes")
  await driver.captureScreen("studio-details-invalid")
  await driver.pressButtons("Close", "Discard")

  const member = await driver.openDevice()
  await captureMemberSettings(member)
  await driver.pressControl("Leave studio")
  await driver.captureScreen("leave-as-owner")
  await driver.pressControl("Open Team")
  await driver.captureScreen("team-expired-invitation")
  await driver.page.unrouteAll({ behavior: "ignoreErrors" })
  await driver.pressControl(/^Options for the invitation/)
  await driver.captureScreen("invitation-options")
  await driver.pressControl("Invite again")
  await driver.captureScreen("invite-again")
  await driver.pressControl("Send invitation")
  await driver.waitForText("Invitation sent")
  await driver.captureScreen("team")
  await captureInviteErrors(driver)
  await driver.pressControl("Options for Arjun Nair")
  await driver.pressControl("Remove from studio")
  await driver.pressControl("Remove")
  await driver.waitForText("Regenerate your client links?")
  await driver.captureScreen("regenerate-links")
  await driver.pressControl("Keep links")
  await driver.pressControl("Back")
  await member.setOffline(false)
  await member.waitForText("You're no longer in this studio")
  await member.captureScreen("membership-ended")
  await member.page.close()

  await driver.pressControl("Delete my data")
  await driver.captureScreen("delete-studio")
  await driver.pressControl("Close")
  await captureExpiredSession(driver)
  await driver.pressControl("Sign out")
  await driver.waitForText("Sign out?")
  await driver.pressControl("Sign out")
  await driver.waitForText("Send code")
  await driver.signIn("invitee@example.com")
  await driver.waitForText("You're invited")
  await driver.captureScreen("invitation")
  await driver.pressButtons("Delete my data", "Delete my account")
  await driver.waitForText("Your account has been deleted")
  await driver.captureScreen("account-deleted")

  await driver.page.goto(await getDemoClientUrl())
  await driver.capturePage("client-page-contact")
  await driver.pressControl("Privacy", "link")
  await driver.capturePage("privacy")
}

async function expireInvitations({ page }: Driver): Promise<void> {
  const expiresAt = new Date(Date.now() - 3 * DAY_MS).toISOString()
  await page.route("**/sync*", async (route) => {
    const response = await route.fetch()
    const json = (await response.json()) as ChangePage
    for (const change of json.changes) {
      if (change.type === "invitation" && change.record) change.record.expiresAt = expiresAt
    }
    await route.fulfill({ response, json })
  })
}

async function captureExpiredSession(driver: Driver): Promise<void> {
  const otherPhone = await driver.openDevice()
  await otherPhone.signIn()
  await otherPhone.waitForText("Courtyard House")
  await driver.pressButtons(/^Sign out other devices/, "Sign them out")
  await otherPhone.waitForText("You've been signed out")
  await otherPhone.captureScreen("session-expired")
  await otherPhone.page.close()
}

async function captureInviteErrors(driver: Driver): Promise<void> {
  await driver.pressButtons("Invite someone", "Send invitation")
  await driver.captureScreen("invite-invalid")
  await driver.fillField("Their email", "teammate@example.com")
  await driver.pressControl("Send invitation")
  await driver.waitForText("already in your team")
  await driver.captureScreen("invite-refused")
  await driver.pressButtons("Close", "Discard")
}

/** Leaves `member` offline, with an unsynced change. */
async function captureMemberSettings(member: Driver): Promise<void> {
  await member.signIn("teammate@example.com")
  await member.waitForText("Courtyard House")
  await member.pressButtons("Menu", "Settings", /^Team/)
  await member.captureScreen("team-as-member")
  await member.pressButtons("Back", "Leave studio")
  await member.captureScreen("leave-studio")
  await member.setOffline(true)
  await member.pressButtons("Close", /^Arjun Nair/)
  await member.fillField("Display name", "Arjun K. Nair")
  await member.captureScreen("display-name")
  await member.pressControl("Save changes")
  await member.captureScreen("settings-as-member-offline")
  await member.pressControl("Sign out")
  await member.captureScreen("sign-out-unsynced")
  await member.pressButtons("Cancel", "Delete my data")
  await member.captureScreen("delete-account")
  await member.pressButtons("Close", "Leave studio", "Leave anyway")
  await member.waitForText("This needs a connection")
  await member.captureScreen("leave-studio-offline")
}
