import ClockAlert from "lucide-react-native/icons/clock-alert"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import Mail from "lucide-react-native/icons/mail"
import Send from "lucide-react-native/icons/send"
import X from "lucide-react-native/icons/x"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { ActionSheet } from "@/components/ui/action-sheet"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { showToast } from "@/components/ui/toast"
import { SettingsRow } from "@/features/settings/settings-layout"
import { mergeClasses } from "@/lib/class-names"
import { formatRelativeDate } from "@/lib/dates"
import { useServices } from "@/services/services-context"

import { type Invitation, isExpired } from "./team-rules"
import { useIsOwner, useTeamActions } from "./use-team"

const APPEARANCES = {
  open: { glyph: Mail, color: "muted-foreground", frameClass: "border border-border" },
  expired: { glyph: ClockAlert, color: "warning", frameClass: "bg-warning-surface" },
} as const

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactNode {
  const { idGenerator } = useServices()
  const isOwner = useIsOwner()
  const { inviteMember, cancelInvitation } = useTeamActions()
  const [dialog, setDialog] = useState<"menu" | "invite" | "cancel" | null>(null)
  const { id, email, expiresAt } = invitation
  const hasExpired = isExpired(invitation)
  const { frameClass, ...iconProps } = APPEARANCES[hasExpired ? "expired" : "open"]
  const closeDialog = (): void => setDialog(null)
  return (
    <>
      <SettingsRow
        title={email}
        subtitle={`${hasExpired ? "Expired" : "Expires"} ${formatRelativeDate(expiresAt)}`}
        leading={
          <View
            className={mergeClasses(
              "h-11 w-11 items-center justify-center rounded-full",
              frameClass,
            )}
          >
            <Icon size={18} {...iconProps} />
          </View>
        }
        trailing={
          isOwner && (
            <IconButton
              glyph={Ellipsis}
              className="-my-0.5 -mr-3"
              label={`Options for the invitation to ${email}`}
              onPress={() => setDialog("menu")}
            />
          )
        }
      />
      {dialog === "menu" && (
        <ActionSheet
          title={email}
          onClose={closeDialog}
          actions={[
            { title: "Invite again", glyph: Send, onPress: () => setDialog("invite") },
            {
              title: "Cancel invitation",
              glyph: X,
              isDestructive: true,
              onPress: () => setDialog("cancel"),
            },
          ]}
        />
      )}
      {dialog === "invite" && (
        <ConfirmDialog
          title="Invite them again?"
          message={`${email} will get a new email, and 14 days to join.`}
          confirmLabel="Send invitation"
          isDestructive={false}
          onConfirm={async () => {
            await inviteMember(idGenerator.generateRecordId(), email)
            showToast("Invitation sent")
          }}
          onClose={closeDialog}
        />
      )}
      {dialog === "cancel" && (
        <ConfirmDialog
          title="Cancel this invitation?"
          message={
            hasExpired
              ? `${email} will be removed from this list.`
              : `${email} will no longer be able to join your studio.`
          }
          confirmLabel="Cancel invitation"
          cancelLabel="Keep it"
          onConfirm={() => cancelInvitation(id)}
          onClose={closeDialog}
        />
      )}
    </>
  )
}
