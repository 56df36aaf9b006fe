import UserPlus from "lucide-react-native/icons/user-plus"
import type { ReactNode } from "react"

import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { SettingsLayout } from "@/features/settings/settings-layout"
import type { ScreenProps } from "@/lib/routes"

import { ClientLinksSection } from "./client-links"
import { InvitationList } from "./invitation-list"
import { MemberList } from "./member-list"
import { useIsOwner } from "./use-team"

export function TeamScreen({ navigation }: ScreenProps<"Team">): ReactNode {
  const isOwner = useIsOwner()
  return (
    <SettingsLayout leading="back" title="Team">
      {isOwner && (
        <Button
          label="Invite someone"
          glyph={UserPlus}
          variant="secondary"
          onPress={() => navigation.navigate("Invite")}
        />
      )}
      <MemberList />
      <InvitationList />
      <Text variant="secondary">
        {
          "Everyone works on every project. Only the owner manages the studio's details, team and plan."
        }
      </Text>
      {isOwner && <ClientLinksSection />}
    </SettingsLayout>
  )
}
