import { useState } from "react"

import { type Download, useDownload } from "@/features/downloads/use-download"
import { useUnsyncedOperations } from "@/features/workspace/use-sync-status"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { useServices } from "@/services/services-context"
import type { Operation } from "@/sync/operation"

import { listOmittedOperations, type ReportRequest } from "./report-requests"

/** The server sends nothing while a report waits in its queue and compiles. */
const PREPARATION_TIMEOUT_MS = 5 * 60_000

export interface ReportSharing {
  /** Null unless a file is being confirmed or downloaded, or has failed. */
  request: ReportRequest | null
  isConfirming: boolean
  omittedOperations: Operation[]
  download: Download
  /** Asks first if the file would leave out unsynced changes. */
  shareReport: (request: ReportRequest) => void
  downloadReport: (request: ReportRequest) => void
  dismissRequest: () => void
}

export function useReportSharing(): ReportSharing {
  const { api } = useWorkspace()
  const { sharing } = useServices()
  const operations = useUnsyncedOperations()
  const download = useDownload()
  const [activeRequest, setActiveRequest] = useState<ReportRequest | null>(null)
  const [isConfirming, setIsConfirming] = useState(false)

  function downloadReport(request: ReportRequest): void {
    setActiveRequest(request)
    setIsConfirming(false)
    download.startDownload({
      title: request.title,
      loadFile: (options) =>
        api.downloadFile({
          ...options,
          path: request.path,
          downloadPath: `${request.subjectIds.at(-1)}/${request.fileName}`,
          timeoutMs: PREPARATION_TIMEOUT_MS,
        }),
      async onLoad(uri) {
        await sharing.shareFile(uri, request.mimeType)
        setActiveRequest(null)
      },
    })
  }

  function dismissRequest(): void {
    download.cancelDownload()
    setActiveRequest(null)
  }

  return {
    request: activeRequest,
    isConfirming,
    omittedOperations: activeRequest ? listOmittedOperations(activeRequest, operations) : [],
    download: { ...download, cancelDownload: dismissRequest },
    shareReport(request) {
      if (listOmittedOperations(request, operations).length === 0) return downloadReport(request)
      setActiveRequest(request)
      setIsConfirming(true)
    },
    downloadReport,
    dismissRequest,
  }
}
