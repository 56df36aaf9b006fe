import { useNavigation } from "@react-navigation/native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CloudOff from "lucide-react-native/icons/cloud-off"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import Eye from "lucide-react-native/icons/eye"
import type { ReactNode } from "react"

import { Banner } from "@/components/ui/banner"
import { useSyncStatus, useUnsyncedOperations } from "@/features/workspace/use-sync-status"

import { summarizeSync } from "./sync-summary"

const APPEARANCES = {
  failed: { glyph: CircleAlert, tone: "destructive" },
  visibleToClient: { glyph: Eye, tone: "warning" },
  offline: { glyph: CloudOff, tone: "neutral" },
  uploading: { glyph: CloudUpload, tone: "neutral" },
} as const

interface Props {
  /** Limits the banner to one record and the records that reference it. */
  recordId?: string
  className?: string
}

export function SyncBanner({ recordId, className }: Props): ReactNode {
  const navigation = useNavigation()
  const operations = useUnsyncedOperations().filter(
    (operation) =>
      !recordId || operation.recordId === recordId || operation.referenceIds.includes(recordId),
  )
  const summary = summarizeSync(operations, useSyncStatus().connection === "offline")
  if (!summary) return null
  return (
    <Banner
      {...APPEARANCES[summary.state]}
      message={summary.message}
      className={className}
      onPress={() => navigation.navigate("UploadQueue")}
    />
  )
}
