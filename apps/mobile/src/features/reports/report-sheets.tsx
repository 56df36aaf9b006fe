import type { ReactNode } from "react"
import { View } from "react-native"

import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { DownloadSheet } from "@/features/downloads/download-sheet"

import { OmittedChangesSheet } from "./omitted-changes-sheet"
import type { ReportSharing } from "./use-report-sharing"

/** Shows the current step of `reports`: the unsynced changes, the progress or the failure. */
export function ReportSheets({ reports }: { reports: ReportSharing }): ReactNode {
  const { request, download, dismissRequest } = reports
  if (!request) return null
  const downloadReport = (): void => reports.downloadReport(request)
  if (reports.isConfirming) {
    return (
      <OmittedChangesSheet
        request={request}
        operations={reports.omittedOperations}
        onConfirm={downloadReport}
        onClose={dismissRequest}
      />
    )
  }
  if (!download.errorMessage) return <DownloadSheet download={download} />
  return (
    <Sheet title={request.title} onClose={dismissRequest}>
      <View className="gap-3">
        <ErrorBanner message={download.errorMessage} />
        <Button label="Try again" onPress={downloadReport} />
      </View>
    </Sheet>
  )
}
