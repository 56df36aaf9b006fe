import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { formatShortDate } from "@/lib/dates"
import { capitalizeText } from "@/lib/text"

import type { Revision } from "./drawing-rules"
import { formatRevisionLabel } from "./revision-labels"
import { describeSupersession } from "./revision-status"
import { RevisionThumbnail } from "./revision-thumbnail"
import type { RevisionFiles } from "./use-revision-files"

interface Props {
  /** The earlier revisions, newest first. */
  revisions: Revision[]
  files: RevisionFiles
}

export function RevisionHistory({ revisions, files }: Props): ReactNode {
  if (revisions.length === 0) return null
  return (
    <View className="mt-3">
      <Text role="heading" variant="heading">
        History
      </Text>
      {revisions.map((revision) => {
        const label = formatRevisionLabel(revision.label)
        return (
          <View key={revision.id} className="flex-row items-center border-b border-border">
            <ListRow
              title={revision.isGFC ? `${label} (was GFC)` : label}
              subtitle={`Issued ${formatShortDate(revision.uploadedAt)}\n${capitalizeText(describeSupersession(revision))}`}
              leading={<RevisionThumbnail revision={revision} className="w-16" />}
              accessibilityHint="Opens this revision"
              className="flex-1 border-b-0"
              onPress={() => files.openRevision(revision)}
            />
            <IconButton
              glyph={Share}
              label={`Share ${label}`}
              className="-mr-3"
              onPress={() => files.shareRevision(revision)}
            />
          </View>
        )
      })}
    </View>
  )
}
