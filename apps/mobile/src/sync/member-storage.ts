import { UserFacingError } from "@/lib/errors"
import type { KeyValueStorage } from "@/services/key-value-storage"

/** Holds the storage format version. A new version migrates the keys of the earlier ones. */
export const STORAGE_PREFIX = "corbel/1/"

export class StorageError extends UserFacingError {
  constructor(cause: unknown) {
    super("This phone couldn't store that. Free up some space and try again.", { cause })
  }
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(cause)
}

/** For a write that is repeated later or whose failure loses nothing. */
export function ignoreStorageError(error: unknown): void {
  if (!(error instanceof StorageError)) throw error
}

/** JSON values under one member's keys, so that accounts on one phone never share data. */
export class MemberStorage {
  private readonly prefix: string

  constructor(
    private readonly storage: KeyValueStorage,
    memberId: string,
  ) {
    this.prefix = `${STORAGE_PREFIX}${memberId}/`
  }

  async readValue<Value>(key: string): Promise<Value | null> {
    const json = await this.storage.getItem(this.prefix + key)
    return json === null ? null : (JSON.parse(json) as Value)
  }

  async readValues<Value>(keyPrefix: string): Promise<Value[]> {
    const entries = await this.storage.multiGet(await this.listKeys(keyPrefix))
    return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Value]))
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.storage.setItem(this.prefix + key, JSON.stringify(value)).catch(throwStorageError)
  }

  removeValue(key: string): Promise<void> {
    return this.storage.removeItem(this.prefix + key).catch(throwStorageError)
  }

  async removeValues(keyPrefix: string): Promise<void> {
    for (const key of await this.listKeys(keyPrefix)) {
      await this.storage.removeItem(key).catch(throwStorageError)
    }
  }

  private async listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys()
    return keys.filter((key) => key.startsWith(this.prefix + keyPrefix))
  }
}
