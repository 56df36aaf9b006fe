import { createStore } from "zustand/vanilla"

import { ApiConnection, readBody } from "@/api/api-connection"
import type { Schemas } from "@/api/types"
import { createSerialQueue } from "@/lib/async-tasks"
import type { Services } from "@/services/services"
import { isUnsynced } from "@/sync/operation"
import { Workspace } from "@/sync/workspace"

import { readSession, removeSession, type StoredSession, writeSession } from "./session-storage"

export type SessionState =
  | { status: "loading" }
  | { status: "unreadable" }
  | { status: "signedOut"; expiredEmail?: string }
  | { status: "withoutStudio"; email: string; token: string; api: ApiConnection }
  | { status: "ready"; workspace: Workspace; api: ApiConnection }
  | { status: "membershipEnded"; unsyncedTitles: string[] }

/** Signs in and out, and opens the signed-in member's workspace. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: "loading" }))
  private readonly anonymousApi: ApiConnection
  private readonly enqueue = createSerialQueue()

  constructor(private readonly services: Services) {
    this.anonymousApi = new ApiConnection(services, null)
  }

  restoreSession(): Promise<void> {
    return this.enqueue(async () => {
      try {
        const session = await readSession(this.services)
        this.setState(session ? await this.openSession(session) : { status: "signedOut" })
      } catch {
        this.setState({ status: "unreadable" })
      }
    })
  }

  async requestCode(email: string): Promise<void> {
    await this.anonymousApi.client.POST("/auth/request-code", { body: { email } })
  }

  async verifyCode(email: string, code: string): Promise<void> {
    const body = { email, code }
    const session = await readBody(this.anonymousApi.client.POST("/auth/verify", { body }))
    await this.startSession(session.token, session)
  }

  /** Opens the workspace if the account has created or joined a studio since it signed in. */
  async refreshMembership(): Promise<Workspace | null> {
    const state = this.store.getState()
    if (state.status === "withoutStudio") {
      const session = await readBody(state.api.client.GET("/auth/session"))
      if (session.member) await this.startSession(state.token, session)
    }
    return this.findWorkspace()
  }

  /** Keeps unsynced work for this member's next sign-in. */
  signOut(): Promise<void> {
    return this.enqueue(async () => {
      const state = this.store.getState()
      await removeSession(this.services)
      // Without a connection the token cannot be revoked, but its only copy is gone.
      if ("api" in state) void Promise.allSettled([state.api.client.DELETE("/auth/session")])
      try {
        await this.findWorkspace()?.removeDownloadedData()
      } finally {
        this.setState({ status: "signedOut" })
      }
    })
  }

  dispose(): Promise<void> {
    return this.enqueue(async () => this.findWorkspace()?.close())
  }

  private startSession(token: string, { email, member }: Schemas["SessionRead"]): Promise<void> {
    const membership = member && { memberId: member.id, studioId: member.studioId }
    const session = { token, email, membership }
    return this.enqueue(async () => {
      if (this.findWorkspace()) return
      await writeSession(this.services, session)
      this.setState(await this.openSession(session))
    })
  }

  private async openSession({ token, email, membership }: StoredSession): Promise<SessionState> {
    if (!membership) {
      const api = new ApiConnection(this.services, token, ({ kind, code }) => {
        if (kind === "unauthorized") void this.endSession(email, code)
      })
      return { status: "withoutStudio", email, token, api }
    }
    const workspace = new Workspace(this.services, membership, token)
    workspace.engine.statusStore.subscribe(({ unauthorizedCode }, previous) => {
      if (unauthorizedCode && !previous.unauthorizedCode)
        void this.endSession(email, unauthorizedCode)
    })
    await workspace.open()
    return { status: "ready", workspace, api: new ApiConnection(this.services, token) }
  }

  /** Handles a 401. If it is interrupted, the next launch gets the same 401 and repeats it. */
  private endSession(email: string, errorCode: string): Promise<void> {
    return this.enqueue(async () => {
      if (!("api" in this.store.getState())) return
      const workspace = this.findWorkspace()
      let nextState: SessionState = { status: "signedOut", expiredEmail: email }
      try {
        await workspace?.close()
        if (workspace && errorCode === "membership_ended") {
          const titles = workspace.outbox.operations.filter(isUnsynced).map(({ title }) => title)
          nextState = { status: "membershipEnded", unsyncedTitles: titles }
          await workspace.removeAllData()
        }
        await removeSession(this.services)
      } finally {
        this.setState(nextState)
      }
    })
  }

  private findWorkspace(): Workspace | null {
    const state = this.store.getState()
    return state.status === "ready" ? state.workspace : null
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true)
  }
}
