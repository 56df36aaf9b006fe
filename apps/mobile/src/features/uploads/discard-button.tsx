import { type ReactNode, useState } from "react"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatCount } from "@/lib/text"
import { mayBeRetracted, type Operation } from "@/sync/operation"

export function DiscardButton({ operation }: { operation: Operation }): ReactNode {
  const { recovery } = useWorkspace()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <Button
        label="Discard"
        variant="secondary"
        size="compact"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={
            operation.kind === "create" ? `Discard ${operation.title}?` : "Discard this change?"
          }
          message={describeLoss(operation, recovery.listDiscardedDependants(operation))}
          confirmLabel="Discard"
          cancelLabel="Keep it"
          onConfirm={() => recovery.discardOperation(operation.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

function describeLoss(operation: Operation, dependants: Operation[]): string {
  const fileCount = [operation, ...dependants].flatMap(({ files }) => files).length
  const sentences = [
    describeOutcome(operation),
    dependants.length > 0 &&
      `These go with it: ${[...new Set(dependants.map(({ title }) => title))].join(", ")}.`,
    fileCount > 0 &&
      `${formatCount(fileCount, "photo or file is", "photos or files are")} removed from Corbel.`,
  ]
  return sentences.filter(Boolean).join(" ")
}

function describeOutcome(operation: Operation): string {
  const { kind, title, mayBeApplied, deletePath, clientNotice } = operation
  // Only a create with a `deletePath` can be reversed after its request was sent.
  if (mayBeApplied && !deletePath) {
    return "It may already have reached the server. If it has, discarding doesn't undo it, so check it once you have signal."
  }
  if (mayBeRetracted(operation)) {
    return "What you hid, moved or removed may already have synced, and discarding doesn't undo that. The rest of this change is undone."
  }
  if (kind === "create") return "It hasn't synced, so it's gone for good."
  const clientWarning = clientNotice ? " The client keeps seeing it as it was." : ""
  return `This change to ${title} is undone.${clientWarning}`
}
