import createClient, { type Client } from "openapi-fetch"

import type { HttpResult } from "@/services/file-store"
import type { Services } from "@/services/services"

import { ApiError, findResponseError } from "./api-error"
import { type DownloadRequest, storeResponseBody } from "./download"
import type { paths } from "./schema"
import type { OwnerType, VariantWidth } from "./types"

const INACTIVITY_TIMEOUT_MS = 30_000

export type ApiServices = Pick<Services, "apiUrl" | "clock" | "fileStore" | "network">

export interface WriteRequest {
  method: "POST" | "PATCH" | "DELETE"
  path: string
  body: object | null
  idempotencyKey: string
}

export interface MediaUpload {
  mediaId: string
  ownerType: OwnerType
  ownerId: string
  path: string
  signal?: AbortSignal
  onProgress: (fraction: number) => void
}

export interface RemoteImageSource {
  uri: string
  headers: Record<string, string>
  cacheKey: string
}

type Transfer = (signal: AbortSignal, restartTimeout: () => void) => Promise<HttpResult>
type TransferOptions = Pick<DownloadRequest, "signal" | "timeoutMs">

/** The API for one session token. Every call has a timeout and rejects with an `ApiError`. */
export class ApiConnection {
  readonly client: Client<paths>
  readonly headers: Record<string, string>
  private readonly activeControllers = new Set<AbortController>()
  private isClosed = false

  constructor(
    private readonly services: ApiServices,
    token: string | null,
    private readonly onError?: (error: ApiError) => void,
  ) {
    this.headers = token ? { Authorization: `Bearer ${token}` } : {}
    this.client = createClient<paths>({
      baseUrl: services.apiUrl,
      headers: this.headers,
      fetch: (request) => this.sendRequest(request),
    })
  }

  async sendWrite({ method, path, body, idempotencyKey }: WriteRequest): Promise<void> {
    const headers = {
      ...this.headers,
      "Content-Type": "application/json",
      "Idempotency-Key": idempotencyKey,
    }
    const init = { method, headers, body: body ? JSON.stringify(body) : undefined }
    await this.sendRequest(new Request(this.services.apiUrl + path, init))
  }

  async uploadMedia(upload: MediaUpload): Promise<void> {
    const { mediaId, ownerType, ownerId, path, onProgress } = upload
    const transfer: Transfer = (signal, restartTimeout) =>
      this.services.fileStore.uploadFile(path, {
        url: `${this.services.apiUrl}/media`,
        headers: this.headers,
        fields: { id: mediaId, ownerType, ownerId },
        signal,
        onProgress(fraction) {
          restartTimeout()
          onProgress(fraction)
        },
      })
    await this.runTransfer(transfer, upload)
  }

  /** Streams an authenticated GET into the download cache, and returns the file's URI. */
  async downloadFile(download: DownloadRequest): Promise<string> {
    const { apiUrl, fileStore, network } = this.services
    const { path, downloadPath, onProgress } = download
    await this.runTransfer(async (signal, restartTimeout) => {
      const request = new Request(apiUrl + path, { headers: this.headers })
      const response = await network.fetch(request, { signal })
      const result = { status: response.status, headers: response.headers, body: "" }
      if (!response.ok) return { ...result, body: await response.text() }
      // A captive portal's page must not be cached as the file.
      if (findResponseError(result)) return result
      await storeResponseBody(fileStore, response, downloadPath, (fraction) => {
        restartTimeout()
        onProgress?.(fraction)
      })
      return result
    }, download)
    const uri = fileStore.findDownload(downloadPath)
    if (!uri) throw new ApiError("refused", "download_not_stored")
    return uri
  }

  /** Without `width`, the source is the full-size file. */
  getImageSource(mediaId: string, width?: VariantWidth): RemoteImageSource {
    return {
      uri: `${this.services.apiUrl}/media/${mediaId}${width ? `?width=${width}` : ""}`,
      headers: this.headers,
      cacheKey: `${mediaId}-${width ?? "full"}`,
    }
  }

  /** Aborts the requests in flight and refuses later ones. */
  close(): void {
    this.isClosed = true
    this.activeControllers.forEach((controller) => controller.abort())
  }

  private async sendRequest(request: Request): Promise<Response> {
    const { status, body } = await this.runTransfer(async (signal) => {
      const response = await this.services.network.fetch(request, { signal })
      const text = await response.text()
      // On Android, `text()` resolves with a partial body when the connection drops.
      if (response.ok && text) JSON.parse(text)
      return { status: response.status, headers: response.headers, body: text }
    })
    return new Response(body || null, { status })
  }

  private async runTransfer(
    transfer: Transfer,
    { signal, timeoutMs = INACTIVITY_TIMEOUT_MS }: TransferOptions = {},
  ): Promise<HttpResult> {
    if (this.isClosed) throw new ApiError("offline", "offline")
    if (signal?.aborted) throw new ApiError("refused", "cancelled")
    const controller = new AbortController()
    const abortTransfer = (): void => controller.abort()
    const startTimeout = (): (() => void) =>
      this.services.clock.startTimer(timeoutMs, abortTransfer)
    signal?.addEventListener("abort", abortTransfer)
    let cancelTimeout = startTimeout()
    this.activeControllers.add(controller)

    let error: ApiError | null
    try {
      const response = transfer(controller.signal, () => {
        cancelTimeout()
        cancelTimeout = startTimeout()
      })
      // On iOS, a body that fails before its first read never settles, even after an abort.
      const result = await Promise.race([response, rejectOnAbort(controller.signal)])
      error = findResponseError(result)
      if (!error) return result
    } catch (cause) {
      if (cause instanceof ApiError) throw cause
      if (signal?.aborted) throw new ApiError("refused", "cancelled")
      // Expo's network errors and aborts share one type, so only the signal tells them apart.
      const isTimeout = controller.signal.aborted && !this.isClosed
      error = isTimeout ? new ApiError("transient", "timeout") : new ApiError("offline", "offline")
    } finally {
      cancelTimeout()
      signal?.removeEventListener("abort", abortTransfer)
      this.activeControllers.delete(controller)
    }
    if (!this.isClosed) this.onError?.(error)
    throw error
  }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("The signal was aborted"))),
  )
}

/** Returns the body of a `client` call. An error response has already rejected. */
export async function readBody<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await call
  if (data === undefined) throw new ApiError("transient", "server_error")
  return data
}
