import { matchesStudioName, studioDetailsSchema } from "./studio-rules"

const { contactPhone, contactEmail } = studioDetailsSchema.shape

test.each([
  ["+44 (0)20 7946 0123", "+44 (0)20 7946 0123"],
  ["\u202a+1\u00a0(415)\u00a0555\u20110132\u202c", "+1 (415) 555-0132"],
  ["  ", null],
])("the phone %j is saved as %j", (text, expected) => {
  expect(contactPhone.parse(text)).toBe(expected)
})

test.each(["call me", "123", "98450 12345 / 98450 54321"])("the phone %j is refused", (text) => {
  expect(contactPhone.safeParse(text).success).toBe(false)
})

test.each([
  ["Meera Rao <Meera@Example.com>", "meera@example.com"],
  [" o'neil+site@example.co.uk ", "o'neil+site@example.co.uk"],
  ["", null],
])("the email %j is saved as %j", (text, expected) => {
  expect(contactEmail.parse(text)).toBe(expected)
})

test.each(["meera", "meera@example..com", "a@example.com,"])("the email %j is refused", (text) => {
  expect(contactEmail.safeParse(text).success).toBe(false)
})

test.each([
  [" rené's  STUDIO ", true],
  ["rene'sstudio", true],
  ["René", false],
  ["", false],
])("typing %j for René’s Studio confirms: %j", (typedName, expected) => {
  expect(matchesStudioName(typedName, "René’s Studio")).toBe(expected)
})
