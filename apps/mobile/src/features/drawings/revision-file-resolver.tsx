import type { ReactNode } from "react"

import { FailureActions, type ResolverProps } from "@/features/uploads/failure-actions"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { describeError, UserFacingError } from "@/lib/errors"
import { useServices } from "@/services/services-context"

import { importDrawingFile } from "./drawing-files"
import { replaceRevisionFile } from "./revision-recovery"
import { describeFailure } from "./use-drawing-failures"

/** Swaps a refused file for another, which keeps the revision and whatever is queued behind it. */
export function RevisionFileResolver({ operation, failure }: ResolverProps): ReactNode {
  const { documentPicker, fileStore } = useServices()
  const workspace = useWorkspace()

  async function replaceFile(): Promise<void> {
    const [document] = await documentPicker.pickDocuments({ multiple: false })
    if (!document) return
    const file = await importDrawingFile(workspace, fileStore, document).catch((cause: unknown) => {
      throw new UserFacingError(`${document.name}: ${describeError(cause)}`, { cause })
    })
    await replaceRevisionFile(workspace, operation.id, file)
  }

  return (
    <FailureActions
      operation={operation}
      message={describeFailure({ operation, failure })}
      remedies={[
        { label: "Replace file", apply: replaceFile },
        { label: "Retry", apply: () => workspace.recovery.retryOperation(operation.id) },
      ]}
    />
  )
}
