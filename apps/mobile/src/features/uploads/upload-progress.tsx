import type { ReactNode } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useSyncStatus } from "@/features/workspace/use-sync-status"
import { useWorkspace } from "@/features/workspace/workspace-context"
import type { Operation } from "@/sync/operation"
import { findBlocker } from "@/sync/ordering"

/** Subscribes to its own operation's files only, so that progress renders no other row. */
export function UploadProgress({ operation }: { operation: Operation }): ReactNode {
  const { engine, outbox } = useWorkspace()
  const isOffline = useSyncStatus().connection === "offline"
  const { files } = operation
  const queuedIds = files.filter((file) => !file.isUploaded).map(({ mediaId }) => mediaId)
  const uploadedCount = files.length - queuedIds.length
  const { progressStore } = engine.mediaLoop
  const isUploading = useStore(progressStore, (progress) => queuedIds.some((id) => id in progress))
  const inFlightFraction = useStore(progressStore, (progress) =>
    queuedIds.reduce((sum, id) => sum + (progress[id] ?? 0), 0),
  )
  const blockerTitle = useStore(
    outbox.store,
    ({ operations }) => findBlocker(operation, operations)?.title,
  )

  function describeStatus(): string {
    if (isOffline) return "Waiting for signal"
    if (isUploading) return `Uploading ${uploadedCount + 1} of ${files.length}`
    if (blockerTitle) return `Waiting for an earlier change: ${blockerTitle}`
    if (operation.attemptCount > 0) return "That didn't go through. Corbel will try again."
    return queuedIds.length > 0 ? "Queued" : "Sending"
  }

  return (
    <View className="gap-2">
      {files.length > 0 && (
        <ProgressBar
          label="Upload progress"
          fraction={(uploadedCount + inFlightFraction) / files.length}
        />
      )}
      <Text variant="secondary">{describeStatus()}</Text>
    </View>
  )
}
