import KeyRound from "lucide-react-native/icons/key-round"
import UserMinus from "lucide-react-native/icons/user-minus"
import type { ReactNode } from "react"

import { ActionSheet } from "@/components/ui/action-sheet"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"

import { RegenerateLinksDialog } from "./client-links"
import { getMemberName, type Member } from "./team-rules"
import { useLinkCount, useTeamActions } from "./use-team"

export interface MemberDialogState {
  step: "menu" | "transfer" | "remove" | "links"
  member: Member
}

interface Props {
  state: MemberDialogState
  onOpen: (state: MemberDialogState) => void
  onClose: () => void
}

export function MemberDialog({ state: { step, member }, onOpen, onClose }: Props): ReactNode {
  const { removeMember, transferOwnership } = useTeamActions()
  const linkCount = useLinkCount()
  const name = getMemberName(member)
  switch (step) {
    case "menu":
      return (
        <ActionSheet
          title={name}
          onClose={onClose}
          actions={[
            {
              title: "Make owner",
              glyph: KeyRound,
              onPress: () => onOpen({ step: "transfer", member }),
            },
            {
              title: "Remove from studio",
              glyph: UserMinus,
              isDestructive: true,
              onPress: () => onOpen({ step: "remove", member }),
            },
          ]}
        />
      )
    case "transfer":
      return (
        <ConfirmDialog
          title={`Make ${name} the owner?`}
          message="They'll manage the studio's details, team and plan, and can delete it. You'll stay as a member, and only they can undo this."
          confirmLabel="Transfer ownership"
          onConfirm={() => transferOwnership(member.id)}
          onClose={onClose}
        />
      )
    case "remove":
      return (
        <ConfirmDialog
          title={`Remove ${name}?`}
          message="Their access ends at once. What they logged stays here, but anything still waiting to sync on their phone is lost."
          confirmLabel="Remove"
          onConfirm={async () => {
            await removeMember(member.id)
            if (linkCount > 0) onOpen({ step: "links", member })
          }}
          onClose={onClose}
        />
      )
    case "links":
      return <RegenerateLinksDialog removedMemberName={name} onClose={onClose} />
  }
}
