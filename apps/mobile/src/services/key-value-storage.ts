import AsyncStorage from "@react-native-async-storage/async-storage"

/** The part of AsyncStorage that the app uses. It omits `multiSet`, which is not atomic on iOS. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  removeItem(key: string): Promise<void>
  getAllKeys(): Promise<readonly string[]>
  multiGet(keys: readonly string[]): Promise<readonly [string, string | null][]>
}

export const deviceStorage: KeyValueStorage = AsyncStorage
