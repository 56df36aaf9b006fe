import { Directory, File, FileMode, Paths, UploadType } from "expo-file-system"

export interface UploadRequest {
  url: string
  headers: Record<string, string>
  fields: Record<string, string>
  signal: AbortSignal
  onProgress: (fraction: number) => void
}

export interface HttpResult {
  status: number
  headers: Headers
  body: string
}

export interface FileSample {
  byteCount: number
  header: Uint8Array
}

/** Writes to a temporary file, so that an interrupted download is never found as complete. */
export interface DownloadWriter {
  writeBytes(bytes: Uint8Array<ArrayBuffer>): void
  commitFile(): Promise<void>
  discardFile(): Promise<void>
}

/**
 * Files that survive restarts. A `path` is relative to the document directory, because an iOS
 * update changes that directory's absolute path. A `downloadPath` is relative to the download
 * cache, which the system can purge.
 */
export interface FileStore {
  getUri(path: string): string
  hasFile(path: string): boolean
  /** Moves a picker's or encoder's output out of the cache, which the system can purge. */
  importFile(sourceUri: string, path: string): Promise<void>
  removeFile(path: string): Promise<void>
  listFiles(directory: string): Promise<string[]>
  countBytes(directory: string): Promise<number>
  /** Sends a multipart form with the file as its `file` field. Resolves for any HTTP status. */
  uploadFile(path: string, request: UploadRequest): Promise<HttpResult>
  /** Reads the size and the first `headerLength` bytes of a picker's output. */
  readSample(sourceUri: string, headerLength: number): Promise<FileSample>
  /** Returns the URI of a complete download, or null. */
  findDownload(downloadPath: string): string | null
  createDownload(downloadPath: string): DownloadWriter
  /** Gives a file that has not been uploaded a download's name, and returns the copy's URI. */
  copyToDownloads(path: string, downloadPath: string): Promise<string>
  removeDownloads(): Promise<void>
}

const DOWNLOAD_DIRECTORY = "downloads"

function getFile(path: string): File {
  return new File(Paths.document, path)
}

function getDownloadFile(downloadPath: string): File {
  return new File(Paths.cache, DOWNLOAD_DIRECTORY, downloadPath)
}

function createPartialFile(downloadPath: string): File {
  const file = getDownloadFile(`${downloadPath}.part`)
  file.create({ intermediates: true, overwrite: true })
  return file
}

let hasRemovedStaleUploadBodies = false

/** On iOS each upload's body is copied to this cache directory, and a killed process leaves it. */
function removeStaleUploadBodies(): void {
  if (hasRemovedStaleUploadBodies) return
  hasRemovedStaleUploadBodies = true
  const directory = new Directory(Paths.cache, "uploads")
  if (directory.exists) directory.delete()
}

export const deviceFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,

  async importFile(sourceUri, path) {
    const destination = getFile(path)
    destination.parentDirectory.create({ intermediates: true, idempotent: true })
    await new File(sourceUri).move(destination, { overwrite: true })
  },

  async removeFile(path) {
    const file = getFile(path)
    if (file.exists) file.delete()
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath)
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : []
  },

  async countBytes(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath)
    return directory.exists ? (directory.size ?? 0) : 0
  },

  async uploadFile(path, { url, headers, fields, signal, onProgress }) {
    removeStaleUploadBodies()
    const result = await getFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      parameters: fields,
      headers,
      signal,
      // An iOS background session waits for a connection instead of failing without one.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    })
    return { ...result, headers: new Headers(result.headers) }
  },

  async readSample(sourceUri, headerLength) {
    const file = new File(sourceUri)
    if (file.size === 0) return { byteCount: 0, header: new Uint8Array() }
    const handle = file.open(FileMode.ReadOnly)
    try {
      return { byteCount: file.size, header: handle.readBytes(Math.min(headerLength, file.size)) }
    } finally {
      handle.close()
    }
  },

  findDownload(downloadPath) {
    const file = getDownloadFile(downloadPath)
    return file.exists ? file.uri : null
  },

  createDownload(downloadPath) {
    const file = createPartialFile(downloadPath)
    const handle = file.open(FileMode.WriteOnly)
    return {
      writeBytes: (bytes) => handle.writeBytes(bytes),
      async commitFile() {
        handle.close()
        await file.move(getDownloadFile(downloadPath), { overwrite: true })
      },
      async discardFile() {
        file.delete()
        handle.close()
      },
    }
  },

  async copyToDownloads(path, downloadPath) {
    const file = createPartialFile(downloadPath)
    const destination = getDownloadFile(downloadPath)
    await getFile(path).copy(file, { overwrite: true })
    await file.move(destination, { overwrite: true })
    return destination.uri
  },

  async removeDownloads() {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY)
    if (directory.exists) directory.delete()
  },
}
