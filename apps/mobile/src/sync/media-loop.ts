import { createStore } from "zustand/vanilla"

import { ApiError } from "@/api/api-error"
import type { FileStore } from "@/services/file-store"

import { ignoreStorageError } from "./member-storage"
import type { LocalFile, Operation } from "./operation"
import type { PushContext } from "./push-context"

/** A second upload keeps the link busy while the server processes the first. */
const MAX_CONCURRENT_UPLOADS = 2

/** Uploads the files of pending operations, oldest first. */
export class MediaLoop {
  /** The sent fraction of each upload in flight, by media id. */
  readonly progressStore = createStore<Record<string, number>>(() => ({}))
  private readonly activeUploads = new Map<string, Promise<void>>()
  private readonly abortControllers = new Map<string, AbortController>()

  constructor(
    private readonly context: PushContext,
    private readonly fileStore: FileStore,
  ) {}

  startUploads(): void {
    const { outbox, retryPolicy, isOnline } = this.context
    this.abortRemovedUploads()
    if (!isOnline()) return
    for (const operation of outbox.operations) {
      if (operation.status !== "pending" || retryPolicy.isDelayed(operation.id)) continue
      for (const file of operation.files) {
        if (this.activeUploads.size >= MAX_CONCURRENT_UPLOADS) return
        if (!file.isUploaded && !this.activeUploads.has(file.mediaId)) {
          this.activeUploads.set(file.mediaId, this.runUpload(operation, file))
        }
      }
    }
  }

  async waitUntilIdle(): Promise<void> {
    while (this.activeUploads.size > 0) await Promise.all(this.activeUploads.values())
  }

  /** A discarded file would otherwise keep its upload slot, and a logo would take effect. */
  private abortRemovedUploads(): void {
    const { operations } = this.context.outbox
    for (const [mediaId, controller] of this.abortControllers) {
      const isQueued = operations.some(({ files }) =>
        files.some((file) => file.mediaId === mediaId),
      )
      if (!isQueued) controller.abort()
    }
  }

  private async runUpload(operation: Operation, file: LocalFile): Promise<void> {
    const controller = new AbortController()
    this.abortControllers.set(file.mediaId, controller)
    try {
      await this.uploadAndRecord(operation, file, controller.signal)
    } catch (error) {
      ignoreStorageError(error)
      this.context.retryPolicy.recordStorageError(operation.id)
    } finally {
      this.activeUploads.delete(file.mediaId)
      this.abortControllers.delete(file.mediaId)
      this.progressStore.setState(({ [file.mediaId]: _fraction, ...others }) => others, true)
    }
    this.startUploads()
  }

  private async uploadAndRecord(
    operation: Operation,
    file: LocalFile,
    signal: AbortSignal,
  ): Promise<void> {
    const { api, outbox, retryPolicy } = this.context
    try {
      if (!this.fileStore.hasFile(file.path)) throw new ApiError("refused", "file_missing")
      await api.uploadMedia({
        ...file,
        ownerId: operation.recordId,
        signal,
        onProgress: (fraction) => this.progressStore.setState({ [file.mediaId]: fraction }),
      })
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      return retryPolicy.recordError(operation.id, error, file.mediaId)
    }
    await outbox.updateOperation(operation.id, (current) => markUploaded(current, file.mediaId))
  }
}

function markUploaded(operation: Operation, mediaId: string): Operation {
  const files = operation.files.map((file) =>
    file.mediaId === mediaId ? { ...file, isUploaded: true } : file,
  )
  // Progress restores the attempts, except while a request that was already sent is repeated.
  return { ...operation, files, attemptCount: operation.mayBeApplied ? operation.attemptCount : 0 }
}
