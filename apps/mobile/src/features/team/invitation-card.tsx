import type { ReactNode } from "react"
import { View } from "react-native"

import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { useAction } from "@/lib/use-action"

import type { ReceivedInvitation } from "./use-received-invitations"

interface Props {
  invitation: ReceivedInvitation
  onJoin: (invitationId: string) => Promise<void>
}

export function InvitationCard({ invitation, onJoin }: Props): ReactNode {
  const join = useAction(() => onJoin(invitation.id))
  return (
    <View className="gap-4 rounded-xl border border-border p-4">
      <View className="gap-1">
        <Text variant="title">{invitation.studioName}</Text>
        <Text variant="secondary">Owned by {invitation.ownerEmail}</Text>
      </View>
      <ErrorBanner message={join.errorMessage} />
      <Button
        label="Join"
        aria-label={`Join ${invitation.studioName}`}
        isBusy={join.isPending}
        onPress={() => join.run()}
      />
    </View>
  )
}
