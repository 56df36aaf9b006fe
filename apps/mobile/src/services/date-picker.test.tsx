import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { render } from "@testing-library/react-native"
import { Platform } from "react-native"

import { deviceDatePicker } from "./date-picker"

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}))

/** Returns the options that the platform's picker received. */
function openCalendar(props) {
  render(<deviceDatePicker.Calendar date="2026-12-08" onDismiss={() => {}} {...props} />)
  const picker = Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker
  return picker.mock.lastCall[0]
}

test("the picker opens on the date in the phone's time zone", () => {
  expect(openCalendar().value).toEqual(new Date(2026, 11, 8))
})

test("the whole of the last allowed day can be chosen", () => {
  expect(openCalendar({ maxDate: "2026-12-09" }).maximumDate).toEqual(
    new Date(2026, 11, 9, 23, 59, 59, 999),
  )
})

test("a choice late in the evening stays on its local day", () => {
  const onSelect = jest.fn()

  openCalendar({ onSelect }).onValueChange({}, new Date(2026, 11, 1, 23, 30))

  expect(onSelect).toHaveBeenCalledWith("2026-12-01")
})

test("an inline calendar takes its screen's theme, and a dialog keeps the system's", () => {
  expect(openCalendar({ themeName: "dark" }).themeVariant).toBe(Platform.select({ ios: "dark" }))
})
