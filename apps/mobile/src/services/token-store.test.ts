import { setItemAsync } from "expo-secure-store"

import { deviceTokenStore } from "./token-store"

jest.mock("expo-secure-store", () => {
  const values = new Map()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    getItemAsync: async (key) => values.get(key) ?? null,
    deleteItemAsync: async (key) => void values.delete(key),
  }
})

beforeEach(() => deviceTokenStore.writeToken("token"))

test("a written token is read back", async () => {
  expect(await deviceTokenStore.readToken()).toBe("token")
})

test("a removed token is gone", async () => {
  await deviceTokenStore.removeToken()

  expect(await deviceTokenStore.readToken()).toBeNull()
})

test("the token stays readable while the phone is locked", () => {
  expect(setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: "afterFirstUnlock" })
})
