import { createContext, use } from "react"

import type { SessionManager } from "./session-manager"

export const SessionContext = createContext<SessionManager | null>(null)

export function useSessionManager(): SessionManager {
  const manager = use(SessionContext)
  if (!manager) throw new Error("useSessionManager was called outside SessionContext")
  return manager
}
