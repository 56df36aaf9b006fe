import { act, screen } from "@testing-library/react-native"
import { findLatestCode, readMail } from "@testing/sandbox"
import { generateEmail, StudioClient } from "@testing/studio-client"
import {
  expectServerRecords,
  fillField,
  launchApp,
  pressControl,
  restartApp,
  setUpStudio,
  signIn,
} from "@tests/app-driver"
import { addCleanup } from "@tests/cleanup"
import { TestPhone } from "@tests/phone/test-phone"
import { BackHandler, Platform } from "react-native"

async function requestCode() {
  const email = generateEmail()
  launchApp(new TestPhone())
  await fillField("Email", email)
  await pressControl("Send code")
  await screen.findByText("Check your email")
  return email
}

async function startStudioSetup() {
  const member = new StudioClient()
  await member.signIn()
  const phone = new TestPhone()
  launchApp(phone)
  await signIn(member.email)
  await fillField("Studio name", "Studio Verandah")
  return { member, phone }
}

test("acceptance 1: a new account sets up its studio and sees the empty state", async () => {
  await startStudioSetup()

  await pressControl("Create studio")

  expect(await screen.findByText("Create your first project")).toBeOnTheScreen()
})

test("Android's back button returns from the code to the email", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android")
  addCleanup(() => platform.restore())
  const addListener = jest.spyOn(BackHandler, "addEventListener")
  const email = await requestCode()

  act(() => addListener.mock.lastCall[1]())

  expect(screen.getByLabelText("Email")).toHaveDisplayValue(email)
})

test("a new studio takes the phone's currency and time zone", async () => {
  const { member } = await startStudioSetup()

  await pressControl("Create studio")

  await expectServerRecords(member, "studio", [{ currency: "GBP", timeZone: "Europe/London" }])
})

test("the logo chosen in studio setup is uploaded", async () => {
  const { member } = await startStudioSetup()
  await pressControl("Add a logo")
  await screen.findByText("Change logo")

  await pressControl("Create studio")

  await expectServerRecords(member, "studio", [{ logoId: expect.any(String) }])
})

test("a later sign-in leads to Projects, whatever the email's case and spaces", async () => {
  const { owner } = await setUpStudio()
  launchApp(new TestPhone())

  await signIn(` ${owner.email.toUpperCase()} `)

  expect(await screen.findByText("Courtyard House")).toBeOnTheScreen()
})

test("a wrong code is not valid", async () => {
  const code = findLatestCode(await readMail(await requestCode()))

  await fillField("Code", code === "000000" ? "111111" : "000000")

  expect(await screen.findByText("Code not valid")).toBeOnTheScreen()
})

test("pasting the whole email signs in", async () => {
  const email = await requestCode()

  await fillField("Code", await readMail(email))

  expect(await screen.findByText("Set up your studio")).toBeOnTheScreen()
})

test("a resent code signs in", async () => {
  const email = await requestCode()
  await pressControl("Resend code")
  await screen.findByText("We sent a new code")

  await fillField("Code", findLatestCode(await readMail(email)))

  expect(await screen.findByText("Set up your studio")).toBeOnTheScreen()
})

test("signing in without a connection says that it needs one", async () => {
  const phone = new TestPhone()
  phone.network.setOnline(false)
  launchApp(phone)
  await fillField("Email", generateEmail())

  await pressControl("Send code")

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen()
})

test("the app opens with its projects when the server is unreachable", async () => {
  const { phone } = await setUpStudio()
  launchApp(phone)
  await screen.findByText("Courtyard House")
  phone.network.setOnline(false)

  restartApp(phone)

  expect(await screen.findByText("Courtyard House")).toBeOnTheScreen()
})

test("signing in again after a 401 sends the queued visit", async () => {
  const { owner, phone } = await setUpStudio()
  launchApp(phone)
  await pressControl("Quick visit")
  await fillField("Note", "Queued before the 401")
  phone.network.setOnline(false)
  await pressControl("Save to Courtyard House")
  await screen.findByText("Pending")
  await owner.sendJson("DELETE", "/auth/session")
  await owner.signIn()

  phone.network.setOnline(true)
  await signIn(owner.email)

  await expectServerRecords(owner, "visit", [{ note: "Queued before the 401" }])
})

test("a token left by an earlier installation is removed", async () => {
  const { phone } = await setUpStudio()
  phone.storage.values.clear()

  launchApp(phone)

  await screen.findByLabelText("Email")
  expect(phone.token).toBeNull()
})

test("a secure store read error does not sign out", async () => {
  const { phone } = await setUpStudio()
  phone.tokenStore.readToken.mockRejectedValueOnce(new Error("The keychain is locked"))
  launchApp(phone)

  await pressControl("Try again")

  expect(await screen.findByText("Courtyard House")).toBeOnTheScreen()
})
