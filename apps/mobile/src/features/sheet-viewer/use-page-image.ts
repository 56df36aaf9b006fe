import { useEffect, useState } from "react"
import { useStore } from "zustand"

import { useSyncStatus } from "@/features/workspace/use-sync-status"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { getPageFileName, type Page } from "@/sync/page-files"

export interface PageImage {
  /** Null until the page is on this phone. */
  uri: string | null
  isOffline: boolean
  errorMessage: string | null
  reportDecodeError: () => void
  retryDownload: () => Promise<void>
}

export function usePageImage(page: Page): PageImage {
  const { revision, pageNumber } = page
  const { engine, pageDownloads, pageFiles } = useWorkspace()
  const fileName = getPageFileName(page)
  const isStored = useStore(pageFiles.store, ({ fileNames }) => fileNames.has(fileName))
  const failure = useStore(pageDownloads.store, ({ failures }) => failures.get(fileName) ?? null)
  const isOffline = useSyncStatus().connection === "offline"
  const [undecodableName, setUndecodableName] = useState<string | null>(null)
  const hasDecodeError = undecodableName === fileName

  // It runs again after a reconnect, a retry or the removal of the file.
  useEffect(() => {
    void pageDownloads.loadViewedPage({ revision, pageNumber })
  }, [pageDownloads, revision, pageNumber, isOffline, failure, isStored])

  async function retryDownload(): Promise<void> {
    // Decoding can also fail for lack of memory, so offline the only copy is decoded again.
    if (hasDecodeError && !isOffline) await pageFiles.removeFiles([fileName])
    setUndecodableName(null)
    pageDownloads.retryDownloads()
    await engine.syncNow()
  }

  return {
    uri: isStored && !hasDecodeError ? pageFiles.getUri(page) : null,
    isOffline,
    errorMessage: hasDecodeError ? "This phone couldn't display it." : failure,
    reportDecodeError: () => setUndecodableName(fileName),
    retryDownload,
  }
}
