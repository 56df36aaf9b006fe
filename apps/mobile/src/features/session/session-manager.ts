import { createStore } from "zustand/vanilla"

import { ApiConnection, readBody } from "@/api/api-connection"
import type { Schemas } from "@/api/types"
import { startPlanLimitRetries } from "@/features/plans/plan-limit-retry"
import { createSerialQueue } from "@/lib/async-tasks"
import type { Services } from "@/services/services"
import { ignoreStorageError } from "@/sync/member-storage"
import { Workspace } from "@/sync/workspace"

import {
  listUnsyncedTitles,
  removeEndedMemberships,
  storeWorkspaceAccount,
} from "./ended-memberships"
import { Revocations } from "./revocations"
import { readSession, removeSession, type StoredSession, writeSession } from "./session-storage"

export type DeletionScope = "studio" | "account"

export type SessionState =
  | { status: "loading" }
  | { status: "unreadable" }
  | { status: "signedOut"; expiredEmail?: string }
  | { status: "withoutStudio"; email: string; token: string; api: ApiConnection }
  | { status: "ready"; workspace: Workspace; token: string; api: ApiConnection }
  | { status: "membershipEnded"; unsyncedTitles: string[]; departedStudioName?: string }
  | { status: "dataDeleted"; scope: DeletionScope }

/** Signs in and out, and opens the signed-in member's workspace. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: "loading" }))
  private readonly anonymousApi: ApiConnection
  private readonly revocations: Revocations
  private readonly enqueue = createSerialQueue()
  private unsubscribeFromNetwork: (() => void) | null = null

  constructor(private readonly services: Services) {
    this.anonymousApi = new ApiConnection(services, null)
    this.revocations = new Revocations(services.storage, this.anonymousApi)
  }

  restoreSession(): Promise<void> {
    return this.enqueue(async () => {
      void this.revocations.sendPendingRevocations()
      this.unsubscribeFromNetwork ??= this.services.network.subscribeToConnectivity(
        (isConnected) => {
          if (isConnected) void this.revocations.sendPendingRevocations()
        },
      )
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
    void this.revocations.sendPendingRevocations()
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

  /** Keeps unsynced work for this member's next sign-in. If it rejects, the session still works. */
  signOut(): Promise<void> {
    return this.enqueue(async () => {
      const state = this.store.getState()
      if (!("token" in state)) return
      await removeSession(this.services)
      await this.revocations.revokeToken(state.token)
      await Promise.allSettled([this.findWorkspace()?.removeDownloadedData()])
      this.setState({ status: "signedOut" })
    })
  }

  /** Runs in the queue, so that the 401 which the deletion causes is not handled first. */
  deleteData(scope: DeletionScope): Promise<void> {
    return this.enqueue(async () => {
      const state = this.store.getState()
      if (!("api" in state)) return
      await state.api.client.DELETE(`/${scope}`)
      await this.closeSession({ status: "dataDeleted", scope })
    })
  }

  /** Runs in the queue for the same reason as `deleteData`. */
  leaveStudio(studioName: string): Promise<void> {
    return this.enqueue(async () => {
      const state = this.store.getState()
      if (state.status !== "ready") return
      const params = { path: { member_id: state.workspace.membership.memberId } }
      await state.api.client.DELETE("/members/{member_id}", { params })
      await this.closeSession({
        status: "membershipEnded",
        unsyncedTitles: listUnsyncedTitles(state.workspace),
        departedStudioName: studioName,
      })
    })
  }

  dispose(): Promise<void> {
    return this.enqueue(async () => {
      this.unsubscribeFromNetwork?.()
      this.unsubscribeFromNetwork = null
      await this.findWorkspace()?.close()
    })
  }

  private startSession(token: string, { email, member }: Schemas["SessionRead"]): Promise<void> {
    const membership = member && { memberId: member.id, studioId: member.studioId }
    const session = { token, email, membership }
    return this.enqueue(async () => {
      if (this.findWorkspace()) return
      await writeSession(this.services, session)
      const unsyncedTitles = await removeEndedMemberships(this.services, session)
      if (unsyncedTitles.length > 0) this.setState({ status: "membershipEnded", unsyncedTitles })
      else this.setState(await this.openSession(session))
    })
  }

  private async openSession(session: StoredSession): Promise<SessionState> {
    const { token, email, membership } = session
    if (!membership) {
      const api = new ApiConnection(this.services, token, ({ kind, code }) => {
        if (kind === "unauthorized") void this.endSession(session, code)
      })
      return { status: "withoutStudio", email, token, api }
    }
    const workspace = new Workspace(this.services, membership, token)
    workspace.engine.statusStore.subscribe(({ unauthorizedCode }, previous) => {
      if (unauthorizedCode && !previous.unauthorizedCode)
        void this.endSession(session, unauthorizedCode)
    })
    await storeWorkspaceAccount(workspace, email)
    await workspace.open()
    startPlanLimitRetries(workspace)
    return { status: "ready", workspace, token, api: new ApiConnection(this.services, token) }
  }

  /** Handles a 401, unless it is the late response of an earlier session. */
  private endSession({ token, email }: StoredSession, errorCode: string): Promise<void> {
    return this.enqueue(async () => {
      const state = this.store.getState()
      if (!("token" in state) || state.token !== token) return
      const workspace = this.findWorkspace()
      await this.closeSession(
        workspace && errorCode === "membership_ended"
          ? { status: "membershipEnded", unsyncedTitles: listUnsyncedTitles(workspace) }
          : { status: "signedOut", expiredEmail: email },
      )
    })
  }

  /** For a token that no longer works. If this fails, the next launch gets a 401 and repeats it. */
  private async closeSession(nextState: SessionState): Promise<void> {
    const workspace = this.findWorkspace()
    try {
      if (nextState.status === "signedOut") await workspace?.removeDownloadedData()
      else await workspace?.removeAllData()
      await removeSession(this.services)
    } catch (error) {
      ignoreStorageError(error)
    } finally {
      this.setState(nextState)
    }
  }

  private findWorkspace(): Workspace | null {
    const state = this.store.getState()
    return state.status === "ready" ? state.workspace : null
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true)
  }
}
