import type { ReactNode } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { formatShortDate } from "@/lib/dates"
import { formatCount } from "@/lib/text"

import type { QuickVisit } from "./use-quick-visit"

interface Props {
  visit: QuickVisit
  onDiscarded: () => void
  onClose: () => void
}

/** Prevents new photos from joining, unnoticed, the draft of another project or day. */
export function UnfinishedVisitDialog({ visit, onDiscarded, onClose }: Props): ReactNode {
  const { form, photos, project, discardDraft } = visit
  const { date, note } = form.getValues()
  const photoCount = photos.photoIds.length
  const content = [photoCount > 0 && formatCount(photoCount, "photo"), note !== "" && "a note"]
  return (
    <ConfirmDialog
      title={
        project ? `Finish your visit to ${project.name} first` : "Finish your last visit first"
      }
      message={`It's dated ${formatShortDate(date)}, has ${content.filter(Boolean).join(" and ")}, and isn't saved yet. Save it before you log a new visit.`}
      confirmLabel="Discard it"
      cancelLabel="Continue that visit"
      onConfirm={async () => {
        await discardDraft()
        onDiscarded()
      }}
      onClose={onClose}
    />
  )
}
