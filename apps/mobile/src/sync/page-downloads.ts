import { createStore } from "zustand/vanilla"

import { ApiError } from "@/api/api-error"
import type { RecordType } from "@/api/types"
import { createCoalescedTask } from "@/lib/async-tasks"

import { getPageFileName, getRevisionId, listPages, type Page, type PageFiles } from "./page-files"
import { findRetainedRevisionIds, listRequiredRevisions } from "./page-retention"
import type { RecordView } from "./record-view"
import type { SyncEngine } from "./sync-engine"

const OBSERVED_TYPES: RecordType[] = ["project", "drawing", "drawingRevision", "snag"]

/** Downloads the drawings of the projects that have been opened since launch, a page at a time. */
export class PageDownloads {
  /** Holds each failed page's error message under its file name. */
  readonly store = createStore<{ failures: ReadonlyMap<string, string> }>(() => ({
    failures: new Map(),
  }))
  /** Resolves once no page is ready to download and the obsolete ones are removed. */
  readonly processQueue = createCoalescedTask(async () => {
    await this.downloadMissingPages()
    await this.removeObsoletePages()
  })

  /** The most recently opened project comes first. */
  private projectIds: string[] = []
  private readonly viewedRevisionIds = new Set<string>()
  private isRunning = false
  private unsubscribers: (() => void)[] = []

  constructor(
    private readonly files: PageFiles,
    private readonly engine: SyncEngine,
    private readonly view: RecordView,
  ) {}

  start(): void {
    this.isRunning = true
    this.unsubscribers = [
      this.view.subscribe((recordType) => {
        if (OBSERVED_TYPES.includes(recordType)) void this.processQueue()
      }),
      this.engine.statusStore.subscribe(({ connection }, previous) => {
        if (connection === "online" && previous.connection !== "online") this.retryDownloads()
      }),
    ]
  }

  stop(): void {
    this.isRunning = false
    this.unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe())
  }

  enqueueProject(projectId: string): void {
    this.projectIds = [...new Set([projectId, ...this.projectIds])]
    this.retryDownloads()
  }

  retryDownloads(): void {
    this.store.setState({ failures: new Map() })
    void this.processQueue()
  }

  /** Downloads a page that is on screen ahead of the queue, and retains it until the next launch. */
  async loadViewedPage(page: Page): Promise<void> {
    this.viewedRevisionIds.add(page.revision.id)
    if (this.isMissing(page)) await this.attemptDownload(page)
  }

  /** Empties the queue and removes every page. A project downloads again when it is next opened. */
  clearDownloads(): Promise<void> {
    this.projectIds = []
    return this.files.removeAllFiles()
  }

  private async downloadMissingPages(): Promise<void> {
    while (this.isRunning && this.engine.statusStore.getState().connection === "online") {
      // Uploads hold the only copy of the user's work, so they get the bandwidth first.
      await this.engine.mediaLoop.waitUntilIdle()
      const [page] = this.listMissingPages()
      if (!page || !(await this.attemptDownload(page))) return
    }
  }

  /** Orders each project's pages by number, so that one long PDF delays no other drawing. */
  private listMissingPages(): Page[] {
    return this.projectIds.flatMap((projectId) =>
      listRequiredRevisions(this.view, projectId)
        .flatMap(listPages)
        .filter((page) => this.isMissing(page))
        .sort((first, second) => first.pageNumber - second.pageNumber),
    )
  }

  private isMissing(page: Page): boolean {
    const fileName = getPageFileName(page)
    return !this.files.fileNames.has(fileName) && !this.store.getState().failures.has(fileName)
  }

  /** Returns false if the connection or the session has ended. */
  private async attemptDownload(page: Page): Promise<boolean> {
    try {
      await this.files.downloadPage(page)
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      if (error.kind === "offline" || error.kind === "unauthorized") return false
      if (error.code !== "cancelled") this.recordFailure(page, error)
    }
    return true
  }

  private recordFailure(page: Page, { code, message }: ApiError): void {
    // On a full disk, every other page would be transferred only to fail too.
    const pages = code === "download_not_stored" ? [page, ...this.listMissingPages()] : [page]
    const failures = new Map(this.store.getState().failures)
    pages.forEach((failedPage) => failures.set(getPageFileName(failedPage), message))
    this.store.setState({ failures })
  }

  private async removeObsoletePages(): Promise<void> {
    const { fileNames } = this.files
    const { hasDownloaded } = this.engine.statusStore.getState()
    if (!this.isRunning || !hasDownloaded || fileNames.size === 0) return
    const retainedIds = findRetainedRevisionIds(this.view, fileNames, this.viewedRevisionIds)
    await this.files.removeFiles(
      [...fileNames].filter((fileName) => !retainedIds.has(getRevisionId(fileName))),
    )
  }
}
