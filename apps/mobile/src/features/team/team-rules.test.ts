import { getMemberInitials } from "./team-rules"

test.each([
  ["Arjun K. Nair", "AN"],
  ["meera", "M"],
  [null, "T"],
])("the initials of %j are %s", (displayName, expectedInitials) => {
  expect(getMemberInitials({ displayName, email: "team@example.com" })).toBe(expectedInitials)
})
