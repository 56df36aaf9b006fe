import { useNavigation } from "@react-navigation/native"
import Clock from "lucide-react-native/icons/clock"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import type { ReactNode } from "react"

import { Badge } from "@/components/ui/badge"
import { Touchable } from "@/components/ui/touchable"
import type { SyncState } from "@/sync/record-view"

export function SyncBadge({ syncState }: { syncState: SyncState }): ReactNode {
  const navigation = useNavigation()
  if (syncState === "synced") return null
  if (syncState === "pending") return <Badge tone="warning" glyph={Clock} label="Pending" />
  return (
    <Touchable hitSlop={12} onPress={() => navigation.navigate("UploadQueue")}>
      <Badge tone="destructive" glyph={RefreshCw} label="Failed · Retry" />
    </Touchable>
  )
}
