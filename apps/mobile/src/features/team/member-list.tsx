import Ellipsis from "lucide-react-native/icons/ellipsis"
import { type ReactNode, useState } from "react"

import { IconButton } from "@/components/ui/icon-button"
import { SettingsRow, SettingsSection } from "@/features/settings/settings-layout"

import { MemberAvatar } from "./member-avatar"
import { MemberDialog, type MemberDialogState } from "./member-dialogs"
import { getMemberName, type Member } from "./team-rules"
import { useActiveMembers, useIsOwner } from "./use-team"

export function MemberList(): ReactNode {
  const members = useActiveMembers()
  const isOwner = useIsOwner()
  const [dialog, setDialog] = useState<MemberDialogState | null>(null)

  function renderTrailing(member: Member): ReactNode {
    if (!isOwner || member.role === "owner") return null
    return (
      <IconButton
        glyph={Ellipsis}
        className="-my-0.5 -mr-3"
        label={`Options for ${getMemberName(member)}`}
        onPress={() => setDialog({ step: "menu", member })}
      />
    )
  }

  return (
    <SettingsSection title="Members">
      {members.map((member) => (
        <SettingsRow
          key={member.id}
          title={getMemberName(member)}
          subtitle={[member.role === "owner" && "Owner", member.displayName && member.email]
            .filter(Boolean)
            .join(" · ")}
          leading={<MemberAvatar member={member} />}
          trailing={renderTrailing(member)}
        />
      ))}
      {dialog && (
        <MemberDialog
          key={dialog.step}
          state={dialog}
          onOpen={setDialog}
          // A confirmed dialog closes itself after it has opened the next step.
          onClose={() => setDialog((current) => (current === dialog ? null : current))}
        />
      )}
    </SettingsSection>
  )
}
