import type { ReactNode } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"

import type { SnagFormValues } from "./snag-form"
import { truncateDescription } from "./snag-rules"

interface Props {
  values: SnagFormValues
  onDiscard: () => Promise<void>
  onClose: () => void
}

/** Prevents an unfinished snag from being mistaken for the one that was just pinned. */
export function UnfinishedSnagDialog({ values, onDiscard, onClose }: Props): ReactNode {
  const subject = values.description.trim() ? `“${truncateDescription(values)}”` : "It"
  return (
    <ConfirmDialog
      title="Finish your last snag first"
      message={`${subject} isn't saved yet. Save it before you log a new snag at this spot.`}
      confirmLabel="Discard it"
      cancelLabel="Continue that snag"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  )
}
