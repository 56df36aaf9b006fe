import { createStore } from "zustand/vanilla"

import type { ApiConnection } from "@/api/api-connection"
import { ApiError } from "@/api/api-error"
import type { Records } from "@/api/types"
import type { FileStore } from "@/services/file-store"

/** The server renders a page on its first request, and allows that 60 seconds. */
const PAGE_TIMEOUT_MS = 90_000

export type PagedRevision = Pick<Records["drawingRevision"], "id" | "drawingId" | "pageCount">

export interface Page {
  revision: PagedRevision
  pageNumber: number
}

export function getPageFileName({ revision, pageNumber }: Page): string {
  return `${revision.id}_${pageNumber}.webp`
}

export function getRevisionId(fileName: string): string {
  return fileName.slice(0, fileName.lastIndexOf("_"))
}

export function listPages(revision: PagedRevision): Page[] {
  return Array.from({ length: revision.pageCount }, (_, index) => ({
    revision,
    pageNumber: index + 1,
  }))
}

export function hasAllPages(fileNames: ReadonlySet<string>, revision: PagedRevision): boolean {
  return listPages(revision).every((page) => fileNames.has(getPageFileName(page)))
}

/** One member's page images. They are documents, because the system can purge the cache. */
export class PageFiles {
  readonly store = createStore<{ fileNames: ReadonlySet<string> }>(() => ({ fileNames: new Set() }))
  private readonly directory: string
  private readonly activeDownloads = new Map<string, Promise<void>>()
  private abortController = new AbortController()

  constructor(
    private readonly fileStore: FileStore,
    private readonly api: ApiConnection,
    memberId: string,
  ) {
    this.directory = `pages/${memberId}`
  }

  get fileNames(): ReadonlySet<string> {
    return this.store.getState().fileNames
  }

  async loadFileNames(): Promise<void> {
    const paths = await this.fileStore.listFiles(this.directory)
    const fileNames = new Set(paths.map((path) => path.slice(this.directory.length + 1)))
    this.store.setState({ fileNames })
  }

  getUri(page: Page): string {
    return this.fileStore.getUri(this.getPath(getPageFileName(page)))
  }

  countBytes(): Promise<number> {
    return this.fileStore.countBytes(this.directory)
  }

  /** Concurrent calls for one page share a request. Rejects with an `ApiError`. */
  downloadPage(page: Page): Promise<void> {
    const fileName = getPageFileName(page)
    const download =
      this.activeDownloads.get(fileName) ??
      this.transferPage(page, fileName).finally(() => this.activeDownloads.delete(fileName))
    this.activeDownloads.set(fileName, download)
    return download
  }

  async removeFiles(removedNames: string[]): Promise<void> {
    if (removedNames.length === 0) return
    const paths = removedNames.map((fileName) => this.getPath(fileName))
    await Promise.allSettled(paths.map((path) => this.fileStore.removeFile(path)))
    const fileNames = new Set(this.fileNames)
    removedNames.forEach((fileName) => fileNames.delete(fileName))
    this.store.setState({ fileNames })
  }

  /** Cancels the downloads in flight first, so that none of them stores a file afterwards. */
  async removeAllFiles(): Promise<void> {
    this.abortController.abort()
    this.abortController = new AbortController()
    await Promise.allSettled(this.activeDownloads.values())
    await this.loadFileNames()
    await this.removeFiles([...this.fileNames])
  }

  private async transferPage({ revision, pageNumber }: Page, fileName: string): Promise<void> {
    const uri = await this.api.downloadFile({
      path: `/drawings/${revision.drawingId}/revisions/${revision.id}/pages/${pageNumber}`,
      downloadPath: `pages/${fileName}`,
      signal: this.abortController.signal,
      timeoutMs: PAGE_TIMEOUT_MS,
    })
    await this.fileStore.importFile(uri, this.getPath(fileName)).catch(() => {
      throw new ApiError("refused", "download_not_stored")
    })
    this.store.setState({ fileNames: new Set(this.fileNames).add(fileName) })
  }

  private getPath(fileName: string): string {
    return `${this.directory}/${fileName}`
  }
}
