import type { CancelTimer } from "@/services/clock"
import type { Services } from "@/services/services"

const MIN_RECONNECT_DELAY_MS = 1_000
const MAX_RECONNECT_DELAY_MS = 15_000
const CONNECT_TIMEOUT_MS = 15_000
/** The server sends a heartbeat every 20 seconds. */
const SILENCE_TIMEOUT_MS = 45_000

interface LiveUpdateHandlers {
  onConnect: () => void
  onChange: () => void
  onDisconnect: () => void
}

/** Keeps the WebSocket open on which the server announces changes. */
export class LiveUpdates {
  private socket: WebSocket | null = null
  private cancelTimer: CancelTimer | null = null
  private reconnectDelayMs = MIN_RECONNECT_DELAY_MS

  constructor(
    private readonly services: Pick<Services, "apiUrl" | "clock" | "network">,
    private readonly token: string,
    private readonly handlers: LiveUpdateHandlers,
  ) {}

  openSocket(): void {
    this.closeSocket()
    const { apiUrl, network } = this.services
    const socket = network.openSocket(`${apiUrl.replace(/^http/, "ws")}/sync/events`)
    socket.onopen = () => socket.send(this.token)
    socket.onmessage = (event) => this.handleMessage(event.data)
    socket.onclose = () => this.handleDisconnect()
    this.socket = socket
    this.replaceTimer(CONNECT_TIMEOUT_MS, () => this.handleDisconnect())
  }

  closeSocket(): void {
    this.cancelTimer?.()
    if (!this.socket) return
    this.socket.onopen = null
    this.socket.onmessage = null
    this.socket.onclose = null
    this.socket.close()
    this.socket = null
  }

  private handleMessage(message: string): void {
    this.replaceTimer(SILENCE_TIMEOUT_MS, () => this.handleDisconnect())
    const { type } = JSON.parse(message) as { type: "ready" | "changed" | "heartbeat" }
    if (type === "ready") {
      this.reconnectDelayMs = MIN_RECONNECT_DELAY_MS
      this.handlers.onConnect()
    } else if (type === "changed") {
      this.handlers.onChange()
    }
  }

  private handleDisconnect(): void {
    this.closeSocket()
    this.replaceTimer(this.reconnectDelayMs, () => this.openSocket())
    this.reconnectDelayMs = Math.min(this.reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS)
    this.handlers.onDisconnect()
  }

  private replaceTimer(delayMs: number, callback: () => void): void {
    this.cancelTimer?.()
    this.cancelTimer = this.services.clock.startTimer(delayMs, callback)
  }
}
