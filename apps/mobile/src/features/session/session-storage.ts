import type { Services } from "@/services/services"
import { STORAGE_PREFIX, throwStorageError } from "@/sync/member-storage"
import type { Membership } from "@/sync/workspace"

const PROFILE_KEY = `${STORAGE_PREFIX}profile`

export interface StoredSession {
  token: string
  email: string
  membership: Membership | null
}

type SessionServices = Pick<Services, "storage" | "tokenStore">

/** Rejects if storage is unreadable, which must not be mistaken for being signed out. */
export async function readSession({
  storage,
  tokenStore,
}: SessionServices): Promise<StoredSession | null> {
  const profileJson = await storage.getItem(PROFILE_KEY)
  if (profileJson === null) {
    // The iOS keychain keeps a token from an earlier installation.
    await tokenStore.removeToken()
    return null
  }
  const token = await tokenStore.readToken()
  return token ? { ...(JSON.parse(profileJson) as Omit<StoredSession, "token">), token } : null
}

export async function writeSession(
  { storage, tokenStore }: SessionServices,
  { token, ...profile }: StoredSession,
): Promise<void> {
  try {
    // In this order, no interruption can pair one account's token with another's profile.
    await storage.removeItem(PROFILE_KEY)
    await tokenStore.writeToken(token)
    await storage.setItem(PROFILE_KEY, JSON.stringify(profile))
  } catch (error) {
    throwStorageError(error)
  }
}

/** A session needs both its profile and its token, so this rejects only if both remain. */
export async function removeSession({ storage, tokenStore }: SessionServices): Promise<void> {
  const [profileResult, tokenResult] = await Promise.allSettled([
    storage.removeItem(PROFILE_KEY),
    tokenStore.removeToken(),
  ])
  if (profileResult.status === "rejected" && tokenResult.status === "rejected") {
    throwStorageError(profileResult.reason)
  }
}
