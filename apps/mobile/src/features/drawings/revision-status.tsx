import type { ReactNode } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { Text } from "@/components/ui/text"
import { formatShortDate } from "@/lib/dates"

import type { Revision } from "./drawing-rules"
import { formatRevisionLabel } from "./revision-labels"

/** For a revision that a later one replaces, on the server or so far only on this phone. */
export function describeSupersession({ supersededAt }: Revision): string {
  return supersededAt ? `superseded ${formatShortDate(supersededAt)}` : "being replaced"
}

export function GfcBadge({ revision }: { revision: Revision | undefined }): ReactNode {
  return revision?.isGFC ? <Badge tone="solid" label="GFC" /> : null
}

interface Props {
  revision: Revision | undefined
  children?: ReactNode
}

/** "GFC Rev B · 6 Jan", followed by `children`. */
export function RevisionStatus({ revision, children }: Props): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <GfcBadge revision={revision} />
      <Text variant="secondary" className="shrink">
        {revision
          ? `${formatRevisionLabel(revision.label)} · ${formatShortDate(revision.uploadedAt)}`
          : "No file yet"}
      </Text>
      {children}
    </View>
  )
}
