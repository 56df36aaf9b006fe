import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen"
import { type ReactNode, useEffect, useState } from "react"
import { useStore } from "zustand"

import { MessageScreen } from "@/components/layout/message-screen"
import { Button } from "@/components/ui/button"
import { DataDeletedScreen } from "@/features/session/data-deleted-screen"
import { MembershipEndedScreen } from "@/features/session/membership-ended-screen"
import { SessionContext, useSessionManager } from "@/features/session/session-context"
import { SessionManager } from "@/features/session/session-manager"
import { SignInScreen } from "@/features/session/sign-in-screen"
import { StudioChoiceScreen } from "@/features/studio/studio-choice-screen"
import { WorkspaceProvider } from "@/features/workspace/workspace-context"
import { useServices } from "@/services/services-context"

import { RootNavigator } from "./root-navigator"

void preventAutoHideAsync()

/** Shows the part of the app that the session's state allows. */
export function SessionRouter(): ReactNode {
  const services = useServices()
  const [manager] = useState(() => new SessionManager(services))

  useEffect(() => {
    void manager.restoreSession().finally(hideSplashScreen)
    return () => void manager.dispose()
  }, [manager])

  return (
    <SessionContext value={manager}>
      <SessionScreen />
    </SessionContext>
  )
}

function SessionScreen(): ReactNode {
  const manager = useSessionManager()
  const session = useStore(manager.store)
  switch (session.status) {
    case "loading":
      return null
    case "unreadable":
      return (
        <MessageScreen
          title="Corbel couldn't open"
          message="This phone's storage didn't respond. Nothing has been removed."
        >
          <Button label="Try again" onPress={() => manager.restoreSession()} />
        </MessageScreen>
      )
    case "signedOut":
      return <SignInScreen expiredEmail={session.expiredEmail} />
    case "withoutStudio":
      return <StudioChoiceScreen email={session.email} api={session.api} />
    case "membershipEnded":
      return <MembershipEndedScreen unsyncedTitles={session.unsyncedTitles} />
    case "dataDeleted":
      return <DataDeletedScreen scope={session.scope} />
    case "ready":
      return (
        <WorkspaceProvider workspace={session.workspace}>
          <RootNavigator />
        </WorkspaceProvider>
      )
  }
}
