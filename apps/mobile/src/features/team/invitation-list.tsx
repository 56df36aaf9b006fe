import type { ReactNode } from "react"

import { SettingsSection } from "@/features/settings/settings-layout"
import { useRecords } from "@/features/workspace/use-records"
import { compareStrings } from "@/lib/text"

import { InvitationRow } from "./invitation-row"

export function InvitationList(): ReactNode {
  const invitations = [...useRecords("invitation")].sort((first, second) =>
    compareStrings(second.createdAt, first.createdAt),
  )
  if (invitations.length === 0) return null
  return (
    <SettingsSection title="Invited">
      {invitations.map((invitation) => (
        // Inviting again changes the id, which must not unmount the row's open dialog.
        <InvitationRow key={invitation.email} invitation={invitation} />
      ))}
    </SettingsSection>
  )
}
