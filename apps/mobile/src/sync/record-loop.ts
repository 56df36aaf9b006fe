import type { WriteRequest } from "@/api/api-connection"
import { ApiError } from "@/api/api-error"
import { createCoalescedTask } from "@/lib/async-tasks"

import { ignoreStorageError } from "./member-storage"
import { isUnsentCreate, type Operation } from "./operation"
import { findBlocker } from "./ordering"
import type { PushContext } from "./push-context"

const METHODS: Record<Operation["kind"], WriteRequest["method"]> = {
  create: "POST",
  action: "POST",
  update: "PATCH",
  delete: "DELETE",
}

/** Sends one operation at a time, once its files are uploaded and nothing blocks it. */
export class RecordLoop {
  readonly sendOperations = createCoalescedTask(() => this.sendReadyOperations())

  constructor(
    private readonly context: PushContext,
    private readonly requestPull: () => void,
  ) {}

  private async sendReadyOperations(): Promise<void> {
    let isServerReachable = false
    for (let operation = this.findReady(); operation; operation = this.findReady()) {
      try {
        isServerReachable = await this.attemptOperation(operation, isServerReachable)
      } catch (error) {
        ignoreStorageError(error)
        this.context.retryPolicy.recordStorageError(operation.id)
      }
    }
  }

  private findReady(): Operation | undefined {
    return this.context.outbox.operations.find((operation) => this.isReady(operation))
  }

  private isReady(operation: Operation): boolean {
    const { outbox, retryPolicy, isOnline } = this.context
    return (
      isOnline() &&
      operation.status === "pending" &&
      !retryPolicy.isDelayed(operation.id) &&
      operation.files.every((file) => file.isUploaded) &&
      !findBlocker(operation, outbox.operations)
    )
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
