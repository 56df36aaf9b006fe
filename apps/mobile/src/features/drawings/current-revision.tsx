import Maximize from "lucide-react-native/icons/maximize"
import Share from "lucide-react-native/icons/share"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Badge } from "@/components/ui/badge"
import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { OfflineMark } from "@/features/offline-drawings/offline-mark"
import { SyncBadge } from "@/features/workspace/sync-badge"

import type { Revision } from "./drawing-rules"
import { RevisionStatus } from "./revision-status"
import { RevisionThumbnail } from "./revision-thumbnail"
import type { RevisionFiles } from "./use-revision-files"

interface Props {
  title: string
  revision: Revision
  files: RevisionFiles
}

export function CurrentRevision({ title, revision, files }: Props): ReactNode {
  return (
    <>
      <Touchable
        aria-label="Open the current revision"
        onPress={() => files.openRevision(revision)}
      >
        <RevisionThumbnail revision={revision} width={1280} className="w-full rounded-xl" />
        {!revision.isConfirmed && !revision.hasPreview && (
          <Text variant="secondary" className="absolute inset-x-4 top-1/2 mt-5 text-center">
            The preview appears after syncing.
          </Text>
        )}
      </Touchable>
      <View className="mb-1 gap-1.5">
        <Text variant="title" selectable>
          {title}
        </Text>
        <RevisionStatus revision={revision}>
          {revision.pageCount > 1 && <Badge label={`${revision.pageCount} pages`} />}
          <OfflineMark revision={revision} />
          <SyncBadge syncState={revision.syncState} />
        </RevisionStatus>
      </View>
      <View className="flex-row gap-3">
        <Button
          label="Open"
          glyph={Maximize}
          variant="secondary"
          className="flex-1"
          onPress={() => files.openRevision(revision)}
        />
        <Button
          label="Share"
          glyph={Share}
          variant="secondary"
          className="flex-1"
          onPress={() => files.shareRevision(revision)}
        />
      </View>
    </>
  )
}
