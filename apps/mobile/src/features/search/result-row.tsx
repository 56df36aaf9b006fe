import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import CircleCheck from "lucide-react-native/icons/circle-check"
import FileText from "lucide-react-native/icons/file-text"
import HardHat from "lucide-react-native/icons/hard-hat"
import House from "lucide-react-native/icons/house"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { formatDrawingName } from "@/features/drawings/drawing-naming"
import { MediaImage } from "@/features/photos/media-image"
import { formatSnagTitle, isOpen } from "@/features/snags/snag-rules"
import { useRecord } from "@/features/workspace/use-records"
import { formatShortDate } from "@/lib/dates"
import { capitalizeText } from "@/lib/text"

import { buildExcerpt } from "./excerpt"
import type { SearchResult } from "./use-search"

const GLYPHS = {
  project: House,
  visit: Camera,
  drawing: FileText,
  approval: CircleCheck,
  snag: HardHat,
}

interface ResultDescription {
  text: string
  details: (string | null)[]
  openRecord: () => void
}

function useResultDescription({ type, record }: SearchResult): ResultDescription {
  const navigation = useNavigation()
  switch (type) {
    case "project":
      return {
        text: record.name,
        details: [record.clientName, record.siteAddress],
        openRecord: () => navigation.navigate("Project", { projectId: record.id }),
      }
    case "visit":
      return {
        text: record.note,
        details: [formatShortDate(record.date)],
        openRecord: () => navigation.navigate("Visit", { visitId: record.id }),
      }
    case "drawing":
      return {
        text: formatDrawingName(record),
        details: [],
        openRecord: () => navigation.navigate("Drawing", { drawingId: record.id }),
      }
    case "approval":
      return {
        text: record.title,
        details: [record.status === "pending" ? "Waiting" : capitalizeText(record.status)],
        openRecord: () => navigation.navigate("Approval", { approvalId: record.id }),
      }
    case "snag":
      return {
        text: record.description,
        details: [
          formatSnagTitle(record),
          isOpen(record) ? "Open" : "Closed",
          record.location,
          record.contractorName,
        ],
        openRecord: () => navigation.navigate("Snag", { snagId: record.id }),
      }
  }
}

export function ResultRow({ result, terms }: { result: SearchResult; terms: string[] }): ReactNode {
  const { type, record } = result
  const { text, details, openRecord } = useResultDescription(result)
  const project = useRecord("project", "projectId" in record ? record.projectId : null)
  const photoId = "photoIds" in record ? record.photoIds[0] : undefined
  return (
    <Touchable
      className="flex-row items-center gap-3 border-b border-border py-3"
      onPress={openRecord}
    >
      {photoId ? (
        <MediaImage mediaId={photoId} width={400} className="h-12 w-12 rounded-lg" />
      ) : (
        <View className="h-12 w-12 items-center justify-center rounded-lg bg-muted">
          <Icon glyph={GLYPHS[type]} />
        </View>
      )}
      <View className="flex-1">
        <Text numberOfLines={2}>
          {buildExcerpt(text, terms).map((word, index) =>
            word.isMatch ? (
              <Text key={index} className="font-bold">{`${word.text} `}</Text>
            ) : (
              `${word.text} `
            ),
          )}
        </Text>
        {project && (
          <Text variant="secondary" numberOfLines={1}>
            {project.name}
          </Text>
        )}
        {details.length > 0 && (
          <Text variant="secondary" numberOfLines={2}>
            {details.filter(Boolean).join("\u00a0· ")}
          </Text>
        )}
      </View>
    </Touchable>
  )
}
