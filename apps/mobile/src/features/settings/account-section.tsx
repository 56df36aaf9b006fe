import { useNavigation } from "@react-navigation/native"
import LogOut from "lucide-react-native/icons/log-out"
import Smartphone from "lucide-react-native/icons/smartphone"
import { type ReactNode, useState } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { showToast } from "@/components/ui/toast"
import { useSessionManager } from "@/features/session/session-context"
import { MemberAvatar } from "@/features/team/member-avatar"
import { useCurrentMember } from "@/features/workspace/use-records"
import { useUnsyncedOperations } from "@/features/workspace/use-sync-status"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatCount } from "@/lib/text"

import { NavigationRow, SettingsRow, SettingsSection } from "./settings-layout"

export function AccountSection(): ReactNode {
  const navigation = useNavigation()
  const member = useCurrentMember()
  const [dialog, setDialog] = useState<"thisDevice" | "otherDevices" | null>(null)
  return (
    <SettingsSection title="Account">
      {member && (
        <NavigationRow
          title={member.displayName ?? "Add your name"}
          subtitle={member.email}
          accessibilityHint="Edits the name shown on your visits"
          leading={<MemberAvatar member={member} />}
          onPress={() => navigation.navigate("DisplayName")}
        />
      )}
      <SettingsRow
        title="Sign out other devices"
        subtitle="If you've lost a phone"
        glyph={Smartphone}
        onPress={() => setDialog("otherDevices")}
      />
      <SettingsRow title="Sign out" glyph={LogOut} onPress={() => setDialog("thisDevice")} />
      {dialog === "thisDevice" && <SignOutDialog onClose={() => setDialog(null)} />}
      {dialog === "otherDevices" && <OtherDevicesDialog onClose={() => setDialog(null)} />}
    </SettingsSection>
  )
}

function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const manager = useSessionManager()
  const unsyncedCount = useUnsyncedOperations().length
  const content =
    unsyncedCount > 0
      ? {
          title: `${formatCount(unsyncedCount, "change hasn't", "changes haven't")} synced`,
          message:
            "Your work stays on this phone and syncs the next time you sign in here. Until then, your team and clients won't see it.",
          confirmLabel: "Sign out anyway",
        }
      : {
          title: "Sign out?",
          message: "Everything has synced. Your projects download again when you next sign in.",
          confirmLabel: "Sign out",
          isDestructive: false,
        }
  return <ConfirmDialog {...content} onConfirm={() => manager.signOut()} onClose={onClose} />
}

function OtherDevicesDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { api } = useWorkspace()
  return (
    <ConfirmDialog
      title="Sign out your other devices?"
      message="They lose access at once, and remove your studio's projects when they next connect. You stay signed in here."
      confirmLabel="Sign them out"
      onConfirm={async () => {
        await api.client.DELETE("/auth/other-sessions")
        showToast("Your other devices are signed out")
      }}
      onClose={onClose}
    />
  )
}
