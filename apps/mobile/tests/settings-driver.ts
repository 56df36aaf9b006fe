import { screen } from "@testing-library/react-native"

import { launchApp, openDrawerScreen } from "./app-driver"
import { TestPhone } from "./phone/test-phone"

/** Opens Settings on a new phone of `member`, a `StudioClient`, and returns that phone. */
export async function openSettings(member) {
  const phone = await TestPhone.createSignedIn(member)
  launchApp(phone)
  await openDrawerScreen("Settings")
  await screen.findByText("Delete my data")
  return phone
}
