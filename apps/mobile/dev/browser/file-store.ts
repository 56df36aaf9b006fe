import { del, entries, set } from "idb-keyval"

import type { FileStore } from "@/services/file-store"

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}

/** Keeps files in IndexedDB, so that drafts and the outbox survive a reload. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const storedBlobs = await entries<string, Blob>()
  const urisByPath = new Map(storedBlobs.map(([path, blob]) => [path, URL.createObjectURL(blob)]))
  const getUri = (path: string): string => urisByPath.get(path) ?? ""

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

    async uploadFile(path, { url, headers, fields, signal, onProgress }) {
      const body = new FormData()
      Object.entries(fields).forEach(([name, value]) => body.append(name, value))
      body.append("file", await readBlob(getUri(path)))
      onProgress(0)
      const response = await fetch(url, { method: "POST", headers, body, signal })
      return { status: response.status, headers: response.headers, body: await response.text() }
    },
  }
}
