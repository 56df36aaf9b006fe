import Upload from "lucide-react-native/icons/upload"
import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { useBottomClearance } from "@/components/layout/screen-list"
import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { DownloadSheet } from "@/features/downloads/download-sheet"
import { EarlierPinsBanner } from "@/features/sheet-viewer/revision-banners"
import { SyncBanner } from "@/features/uploads/sync-banner"
import { QuickVisitButton } from "@/features/visits/quick-visit-button"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { useRecord } from "@/features/workspace/use-records"
import type { ScreenProps } from "@/lib/routes"

import { CurrentRevision } from "./current-revision"
import { DrawingFailure } from "./drawing-failure"
import { DrawingMenu } from "./drawing-menu"
import type { DrawingSummary } from "./drawing-rules"
import { RevisionHistory } from "./revision-history"
import { SHEET_ILLUSTRATION } from "./revision-thumbnail"
import { useDrawingFailures } from "./use-drawing-failures"
import { useDrawing } from "./use-drawings"
import { useRevisionFiles } from "./use-revision-files"
import { usePickDrawings } from "./use-set-draft"

export function DrawingScreen({ route }: ScreenProps<"Drawing">): ReactNode {
  const summary = useDrawing(route.params.drawingId)
  return summary ? <DrawingDetails summary={summary} /> : <DeletedRecordScreen noun="drawing" />
}

function DrawingDetails({ summary }: { summary: DrawingSummary }): ReactNode {
  const { drawing, revisions, current } = summary
  const paddingBottom = useBottomClearance()
  const project = useRecord("project", drawing.projectId)
  const failures = useDrawingFailures(drawing.id)
  const files = useRevisionFiles(drawing)
  const pick = usePickDrawings({ projectId: drawing.projectId, drawing })
  const { errorMessage } = files.download
  const uploadButton = (
    <Button
      label="Upload revision"
      glyph={Upload}
      isBusy={pick.isPending}
      onPress={() => pick.run()}
    />
  )
  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={drawing.sheetNumber ?? drawing.title}
        subtitle={project?.name}
      >
        <DrawingMenu summary={summary} />
      </ScreenHeader>
      {failures.length === 0 && <SyncBanner recordId={drawing.id} className="mx-4 mb-3" />}
      {errorMessage !== null && (
        <View className="mx-4 mb-3">
          <ErrorBanner message={errorMessage} />
        </View>
      )}
      <ScrollView contentContainerStyle={{ gap: 12, paddingHorizontal: 16, paddingBottom }}>
        {failures.map((failure) => (
          <DrawingFailure key={failure.operation.id} {...failure} />
        ))}
        {current ? (
          <>
            <CurrentRevision title={drawing.title} revision={current} files={files} />
            <EarlierPinsBanner summary={summary} revisionId={current.id} />
            {uploadButton}
          </>
        ) : (
          <EmptyState
            illustration={SHEET_ILLUSTRATION}
            title={drawing.title}
            message="This drawing has no file yet, so your client doesn't see it."
          >
            {uploadButton}
          </EmptyState>
        )}
        <ErrorBanner message={pick.errorMessage} />
        <RevisionHistory revisions={revisions.slice(0, -1).reverse()} files={files} />
      </ScrollView>
      <QuickVisitButton projectId={drawing.projectId} />
      <DownloadSheet download={files.download} />
    </Screen>
  )
}
