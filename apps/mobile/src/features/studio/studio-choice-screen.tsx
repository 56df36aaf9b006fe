import Mail from "lucide-react-native/icons/mail"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import type { ApiConnection } from "@/api/api-connection"
import { FormBody } from "@/components/form/form-body"
import { Screen } from "@/components/layout/screen"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ListSkeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { AccountFooter } from "@/features/session/account-footer"
import { InvitationCard } from "@/features/team/invitation-card"
import { useReceivedInvitations } from "@/features/team/use-received-invitations"

import { StudioSetupScreen } from "./studio-setup-screen"

interface Props {
  email: string
  api: ApiConnection
}

/** Lets an invitee join or create a studio. Anyone else goes straight to Studio setup. */
export function StudioChoiceScreen({ email, api }: Props): ReactNode {
  const { invitations, isLoading, joinStudio } = useReceivedInvitations(api, email)
  const [choice, setChoice] = useState<"join" | "create" | null>(null)
  const isInvited = invitations.length > 0
  // Decided once, so that an invitation that arrives later does not replace a half-filled form.
  if (!isLoading && !isInvited && choice !== "create") setChoice("create")

  if (choice === "create") {
    return (
      <StudioSetupScreen email={email} api={api}>
        {isInvited && (
          <Banner
            glyph={Mail}
            message="You're invited to join a studio instead."
            onPress={() => setChoice("join")}
          />
        )}
      </StudioSetupScreen>
    )
  }
  if (isLoading) {
    return (
      <Screen>
        <View className="px-4 pt-10">
          <ListSkeleton shape="text" />
        </View>
      </Screen>
    )
  }
  return (
    <Screen>
      <FormBody>
        <View className="gap-3 pb-4 pt-10">
          <Text role="heading" variant="display">
            {"You're invited"}
          </Text>
          <Text className="text-muted-foreground">
            Join your team, or set up a studio of your own. You can be in one at a time.
          </Text>
        </View>
        {invitations.map((invitation) => (
          <InvitationCard key={invitation.id} invitation={invitation} onJoin={joinStudio} />
        ))}
        <Button
          label="Create my own studio"
          variant="secondary"
          onPress={() => setChoice("create")}
        />
        <AccountFooter email={email} />
      </FormBody>
    </Screen>
  )
}
