import fs from "node:fs"

import { waitUntil } from "../wait"

const STEP_MS = 5_000

/** Shares a fixed bandwidth between a phone's uploads, in the time of its manual clock. */
export class ThrottledLink {
  startedMediaIds = []
  abortCount = 0
  maxUploadCount = 0
  uploadCount = 0
  requestCount = 0

  constructor(phone, bytesPerSecond) {
    this.phone = phone
    this.bytesPerStep = (bytesPerSecond * STEP_MS) / 1000
    const { uploadFile } = phone.fileStore
    const { fetch } = phone.network

    phone.fileStore.uploadFile = async (filePath, request) => {
      this.startedMediaIds.push(request.fields.id)
      this.uploadCount += 1
      this.maxUploadCount = Math.max(this.maxUploadCount, this.uploadCount)
      request.signal.addEventListener("abort", () => (this.abortCount += 1))
      await this.transmitFile(filePath, request)
      return uploadFile(filePath, request).finally(() => (this.uploadCount -= 1))
    }
    phone.network.fetch = async (request, init) => {
      this.requestCount += 1
      try {
        const response = await fetch(request, init)
        await response.clone().arrayBuffer()
        return response
      } finally {
        this.requestCount -= 1
      }
    }
  }

  async transmitFile(filePath, { onProgress, signal }) {
    const { size } = fs.statSync(this.phone.fileStore.getUri(filePath))
    let sentByteCount = 0
    while (sentByteCount < size && !signal.aborted) {
      await new Promise((resolve) => this.phone.clock.startTimer(STEP_MS, resolve))
      sentByteCount += this.bytesPerStep / this.uploadCount
      onProgress(Math.min(1, sentByteCount / size))
    }
  }

  /** The clock does not advance during a real request, which would otherwise time out. */
  advanceTimeUntil(predicate) {
    return waitUntil(() => {
      if (this.requestCount === 0) this.phone.clock.advanceTime(STEP_MS)
      return predicate()
    })
  }
}
