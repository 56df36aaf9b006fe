import type { WriteRequest } from "@/api/api-connection"
import { ApiError } from "@/api/api-error"
import { createCoalescedTask } from "@/lib/async-tasks"

import { ignoreStorageError } from "./member-storage"
import { isUnsentCreate, type Operation } from "./operation"
import { findBlocker, listEarlierSnags } from "./ordering"
import type { PushContext } from "./push-context"
import {
  acknowledgeRetraction,
  canRetract,
  getRetractionId,
  setRetractionStatus,
} from "./retraction"

const METHODS: Record<Operation["kind"], WriteRequest["method"]> = {
  create: "POST",
  action: "POST",
  update: "PATCH",
  delete: "DELETE",
}

/**
 * Sends one operation at a time, once its files are uploaded and nothing blocks it. Until then, it
 * sends the operation's retraction.
 */
export class RecordLoop {
  readonly sendOperations = createCoalescedTask(() => this.sendReadyOperations())

  constructor(
    private readonly context: PushContext,
    private readonly requestPull: () => void,
  ) {}

  private async sendReadyOperations(): Promise<void> {
    let isServerReachable = false
    for (let operation = this.findReady(); operation; operation = this.findReady()) {
      const isRetracting = !this.isReady(operation)
      try {
        if (isRetracting) await this.attemptRetraction(operation)
        else isServerReachable = await this.attemptOperation(operation, isServerReachable)
      } catch (error) {
        ignoreStorageError(error)
        const requestId = isRetracting ? getRetractionId(operation) : operation.id
        this.context.retryPolicy.recordStorageError(requestId)
      }
    }
  }

  private findReady(): Operation | undefined {
    return this.context.outbox.operations.find(
      (operation) => this.isReady(operation) || this.isRetractionReady(operation),
    )
  }

  private isReady(operation: Operation): boolean {
    const { outbox, isOnline } = this.context
    return (
      isOnline() &&
      this.isActive(operation) &&
      operation.files.every((file) => file.isUploaded) &&
      !findBlocker(operation, outbox.operations) &&
      // The server numbers snags in order of arrival.
      !listEarlierSnags(operation, outbox.operations).some((snag) => this.isProgressing(snag))
    )
  }

  private isActive({ id, status }: Operation): boolean {
    return status === "pending" && !this.context.retryPolicy.isDelayed(id)
  }

  /** False if `operation`, or one that it waits for, has failed or is in a retry delay. */
  private isProgressing(operation: Operation): boolean {
    const blocker = findBlocker(operation, this.context.outbox.operations)
    return this.isActive(operation) && (!blocker || this.isProgressing(blocker))
  }

  private isRetractionReady(operation: Operation): boolean {
    const { outbox, retryPolicy, isOnline } = this.context
    return (
      isOnline() &&
      canRetract(operation, outbox.operations) &&
      !retryPolicy.isDelayed(getRetractionId(operation))
    )
  }

  private async attemptRetraction(operation: Operation): Promise<void> {
    const { api, outbox, retryPolicy } = this.context
    const { id, path } = operation
    const idempotencyKey = getRetractionId(operation)
    await outbox.updateOperation(id, (current) => setRetractionStatus(current, "sent"))
    const body = outbox.findOperation(id)?.retraction?.body
    // The operation was discarded before that write.
    if (!body) return
    try {
      await api.sendWrite({ method: METHODS.update, path, body, idempotencyKey })
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      if (error.kind !== "refused") return retryPolicy.recordRetractionError(idempotencyKey)
      return outbox.updateOperation(id, (current) => setRetractionStatus(current, "refused"))
    }
    await outbox.updateOperation(id, acknowledgeRetraction)
    this.requestPull()
  }

  /** Returns whether the attempt ended without an error. */
  private async attemptOperation(
    operation: Operation,
    isServerReachable: boolean,
  ): Promise<boolean> {
    const { api } = this.context
    try {
      // A create that may have been sent can no longer be corrected in place, and the system does
      // not report every loss of signal. So the connection is probed with a request that is safe.
      if (isUnsentCreate(operation) && !isServerReachable) await api.client.GET("/health")
      const claimed = await this.claimOperation(operation.id)
      if (!claimed) return false
      const { id, kind, path, body } = claimed
      await api.sendWrite({ method: METHODS[kind], path, body, idempotencyKey: id })
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      await this.handleError(operation, error)
      return false
    }
    await this.acknowledgeOperation(operation.id)
    return true
  }

  /** Marks the operation as sent and returns its current content, unless it is no longer ready. */
  private claimOperation(operationId: string): Promise<Operation | null> {
    const { outbox } = this.context
    return outbox.editOperations(async (editor) => {
      const operation = outbox.findOperation(operationId)
      if (!operation || !this.isReady(operation)) return null
      if (!operation.mayBeApplied)
        await editor.replaceOperation({ ...operation, mayBeApplied: true })
      return operation
    })
  }

  private async handleError({ id, kind }: Operation, error: ApiError): Promise<void> {
    const { outbox, retryPolicy } = this.context
    if (kind === "delete" && error.code === "not_found") {
      await this.acknowledgeOperation(id)
    } else if (error.code === "media_missing") {
      // This counts as an attempt, which bounds the repeats if uploading again does not help.
      await retryPolicy.recordError(id, new ApiError("transient", error.code))
      await outbox.updateOperation(id, requeueFiles)
    } else {
      await retryPolicy.recordError(id, error)
      if (error.kind === "refused") this.requestPull()
    }
  }

  private async acknowledgeOperation(operationId: string): Promise<void> {
    await this.context.outbox.updateOperation(operationId, (operation) => ({
      ...operation,
      status: "acknowledged",
    }))
    this.requestPull()
  }
}

function requeueFiles(operation: Operation): Operation {
  return { ...operation, files: operation.files.map((file) => ({ ...file, isUploaded: false })) }
}
