import { deviceIdGenerator } from "./id-generator"

jest.mock("expo-crypto", () => ({
  randomUUID: () => "native-uuid",
  getRandomBytes: (byteCount) => new Uint8Array(byteCount),
}))

test("a record id comes from the native generator", () => {
  expect(deviceIdGenerator.generateRecordId()).toBe("native-uuid")
})

test("an operation id uses native bytes, not the global crypto that Hermes lacks", () => {
  expect(deviceIdGenerator.generateOperationId()).toMatch(/^(.)\1{20}$/)
})
