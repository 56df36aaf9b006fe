import { parseApiUrl } from "./api-url"

test("an HTTPS URL loses its trailing slash", () => {
  expect(parseApiUrl("https://corbel.example/")).toBe("https://corbel.example")
})

test.each([undefined, "http://corbel.example"])(
  "%s is refused with the setting's name",
  (value) => {
    expect(() => parseApiUrl(value)).toThrow("EXPO_PUBLIC_API_URL")
  },
)
