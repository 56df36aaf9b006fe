import { useRoute } from "@react-navigation/native"
import CloudOff from "lucide-react-native/icons/cloud-off"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import type { ReactNode } from "react"
import { View } from "react-native"

import { ListToolbar } from "@/components/layout/list-toolbar"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { ScreenList } from "@/components/layout/screen-list"
import { Banner, ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { DIMENSION_GUIDES, type Illustration } from "@/components/ui/line-drawing"
import { QuickVisitButton } from "@/features/visits/quick-visit-button"
import {
  useRefresh,
  useSyncStatus,
  useUnsyncedOperations,
} from "@/features/workspace/use-sync-status"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { useAction } from "@/lib/use-action"

import { UploadRow } from "./upload-row"

const CLOUD_ILLUSTRATION: Illustration = {
  outline: "M54 78a24 24 0 0 1 0-48a35 35 0 0 1 68-2a25 25 0 1 1 4 50zM75 49l11 11l21-23",
  guides: DIMENSION_GUIDES,
}

export function UploadsScreen(): ReactNode {
  const isInDrawer = useRoute().name !== "UploadQueue"
  const { recovery } = useWorkspace()
  const refresh = useRefresh()
  const isOffline = useSyncStatus().connection === "offline"
  const operations = useUnsyncedOperations()
  const failed = operations.filter(({ status }) => status === "failed")
  const pending = operations.filter(({ status }) => status === "pending")
  const counts = [
    failed.length > 0 && `${failed.length} failed`,
    pending.length > 0 && `${pending.length} pending`,
  ]

  const retryAll = useAction(async () => {
    for (const { id } of failed) await recovery.retryOperation(id)
    await refresh()
  })

  return (
    <Screen>
      <ScreenHeader leading={isInDrawer ? "menu" : "back"} title="Uploads" />
      <ScreenList
        data={[...failed, ...pending]}
        // The key drops a recycled row's open dialog and error.
        renderItem={({ item }) => <UploadRow key={item.id} operation={item} />}
        onRefresh={refresh}
        ListHeaderComponent={
          operations.length > 0 ? (
            <View className="gap-3 pt-1">
              <ListToolbar summary={counts.filter(Boolean).join(" · ")}>
                <Button
                  label="Retry all"
                  glyph={RefreshCw}
                  variant="secondary"
                  size="compact"
                  isBusy={retryAll.isPending}
                  onPress={() => retryAll.run()}
                />
              </ListToolbar>
              {isOffline && (
                <Banner
                  glyph={CloudOff}
                  message="Offline. These are safe on this phone and sync when you have signal."
                />
              )}
              <ErrorBanner message={retryAll.errorMessage} />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            illustration={CLOUD_ILLUSTRATION}
            title="Everything is synced"
            message="Work that you save without signal waits here until it uploads."
          />
        }
      />
      <QuickVisitButton />
    </Screen>
  )
}
