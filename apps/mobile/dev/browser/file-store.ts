import { del, entries, set } from "idb-keyval"

import type { FileStore } from "@/services/file-store"

const MIME_TYPES: Record<string, string> = {
  jpg: "image/jpeg",
  pdf: "application/pdf",
  png: "image/png",
  webp: "image/webp",
  zip: "application/zip",
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}

/** Keeps files in IndexedDB, so that drafts and the outbox survive a reload. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const storedBlobs = await entries<string, Blob>()
  const urisByPath = new Map(storedBlobs.map(([path, blob]) => [path, URL.createObjectURL(blob)]))
  const getUri = (path: string): string => urisByPath.get(path) ?? ""
  const downloadUris = new Map<string, string>()

  function storeDownload(downloadPath: string, parts: BlobPart[]): string {
    const type = MIME_TYPES[downloadPath.split(".").at(-1) ?? ""]
    const uri = URL.createObjectURL(new Blob(parts, { type }))
    downloadUris.set(downloadPath, uri)
    return uri
  }

  return {
    getUri,
    hasFile: (path) => urisByPath.has(path),

    async importFile(sourceUri, path) {
      const blob = await readBlob(sourceUri)
      await set(path, blob)
      urisByPath.set(path, URL.createObjectURL(blob))
    },

    async removeFile(path) {
      urisByPath.delete(path)
      await del(path)
    },

    async listFiles(directory) {
      return [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`))
    },

    async countBytes(directory) {
      const files = (await entries<string, Blob>()).filter(([path]) =>
        path.startsWith(`${directory}/`),
      )
      return files.reduce((byteCount, [, blob]) => byteCount + blob.size, 0)
    },

    async uploadFile(path, { url, headers, fields, signal, onProgress }) {
      const body = new FormData()
      Object.entries(fields).forEach(([name, value]) => body.append(name, value))
      body.append("file", await readBlob(getUri(path)))
      onProgress(0)
      const response = await fetch(url, { method: "POST", headers, body, signal })
      return { status: response.status, headers: response.headers, body: await response.text() }
    },

    async readSample(sourceUri, headerLength) {
      const blob = await readBlob(sourceUri)
      const header = new Uint8Array(await blob.slice(0, headerLength).arrayBuffer())
      return { byteCount: blob.size, header }
    },

    findDownload: (downloadPath) => downloadUris.get(downloadPath) ?? null,

    createDownload(downloadPath) {
      const parts: BlobPart[] = []
      return {
        writeBytes: (bytes) => void parts.push(bytes),
        commitFile: async () => void storeDownload(downloadPath, parts),
        discardFile: async () => void parts.splice(0),
      }
    },

    async copyToDownloads(path, downloadPath) {
      return storeDownload(downloadPath, [await readBlob(getUri(path))])
    },

    async removeDownloads() {
      downloadUris.forEach((uri) => URL.revokeObjectURL(uri))
      downloadUris.clear()
    },
  }
}
