import { type ReactNode, useState } from "react"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useWorkspace } from "@/features/workspace/workspace-context"
import type { Operation } from "@/sync/operation"

import { describeLoss } from "./discard-message"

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
