import CloudCheck from "lucide-react-native/icons/cloud-check"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useStore } from "zustand"

import { Badge } from "@/components/ui/badge"
import { Icon } from "@/components/ui/icon"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { hasAllPages, type PagedRevision } from "@/sync/page-files"

const LABEL = "Available offline"

interface Props {
  revision: PagedRevision
  isCompact?: boolean
}

export function OfflineMark({ revision, isCompact = false }: Props): ReactNode {
  const { pageFiles } = useWorkspace()
  const isAvailable = useStore(pageFiles.store, ({ fileNames }) => hasAllPages(fileNames, revision))
  if (!isAvailable) return null
  if (!isCompact) return <Badge tone="success" glyph={CloudCheck} label={LABEL} />
  return (
    <View role="img" aria-label={LABEL}>
      <Icon glyph={CloudCheck} size={15} color="success" />
    </View>
  )
}
