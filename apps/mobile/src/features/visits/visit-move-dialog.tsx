import type { ReactNode } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import type { Project } from "@/features/projects/project-rules"

interface Props {
  destination: Project
  isVisibleToClient: boolean
  onConfirm: () => unknown
  onClose: () => void
}

/** Confirms a move, which can show the visit to another client. */
export function VisitMoveDialog({ destination, isVisibleToClient, ...props }: Props): ReactNode {
  return (
    <ConfirmDialog
      title={`Move to ${destination.name}?`}
      message={
        isVisibleToClient
          ? `${destination.clientName} will see this visit on their link.`
          : "The visit stays hidden from the client."
      }
      confirmLabel="Move visit"
      isDestructive={false}
      {...props}
    />
  )
}
