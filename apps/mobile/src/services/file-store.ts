import { Directory, File, Paths, UploadType } from "expo-file-system"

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

/**
 * Files that survive restarts. A `path` is relative to the document directory, because an iOS
 * update changes that directory's absolute path.
 */
export interface FileStore {
  getUri(path: string): string
  hasFile(path: string): boolean
  /** Moves a picker's or encoder's output out of the cache, which the system can purge. */
  importFile(sourceUri: string, path: string): Promise<void>
  removeFile(path: string): Promise<void>
  listFiles(directory: string): Promise<string[]>
  /** Sends a multipart form with the file as its `file` field. Resolves for any HTTP status. */
  uploadFile(path: string, request: UploadRequest): Promise<HttpResult>
}

function getFile(path: string): File {
  return new File(Paths.document, path)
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

  async uploadFile(path, { url, headers, fields, signal, onProgress }) {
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
}
