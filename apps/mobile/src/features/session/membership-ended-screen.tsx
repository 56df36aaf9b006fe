import CloudOff from "lucide-react-native/icons/cloud-off"
import type { ReactNode } from "react"
import { useStore } from "zustand"

import { MessageScreen } from "@/components/layout/message-screen"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"

import { useSessionManager } from "./session-context"

export function MembershipEndedScreen({ unsyncedTitles }: { unsyncedTitles: string[] }): ReactNode {
  const manager = useSessionManager()
  const departedStudioName = useStore(manager.store, (state) =>
    state.status === "membershipEnded" ? state.departedStudioName : undefined,
  )
  const content = departedStudioName
    ? {
        title: `You've left ${departedStudioName}`,
        message:
          "What you logged stays with the studio, and its projects are no longer on this phone. Sign in again to join another studio or start your own.",
      }
    : {
        title: "You're no longer in this studio",
        message:
          "You left or were removed, or the studio was deleted. Its projects and photos are no longer on this phone.",
      }
  return (
    <MessageScreen {...content}>
      {unsyncedTitles.length > 0 && (
        <Banner
          tone="warning"
          glyph={CloudOff}
          message={["This work never synced:", ...unsyncedTitles].join("\n")}
          className="mb-4 self-stretch"
        />
      )}
      <Button label="Continue" className="px-10" onPress={() => manager.restoreSession()} />
    </MessageScreen>
  )
}
