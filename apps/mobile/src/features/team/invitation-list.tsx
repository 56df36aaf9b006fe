import Mail from "lucide-react-native/icons/mail"
import X from "lucide-react-native/icons/x"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import type { Records } from "@/api/types"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { SettingsSection } from "@/features/settings/settings-layout"
import { useRecords } from "@/features/workspace/use-records"
import { formatRelativeDate } from "@/lib/dates"
import { compareStrings } from "@/lib/text"

import { useIsOwner, useTeamActions } from "./use-team"

export function InvitationList(): ReactNode {
  const invitations = [...useRecords("invitation")].sort((first, second) =>
    compareStrings(second.createdAt, first.createdAt),
  )
  const isOwner = useIsOwner()
  const { cancelInvitation } = useTeamActions()
  const [selected, setSelected] = useState<Records["invitation"] | null>(null)
  return (
    <>
      {invitations.length > 0 && (
        <SettingsSection title="Invited">
          {invitations.map((invitation) => (
            <ListRow
              key={invitation.id}
              title={invitation.email}
              subtitle={`Invited ${formatRelativeDate(invitation.createdAt)}`}
              leading={
                <View className="h-11 w-11 items-center justify-center rounded-full border border-border">
                  <Icon glyph={Mail} size={18} color="muted-foreground" />
                </View>
              }
              trailing={
                isOwner && (
                  <IconButton
                    glyph={X}
                    label={`Cancel the invitation to ${invitation.email}`}
                    onPress={() => setSelected(invitation)}
                  />
                )
              }
            />
          ))}
        </SettingsSection>
      )}
      {selected && (
        <ConfirmDialog
          title="Cancel this invitation?"
          message={`${selected.email} will no longer be able to join your studio.`}
          confirmLabel="Cancel invitation"
          cancelLabel="Keep it"
          onConfirm={() => cancelInvitation(selected.id)}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  )
}
