import { createStore } from "zustand/vanilla"

import { ApiConnection, type ApiServices } from "@/api/api-connection"
import { ApiError } from "@/api/api-error"
import { createCoalescedTask } from "@/lib/async-tasks"
import type { CancelTimer } from "@/services/clock"
import type { Services } from "@/services/services"

import type { ConfirmedRecords } from "./confirmed-records"
import { LiveUpdates } from "./live-updates"
import { MediaLoop } from "./media-loop"
import { ignoreStorageError } from "./member-storage"
import type { Outbox } from "./outbox"
import { pullChanges } from "./pull"
import { RecordLoop } from "./record-loop"
import { RetryPolicy } from "./retry-policy"

const PULL_RETRY_DELAY_MS = 10_000

export type EngineServices = ApiServices & Pick<Services, "imageCache">

export interface SyncStatus {
  connection: "connecting" | "online" | "offline"
  /** Whether a download has ever completed, so that an empty list means "none". */
  hasDownloaded: boolean
  /** The `code` of the 401 response that stopped the engine. */
  unauthorizedCode: string | null
}

/** Decides when to push and pull, from the state of the connection. */
export class SyncEngine {
  readonly api: ApiConnection
  readonly mediaLoop: MediaLoop
  readonly recordLoop: RecordLoop
  readonly statusStore = createStore<SyncStatus>(() => ({
    connection: "connecting",
    hasDownloaded: false,
    unauthorizedCode: null,
  }))
  /** Resolves once a pull that starts after the call has succeeded or failed. */
  readonly pullChanges = createCoalescedTask(() => this.attemptPull())

  private readonly retryPolicy: RetryPolicy
  private readonly liveUpdates: LiveUpdates
  private isRunning = false
  private cancelPullTimer: CancelTimer | null = null
  private unsubscribers: (() => void)[] = []

  constructor(
    private readonly services: EngineServices,
    token: string,
    private readonly confirmed: ConfirmedRecords,
    private readonly outbox: Outbox,
  ) {
    this.api = new ApiConnection(services, token, (error) => this.handleApiError(error))
    this.retryPolicy = new RetryPolicy(outbox, services.clock, () => this.pushOperations())
    const pushContext = {
      api: this.api,
      outbox,
      retryPolicy: this.retryPolicy,
      isOnline: () => this.isRunning && this.statusStore.getState().connection === "online",
    }
    this.mediaLoop = new MediaLoop(pushContext, services.fileStore)
    this.recordLoop = new RecordLoop(pushContext, () => void this.pullChanges())
    this.liveUpdates = new LiveUpdates(services, token, {
      onConnect: () => void this.syncNow(),
      onChange: () => void this.pullChanges(),
      // The pull finds out whether the phone is offline or signed out. It also polls for changes
      // on a network that blocks WebSockets.
      onDisconnect: () => void this.pullChanges(),
    })
  }

  start(): void {
    this.isRunning = true
    this.statusStore.setState({ hasDownloaded: this.confirmed.cursor !== "" })
    this.unsubscribers = [
      this.outbox.store.subscribe(() => this.pushOperations()),
      this.services.network.subscribeToConnectivity((isConnected) => {
        this.handleConnectivity(isConnected)
      }),
    ]
    this.handleConnectivity(true)
  }

  /** Resolves once the engine has made its last storage write. */
  async stop(): Promise<void> {
    this.isRunning = false
    this.unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe())
    this.liveUpdates.closeSocket()
    this.api.close()
    await Promise.all([this.pullChanges(), this.waitUntilPushed()])
    this.cancelPullTimer?.()
    this.retryPolicy.clearDelays()
  }

  /** Counts as a reconnect: ends every retry delay, pushes and pulls. */
  syncNow(): Promise<void> {
    this.retryPolicy.clearDelays()
    this.pushOperations()
    return this.pullChanges()
  }

  /** Resolves once no upload or write is in flight or ready to start. */
  async waitUntilPushed(): Promise<void> {
    await this.mediaLoop.waitUntilIdle()
    await this.recordLoop.sendOperations()
  }

  private pushOperations(): void {
    this.mediaLoop.startUploads()
    void this.recordLoop.sendOperations()
  }

  private async attemptPull(): Promise<void> {
    if (!this.isRunning) return
    const { api, confirmed, outbox, services } = this
    try {
      await pullChanges({ api, confirmed, outbox, services, onPage: () => this.markOnline() })
      this.statusStore.setState({ hasDownloaded: true })
    } catch (error) {
      this.schedulePull()
      if (!(error instanceof ApiError)) ignoreStorageError(error)
      else if (error.code === "timeout") this.markOffline()
      else if (error.kind === "transient") this.markOnline()
    }
  }

  private handleConnectivity(isConnected: boolean): void {
    if (!isConnected) return this.markOffline()
    // A socket can be dead without having closed after a network change or time in the background.
    this.liveUpdates.openSocket()
    void this.syncNow()
  }

  private handleApiError(error: ApiError): void {
    if (error.kind === "offline") this.markOffline()
    if (error.kind === "unauthorized") {
      void this.stop()
      this.statusStore.setState({ unauthorizedCode: error.code })
    }
  }

  /** Only a pull's response ends the offline state, so that no write serves as a probe. */
  private markOnline(): void {
    if (this.statusStore.getState().connection === "online") return
    this.statusStore.setState({ connection: "online" })
    this.retryPolicy.clearDelays()
    this.pushOperations()
  }

  private markOffline(): void {
    this.statusStore.setState({ connection: "offline" })
    this.schedulePull()
  }

  private schedulePull(): void {
    this.cancelPullTimer?.()
    this.cancelPullTimer = this.services.clock.startTimer(PULL_RETRY_DELAY_MS, this.pullChanges)
  }
}
