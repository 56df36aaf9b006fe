import type { FileStore } from "@/services/file-store"

import { ApiError } from "./api-error"

export interface DownloadOptions {
  /** Aborting it rejects the download with the code `cancelled`. */
  signal?: AbortSignal
  /** `fraction` stays 0 for a response without a length. */
  onProgress?: (fraction: number) => void
}

export interface DownloadRequest extends DownloadOptions {
  /** The API path, as in `/media/<id>`. */
  path: string
  /** The destination in the download cache: an id, a slash and a name from `buildFileName`. */
  downloadPath: string
  /** The inactivity timeout, for a file that the server takes long to prepare. */
  timeoutMs?: number
}

/** Streams the body of `response` into the download cache, one chunk in memory at a time. */
export async function storeResponseBody(
  fileStore: FileStore,
  response: Response,
  downloadPath: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const reader = response.body?.getReader()
  if (!reader) throw new ApiError("transient", "server_error")
  const totalByteCount = Number(response.headers.get("Content-Length")) || Infinity
  const writer = await runStorageStep(() => fileStore.createDownload(downloadPath))
  try {
    let byteCount = 0
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      const bytes = chunk.value
      await runStorageStep(() => writer.writeBytes(bytes))
      byteCount += bytes.length
      onProgress(Math.min(byteCount / totalByteCount, 1))
    }
    // On Android, a body that fails before its first read ends without an error.
    if (byteCount < totalByteCount && hasDecodedLength(response))
      throw new Error(`The body ended at byteCount=${byteCount} of ${totalByteCount}`)
    await runStorageStep(() => writer.commitFile())
  } catch (error) {
    await Promise.allSettled([reader.cancel(), writer.discardFile()])
    throw error
  }
}

function hasDecodedLength({ headers }: Response): boolean {
  return headers.has("Content-Length") && !headers.has("Content-Encoding")
}

/** Keeps a full disk from being reported as a lost connection. */
async function runStorageStep<Result>(step: () => Result): Promise<Awaited<Result>> {
  try {
    return await step()
  } catch {
    throw new ApiError("refused", "download_not_stored")
  }
}
