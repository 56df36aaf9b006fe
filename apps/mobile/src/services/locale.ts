import { getCalendars, getLocales } from "expo-localization"

export interface Locale {
  getCurrency(): string | null
  getTimeZone(): string | null
}

export const deviceLocale: Locale = {
  getCurrency: () => getLocales()[0].currencyCode,
  getTimeZone: () => getCalendars()[0].timeZone,
}
