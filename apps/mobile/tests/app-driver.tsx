import { configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { findLatestCode, readMail } from "@testing/sandbox"
import { StudioClient } from "@testing/studio-client"

import { App } from "@/app"
import { hideToast } from "@/components/ui/toast"

import { TestPhone } from "./phone/test-phone"
import { WAIT_TIMEOUT_MS } from "./wait"

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS })

export function launchApp(phone) {
  // A new process has no toast, but Jest keeps module state between the tests of a file.
  hideToast()
  render(<App services={phone.createServices()} />)
}

/** Kills the app without letting it store anything, and launches it again. */
export function restartApp(phone) {
  phone.killProcess()
  screen.unmount()
  launchApp(phone)
}

/** Returns a studio with the project Courtyard House, and its owner's phone. */
export async function setUpStudio() {
  const owner = await StudioClient.createOwner()
  return {
    owner,
    project: await owner.createProject(),
    phone: await TestPhone.createSignedIn(owner),
  }
}

/** Waits until the control is on screen and enabled, and presses it. */
export async function pressControl(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
}

/** Returns how many presses `runSteps` makes. */
export async function countPresses(runSteps) {
  const pressSpy = jest.spyOn(fireEvent, "press")
  try {
    await runSteps()
    return pressSpy.mock.calls.length
  } finally {
    pressSpy.mockRestore()
  }
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function chooseDate(label, date) {
  await pressControl(new RegExp(`^${label}, `))
  await fillField("Calendar", date)
}

export async function openProject(name = "Courtyard House", tab = undefined) {
  await pressControl(name)
  await screen.findByRole("button", { name: "Share link" })
  if (tab) await pressControl(tab, "tab")
}

export async function openDrawerScreen(name) {
  await pressControl("Menu")
  await pressControl(name)
}

export async function addGalleryPhotos(phone, photos) {
  phone.photoPicker.pickPhotos.mockClear().mockResolvedValueOnce(photos)
  await pressControl("Gallery")
  await waitFor(() => expect(phone.photoPicker.pickPhotos).toHaveBeenCalled())
  await waitFor(() => expect(screen.queryAllByLabelText("Adding photos").length).toBe(0))
}

/** Opens the camera with the control `name`, takes one photo and returns to the form. */
export async function addCameraPhoto(name = "Camera") {
  await pressControl(name)
  await pressControl("Take photo")
  await pressControl("Done")
  await waitFor(() => expect(screen.queryAllByLabelText("Take photo").length).toBe(0))
}

export async function signIn(email) {
  await fillField("Email", email)
  await pressControl("Send code")
  await screen.findByText("Check your email")
  await fillField("Code", findLatestCode(await readMail(email.trim().toLowerCase())))
}

export async function waitUntilTextIsGone(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0))
}

/** Waits until the server's records of `recordType` match `expectedRecords`. */
export async function expectServerRecords(member, recordType, expectedRecords) {
  await waitFor(async () =>
    expect(await member.listRecords(recordType)).toMatchObject(expectedRecords),
  )
}
