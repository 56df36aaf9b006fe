import { ignoreStorageError, STORAGE_PREFIX } from "@/sync/member-storage"
import { isUnsynced } from "@/sync/operation"
import { type Membership, Workspace, type WorkspaceServices } from "@/sync/workspace"

import type { StoredSession } from "./session-storage"

const ACCOUNT_KEY = "account"
const ACCOUNT_KEY_PATTERN = new RegExp(`^${STORAGE_PREFIX}[^/]+/${ACCOUNT_KEY}$`)

interface WorkspaceAccount {
  email: string
  membership: Membership
}

/** Records whose data `workspace` holds, because its unsynced work outlives the session. */
export function storeWorkspaceAccount(workspace: Workspace, email: string): Promise<void> {
  const account: WorkspaceAccount = { email, membership: workspace.membership }
  return workspace.storage.writeValue(ACCOUNT_KEY, account).catch(ignoreStorageError)
}

export function listUnsyncedTitles({ outbox }: Workspace): string[] {
  return outbox.operations.filter(isUnsynced).map(({ title }) => title)
}

/**
 * Removes the data of this email's memberships that ended while the phone was signed out, and
 * returns the titles of what never synced.
 */
export async function removeEndedMemberships(
  services: WorkspaceServices,
  session: StoredSession,
): Promise<string[]> {
  const keys = (await services.storage.getAllKeys()).filter((key) => ACCOUNT_KEY_PATTERN.test(key))
  const unsyncedTitles: string[] = []
  for (const [, json] of await services.storage.multiGet(keys)) {
    const account = JSON.parse(json ?? "null") as WorkspaceAccount | null
    if (account?.email !== session.email) continue
    if (account.membership.memberId === session.membership?.memberId) continue
    const workspace = new Workspace(services, account.membership, session.token)
    await workspace.outbox.loadOperations()
    unsyncedTitles.push(...listUnsyncedTitles(workspace))
    await workspace.removeAllData()
  }
  return unsyncedTitles
}
