import { deviceLocale } from "./locale"

jest.mock("expo-localization", () => ({
  getLocales: () => [{ currencyCode: "INR" }, { currencyCode: "GBP" }],
  getCalendars: () => [{ timeZone: "Asia/Kolkata" }],
}))

test("the currency is that of the preferred locale", () => {
  expect(deviceLocale.getCurrency()).toBe("INR")
})

test("the time zone is that of the phone's calendar", () => {
  expect(deviceLocale.getTimeZone()).toBe("Asia/Kolkata")
})
