import type { ApiConnection } from "@/api/api-connection"
import type { KeyValueStorage } from "@/services/key-value-storage"
import { STORAGE_PREFIX } from "@/sync/member-storage"

const KEY_PREFIX = `${STORAGE_PREFIX}revocations/`

/** Revokes tokens, at the next contact if necessary. It stores session ids, which grant nothing. */
export class Revocations {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly api: ApiConnection,
  ) {}

  /** Resolves without waiting for the server. */
  async revokeToken(token: string): Promise<void> {
    const key = KEY_PREFIX + readSessionId(token)
    await Promise.allSettled([this.storage.setItem(key, "pending")])
    void Promise.allSettled([this.sendRevocation(key)])
  }

  async sendPendingRevocations(): Promise<void> {
    const keys = await this.storage.getAllKeys().catch(() => [])
    await Promise.allSettled(
      keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => this.sendRevocation(key)),
    )
  }

  private async sendRevocation(key: string): Promise<void> {
    const body = { sessionId: key.slice(KEY_PREFIX.length) }
    await this.api.client.POST("/auth/revoke", { body })
    await this.storage.removeItem(key)
  }
}

function readSessionId(token: string): string {
  const payload = (token.split(".")[1] ?? "").replaceAll("-", "+").replaceAll("_", "/")
  const paddedPayload = payload.padEnd(Math.ceil(payload.length / 4) * 4, "=")
  return (JSON.parse(atob(paddedPayload)) as { sid: string }).sid
}
