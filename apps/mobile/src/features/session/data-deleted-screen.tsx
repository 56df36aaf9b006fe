import type { ReactNode } from "react"

import { MessageScreen } from "@/components/layout/message-screen"
import { Button } from "@/components/ui/button"

import { useSessionManager } from "./session-context"
import type { DeletionScope } from "./session-manager"

const CONTENT: Record<DeletionScope, { title: string; message: string }> = {
  studio: {
    title: "Your studio has been deleted",
    message: "Its links have stopped and its files are being erased. An email will confirm it.",
  },
  account: {
    title: "Your account has been deleted",
    message: "Your name and email address have been removed from Corbel.",
  },
}

export function DataDeletedScreen({ scope }: { scope: DeletionScope }): ReactNode {
  const manager = useSessionManager()
  return (
    <MessageScreen {...CONTENT[scope]}>
      <Button label="Back to sign-in" onPress={() => manager.restoreSession()} />
    </MessageScreen>
  )
}
