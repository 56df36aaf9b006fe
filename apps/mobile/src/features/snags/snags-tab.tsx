import { useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import Plus from "lucide-react-native/icons/plus"
import Share from "lucide-react-native/icons/share"
import { type ReactNode, useMemo, useState } from "react"
import { View } from "react-native"

import { ScreenList } from "@/components/layout/screen-list"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Chips } from "@/components/ui/chips"
import { AfterFirstDownload } from "@/features/workspace/first-download"
import { useDraft } from "@/features/workspace/use-draft-form"
import { useProjectRecords } from "@/features/workspace/use-records"
import { useRefresh } from "@/features/workspace/use-sync-status"
import { useIsNarrowScreen } from "@/lib/use-is-narrow-screen"

import { SnagFilterBar } from "./snag-filter-bar"
import { DEFAULT_FILTERS, filterSnags } from "./snag-filters"
import { buildDraftName, hasSnagContent } from "./snag-form"
import { SnagProgress } from "./snag-progress"
import { SnagRow } from "./snag-row"
import { isOpen } from "./snag-rules"
import { SnagsEmptyState } from "./snags-empty-state"

export function SnagsTab({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation()
  const isNarrow = useIsNarrowScreen()
  const snags = useProjectRecords("snag", projectId)
  const [filters, setFilters] = useState(DEFAULT_FILTERS)
  const matches = useMemo(() => filterSnags(snags, filters), [snags, filters])
  const openCount = snags.filter(isOpen).length
  const openForm = (): void => navigation.navigate("NewSnag", { projectId })

  return (
    <ScreenList
      data={matches}
      renderItem={({ item }) => <SnagRow snag={item} />}
      onRefresh={useRefresh()}
      ListHeaderComponent={
        <View className="gap-2">
          <UnfinishedSnagBanner projectId={projectId} onPress={openForm} />
          {snags.length > 0 && (
            <>
              <View className="flex-row items-center gap-4">
                <View className="flex-1">
                  <SnagProgress snags={snags} />
                </View>
                <Button
                  label={isNarrow ? "Send" : "Send list"}
                  aria-label="Send snag list"
                  glyph={Share}
                  size="compact"
                  variant="secondary"
                  className="px-3.5"
                  onPress={() => navigation.navigate("SnagLists", { projectId })}
                />
              </View>
              <View className="-mb-1 flex-row flex-wrap justify-between gap-2">
                <Chips
                  label="Status"
                  choices={[
                    { value: "open", label: `Open ${openCount}` },
                    { value: "closed", label: `Closed ${snags.length - openCount}` },
                  ]}
                  value={filters.status}
                  onChange={(status) => setFilters({ ...filters, status, isOverdueOnly: false })}
                />
                <Button
                  label={isNarrow ? "New" : "New snag"}
                  aria-label="New snag"
                  glyph={Plus}
                  size="compact"
                  variant="secondary"
                  className="px-3.5"
                  onPress={openForm}
                />
              </View>
              <SnagFilterBar snags={snags} filters={filters} onChange={setFilters} />
            </>
          )}
        </View>
      }
      ListEmptyComponent={
        <AfterFirstDownload shape="row">
          <SnagsEmptyState
            hasSnags={snags.length > 0}
            filters={filters}
            onClearFilters={() => setFilters({ ...DEFAULT_FILTERS, status: filters.status })}
            onNewSnag={openForm}
          />
        </AfterFirstDownload>
      }
    />
  )
}

function UnfinishedSnagBanner({
  projectId,
  onPress,
}: {
  projectId: string
  onPress: () => void
}): ReactNode {
  if (!hasSnagContent(useDraft(buildDraftName("new", projectId)))) return null
  return <Banner glyph={Pencil} message="Continue your unfinished snag" onPress={onPress} />
}
