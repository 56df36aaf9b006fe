import { keepPreviousData, useQuery } from "@tanstack/react-query"
import HardDrive from "lucide-react-native/icons/hard-drive"
import { type ReactNode, useState } from "react"
import { useStore } from "zustand"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { SettingsRow, SettingsSection } from "@/features/settings/settings-layout"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatCount } from "@/lib/text"

import { formatByteCount } from "./offline-rules"

export function StorageSection(): ReactNode {
  const { membership, pageDownloads, pageFiles } = useWorkspace()
  const [isConfirming, setIsConfirming] = useState(false)
  const pageCount = useStore(pageFiles.store, ({ fileNames }) => fileNames.size)
  const { data: byteCount } = useQuery({
    queryKey: [membership.memberId, "page-bytes", pageCount],
    queryFn: () => pageFiles.countBytes(),
    placeholderData: keepPreviousData,
    // The same number of pages can later be other pages.
    gcTime: 0,
  })
  const usage = [byteCount && formatByteCount(byteCount), formatCount(pageCount, "page")]
  return (
    <SettingsSection title="Storage">
      <SettingsRow
        title="Offline drawings"
        subtitle={pageCount > 0 ? usage.filter(Boolean).join(" · ") : "Nothing downloaded"}
        glyph={HardDrive}
        trailing={
          pageCount > 0 && (
            <Button
              label="Clear"
              aria-label="Clear offline drawings"
              variant="secondary"
              size="compact"
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title="Clear offline drawings?"
          message={`This removes ${formatCount(pageCount, "downloaded page")} from this phone. Work that hasn't synced stays, and a project's drawings download again when you open it.`}
          confirmLabel="Clear drawings"
          onConfirm={() => pageDownloads.clearDownloads()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SettingsSection>
  )
}
