import type { ApiError } from "@/api/api-error"
import type { CancelTimer, Clock } from "@/services/clock"

import type { Outbox } from "./outbox"

/** The delays after the first three failures. After the fourth, the next reconnect retries. */
const RETRY_DELAYS_MS = [5_000, 30_000, 120_000]
const MAX_ATTEMPT_COUNT = 5
const STORAGE_RETRY_DELAY_MS = 5_000
const RETRACTION_RETRY_DELAY_MS = 10_000

/** Decides when an operation is tried again. A launch ends every delay, so none is stored. */
export class RetryPolicy {
  private readonly delays = new Map<string, CancelTimer | null>()

  constructor(
    private readonly outbox: Outbox,
    private readonly clock: Clock,
    private readonly onDelayEnd: () => void,
  ) {}

  isDelayed(operationId: string): boolean {
    return this.delays.has(operationId)
  }

  clearDelays(): void {
    this.delays.forEach((cancelTimer) => cancelTimer?.())
    this.delays.clear()
  }

  /** Counts or fails an attempt. `mediaId` is set when the error comes from that file's upload. */
  recordError(operationId: string, error: ApiError, mediaId?: string): Promise<void> {
    return this.outbox.editOperations(async (editor) => {
      const operation = this.outbox.findOperation(operationId)
      if (operation?.status !== "pending") return
      if (mediaId && !operation.files.some((file) => file.mediaId === mediaId)) return
      const { code, message } = error

      if (error.kind === "refused") {
        const failure = { code, message, mediaId: code === "record_deleted" ? undefined : mediaId }
        const mayBeApplied = mediaId ? operation.mayBeApplied : false
        await editor.replaceOperation({ ...operation, status: "failed", failure, mayBeApplied })
      }

      // Concurrent uploads that fail together count as one attempt.
      if (error.kind === "transient" && !this.isDelayed(operationId)) {
        const attemptCount = operation.attemptCount + 1
        if (attemptCount < MAX_ATTEMPT_COUNT) {
          this.delayOperation(operationId, RETRY_DELAYS_MS[attemptCount - 1])
          await editor.replaceOperation({ ...operation, attemptCount })
        } else {
          const failure = { code, message }
          await editor.replaceOperation({ ...operation, attemptCount, status: "failed", failure })
        }
      }
    })
  }

  /** Repeats a step whose result could not be stored. Every request is idempotent. */
  recordStorageError(operationId: string): void {
    this.delayOperation(operationId, STORAGE_RETRY_DELAY_MS)
  }

  /** A retraction has no attempt limit, because it ends when its operation is sent. */
  recordRetractionError(retractionId: string): void {
    this.delayOperation(retractionId, RETRACTION_RETRY_DELAY_MS)
  }

  /** Without `delayMs`, the delay lasts until `clearDelays`. */
  private delayOperation(operationId: string, delayMs: number | undefined): void {
    this.delays.get(operationId)?.()
    const endDelay = (): void => {
      this.delays.delete(operationId)
      this.onDelayEnd()
    }
    this.delays.set(operationId, delayMs ? this.clock.startTimer(delayMs, endDelay) : null)
  }
}
