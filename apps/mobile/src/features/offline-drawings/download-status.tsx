import CircleAlert from "lucide-react-native/icons/circle-alert"
import CloudCheck from "lucide-react-native/icons/cloud-check"
import CloudDownload from "lucide-react-native/icons/cloud-download"
import CloudOff from "lucide-react-native/icons/cloud-off"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { type Glyph, Icon } from "@/components/ui/icon"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { type DrawingSummary, findIssuedRevision } from "@/features/drawings/drawing-rules"
import { useRecord } from "@/features/workspace/use-records"
import { useSyncStatus } from "@/features/workspace/use-sync-status"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatCount } from "@/lib/text"
import type { ColorToken } from "@/theme/theme"

import { summarizeDownloads } from "./offline-rules"

interface Props {
  projectId: string
  drawings: DrawingSummary[]
}

/** Says how many of a project's drawings open without a connection. */
export function DownloadStatus({ projectId, drawings }: Props): ReactNode {
  const { pageDownloads, pageFiles } = useWorkspace()
  const isActive = useRecord("project", projectId)?.status === "active"
  const { connection } = useSyncStatus()
  const { fileNames } = useStore(pageFiles.store)
  const { failures } = useStore(pageDownloads.store)
  const revisions = drawings.flatMap((drawing) => findIssuedRevision(drawing) ?? [])
  const { availableCount, fraction, errorMessage } = summarizeDownloads(
    revisions,
    fileNames,
    failures,
  )
  const missingCount = revisions.length - availableCount
  const progressLabel = `${availableCount} of ${revisions.length}`

  if (revisions.length === 0) return null
  if (missingCount === 0) {
    return <StatusLine glyph={CloudCheck} color="success" label="Available offline" />
  }
  if (!isActive) return null
  if (connection === "offline") {
    const label = `${progressLabel} available offline. Downloads resume when you reconnect.`
    return <StatusLine glyph={CloudOff} label={label} />
  }
  if (errorMessage !== null) {
    const message = `${formatCount(missingCount, "drawing")} didn't download. ${errorMessage}`
    return (
      <Banner tone="warning" glyph={CircleAlert} message={message}>
        <Button
          label="Retry download"
          size="compact"
          onPress={() => pageDownloads.retryDownloads()}
        />
      </Banner>
    )
  }
  return (
    <View className="gap-2">
      <StatusLine glyph={CloudDownload} label={`Downloading for offline use · ${progressLabel}`} />
      <ProgressBar label="Drawings downloaded" fraction={fraction} />
    </View>
  )
}

interface StatusLineProps {
  glyph: Glyph
  label: string
  color?: ColorToken
}

function StatusLine({ glyph, label, color = "muted-foreground" }: StatusLineProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon glyph={glyph} size={15} color={color} />
      <Text variant="secondary" className="flex-1">
        {label}
      </Text>
    </View>
  )
}
