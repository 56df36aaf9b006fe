import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import FileText from "lucide-react-native/icons/file-text"
import Info from "lucide-react-native/icons/info"
import type { ReactNode } from "react"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import { Touchable } from "@/components/ui/touchable"
import type { Drawing, Revision } from "@/features/drawings/drawing-rules"
import { formatRevisionLabel } from "@/features/drawings/revision-labels"
import { RevisionThumbnail } from "@/features/drawings/revision-thumbnail"
import { useRevisionFiles } from "@/features/drawings/use-revision-files"
import { useRecord } from "@/features/workspace/use-records"

import { type Approval, describeAutomaticWithdrawal, formatRevisionTitle } from "./approval-rules"

/** The first page of the revision that the client was asked about, even once it is superseded. */
export function LinkedDrawingPreview({ approval }: { approval: Approval }): ReactNode {
  const revision = useRecord("drawingRevision", approval.revisionId)
  const drawing = useRecord("drawing", revision?.drawingId)
  if (!drawing || !revision?.hasPreview) return null
  return <PreviewButton drawing={drawing} revision={revision} />
}

function PreviewButton({ drawing, revision }: { drawing: Drawing; revision: Revision }): ReactNode {
  const { openRevision } = useRevisionFiles(drawing)
  return (
    <Touchable
      aria-label={`Open ${formatRevisionLabel(revision.label)}`}
      onPress={() => openRevision(revision)}
    >
      <RevisionThumbnail revision={revision} width={1280} className="w-full rounded-xl" />
    </Touchable>
  )
}

export function LinkedDrawingRow({ approval }: { approval: Approval }): ReactNode {
  const navigation = useNavigation()
  const revision = useRecord("drawingRevision", approval.revisionId)
  if (approval.drawingTitle === null || approval.revisionLabel === null) return null
  const title = formatRevisionTitle(approval.drawingTitle, approval.revisionLabel)
  if (!revision) return <ListRow glyph={FileText} title={title} subtitle="Deleted" />
  const details = [approval.sheetNumber, revision.supersededAt ? "Superseded" : "Current revision"]
  return (
    <ListRow
      glyph={FileText}
      title={title}
      subtitle={details.filter(Boolean).join(" · ")}
      trailing={<Icon glyph={ChevronRight} color="muted-foreground" />}
      onPress={() => navigation.navigate("Drawing", { drawingId: revision.drawingId })}
    />
  )
}

/** Explains an automatic withdrawal, and offers the same request for the current revision. */
export function WithdrawalNote({ approval }: { approval: Approval }): ReactNode {
  const navigation = useNavigation()
  const drawing = useRecord("drawing", useRecord("drawingRevision", approval.revisionId)?.drawingId)
  const current = useRecord("drawingRevision", drawing?.currentRevisionId)
  const note = describeAutomaticWithdrawal(approval)
  if (!note) return null
  const { projectId, type, description } = approval
  return (
    <Banner glyph={Info} message={note}>
      {drawing && current && (
        <Button
          label={`Ask again with ${formatRevisionLabel(current.label)}`}
          size="compact"
          onPress={() => {
            const suggestedTitle = formatRevisionTitle(drawing.title, current.label)
            const title = type === "drawing" ? suggestedTitle : approval.title
            const initialValues = { type, title, description, revisionId: current.id }
            navigation.navigate("NewApproval", { projectId, initialValues })
          }}
        />
      )}
    </Banner>
  )
}
