import Camera from "lucide-react-native/icons/camera"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Clock from "lucide-react-native/icons/clock"
import Eye from "lucide-react-native/icons/eye"
import FileText from "lucide-react-native/icons/file-text"
import HardHat from "lucide-react-native/icons/hard-hat"
import House from "lucide-react-native/icons/house"
import Pencil from "lucide-react-native/icons/pencil"
import Stamp from "lucide-react-native/icons/stamp"
import Trash from "lucide-react-native/icons/trash"
import Wallet from "lucide-react-native/icons/wallet"
import type { ReactNode } from "react"
import { View } from "react-native"

import type { RecordType } from "@/api/types"
import { Badge } from "@/components/ui/badge"
import { Banner } from "@/components/ui/banner"
import { type Glyph, Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { MediaImage } from "@/features/photos/media-image"
import { useRecords } from "@/features/workspace/use-records"
import type { Operation } from "@/sync/operation"

import { describeAppliedRetraction, getClientNotice } from "./client-notices"
import { DiscardButton } from "./discard-button"
import { FailureResolver } from "./failure-resolver"
import { UploadProgress } from "./upload-progress"

const GLYPHS: Partial<Record<RecordType, Glyph>> = {
  project: House,
  visit: Camera,
  drawing: FileText,
  drawingRevision: FileText,
  approval: Stamp,
  snag: HardHat,
  milestone: Wallet,
  payment: Wallet,
}

export function UploadRow({ operation }: { operation: Operation }): ReactNode {
  const { title, changeLabel, failure, referenceIds } = operation
  const projects = useRecords("project")
  const [project] = referenceIds.flatMap((id) =>
    projects.filter((candidate) => candidate.id === id),
  )
  const photos = operation.files.filter(({ displayName }) => !displayName)
  const photo = photos.find(({ mediaId }) => mediaId === failure?.mediaId) ?? photos[0]
  const clientNotice = getClientNotice(operation)
  const appliedRetraction = describeAppliedRetraction(operation)
  return (
    <View className="gap-3 border-b border-border py-4">
      <View className="flex-row items-center gap-3">
        {photo ? (
          <MediaImage mediaId={photo.mediaId} width={400} className="h-14 w-14 rounded-xl" />
        ) : (
          <View className="h-14 w-14 items-center justify-center rounded-xl bg-muted">
            <Icon
              glyph={operation.kind === "delete" ? Trash : (GLYPHS[operation.recordType] ?? Pencil)}
            />
          </View>
        )}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="secondary" numberOfLines={2} className="shrink">
              {project ? `${changeLabel} · ${project.name}` : changeLabel}
            </Text>
            {failure ? (
              <Badge tone="destructive" glyph={CircleAlert} label="Failed" />
            ) : (
              <Badge tone="warning" glyph={Clock} label="Pending" />
            )}
          </View>
        </View>
      </View>
      {clientNotice !== null && <Banner tone="warning" glyph={Eye} message={clientNotice} />}
      {appliedRetraction !== null && (
        <Banner tone="success" glyph={CircleCheck} message={appliedRetraction} />
      )}
      {failure ? (
        <FailureResolver operation={operation} failure={failure} />
      ) : (
        <View className="flex-row items-center gap-4">
          <View className="flex-1">
            <UploadProgress operation={operation} />
          </View>
          <DiscardButton operation={operation} />
        </View>
      )}
    </View>
  )
}
