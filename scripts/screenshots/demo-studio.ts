import path from "node:path"

import type { Records, RecordType } from "../../apps/mobile/src/api/types"
import { DEMO_MEDIA_DIRECTORY } from "../../testing/sandbox"
import { getClientUrl, StudioClient } from "../../testing/studio-client"

export const DEMO_EMAIL = "demo@example.com"

export function getDemoPhotoPath(name: string): string {
  return path.join(DEMO_MEDIA_DIRECTORY, "photos", `${name}.jpg`)
}

/** Returns an API client that acts as another phone of the member with `email`. */
export async function signInMember(email = DEMO_EMAIL): Promise<StudioClient> {
  const member = new StudioClient(email)
  await member.signIn()
  await member.loadMembership()
  return member
}

/** Returns the first record of `recordType` that has a field starting with `prefix`. */
export async function findRecord<Type extends RecordType>(
  member: StudioClient,
  recordType: Type,
  prefix: string,
): Promise<Records[Type]> {
  const record = (await member.listRecords(recordType)).find((candidate) =>
    Object.values(candidate).some((value) => String(value).startsWith(prefix)),
  )
  if (!record) throw new Error(`No record matches recordType=${recordType}, prefix=${prefix}`)
  return record
}

export async function getDemoClientUrl(): Promise<string> {
  return getClientUrl(await findRecord(await signInMember(), "project", "Courtyard House"))
}
