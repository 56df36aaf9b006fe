import { useNavigation } from "@react-navigation/native"
import Files from "lucide-react-native/icons/files"
import Upload from "lucide-react-native/icons/upload"
import { type ReactNode, useMemo, useState } from "react"
import { View } from "react-native"

import { ListToolbar } from "@/components/layout/list-toolbar"
import { ScreenList } from "@/components/layout/screen-list"
import { Banner, ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { TextField } from "@/components/ui/text-field"
import { DownloadStatus } from "@/features/offline-drawings/download-status"
import { AfterFirstDownload } from "@/features/workspace/first-download"
import { useRefresh } from "@/features/workspace/use-sync-status"
import { formatCount } from "@/lib/text"

import { DrawingRow } from "./drawing-row"
import { filterDrawings, formatDrawingCounts, isListed } from "./drawing-rules"
import { SHEET_ILLUSTRATION } from "./revision-thumbnail"
import { useDrawings } from "./use-drawings"
import { usePickDrawings, useSetValues } from "./use-set-draft"

const MAX_DRAWINGS_WITHOUT_SEARCH = 8

export function DrawingsTab({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation()
  const allDrawings = useDrawings(projectId)
  const drawings = useMemo(() => allDrawings.filter(isListed), [allDrawings])
  const pick = usePickDrawings({ projectId })
  const unissuedCount = useSetValues(projectId).entries.length
  const [query, setQuery] = useState("")
  const matches = useMemo(() => filterDrawings(drawings, query), [drawings, query])
  const uploadButtonProps = { glyph: Upload, isBusy: pick.isPending, onPress: () => pick.run() }

  const header = (
    <View className="gap-3 pb-1 pt-1">
      {drawings.length > 0 && (
        <ListToolbar summary={formatDrawingCounts(drawings)}>
          <Button
            label="Upload revision"
            variant="secondary"
            size="compact"
            {...uploadButtonProps}
          />
        </ListToolbar>
      )}
      <DownloadStatus projectId={projectId} drawings={drawings} />
      {unissuedCount > 0 && (
        <Banner
          tone="warning"
          glyph={Files}
          message={`${formatCount(unissuedCount, "sheet is", "sheets are")} waiting to be issued.`}
          onPress={() => navigation.navigate("DrawingSet", { projectId })}
        />
      )}
      <ErrorBanner message={pick.errorMessage} />
      {(drawings.length > MAX_DRAWINGS_WITHOUT_SEARCH || query !== "") && (
        <TextField
          label="Find a drawing"
          placeholder="Sheet number or title"
          value={query}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setQuery}
        />
      )}
    </View>
  )
  const emptyState =
    drawings.length > 0 ? (
      <EmptyState
        illustration={SHEET_ILLUSTRATION}
        title="No drawings match"
        message="Try another sheet number or title."
      >
        <Button label="Clear search" variant="secondary" onPress={() => setQuery("")} />
      </EmptyState>
    ) : (
      <AfterFirstDownload shape="row">
        <EmptyState
          illustration={SHEET_ILLUSTRATION}
          title="No drawings yet"
          message="Pick one sheet or a whole set, as PDFs or images, to show the client."
        >
          <Button label="Upload drawings" {...uploadButtonProps} />
        </EmptyState>
      </AfterFirstDownload>
    )

  return (
    <ScreenList
      data={matches}
      renderItem={({ item }) => <DrawingRow summary={item} />}
      onRefresh={useRefresh()}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  )
}
