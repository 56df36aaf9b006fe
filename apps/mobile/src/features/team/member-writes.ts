import type { Collection } from "@/sync/collection"
import type { Workspace } from "@/sync/workspace"

import type { Member } from "./team-rules"

const memberCollection: Collection<"member"> = {
  recordType: "member",
  getCreatePath: () => "/members",
  getRecordPath: (member) => `/members/${member.id}`,
  isDeletable: false,
  getReferenceIds: () => [],
  getTitle: () => "Your name",
}

export function saveDisplayName(
  { writer }: Workspace,
  member: Member,
  displayName: string,
): Promise<void> {
  return writer.updateRecord(memberCollection, member, { displayName: displayName || null })
}
