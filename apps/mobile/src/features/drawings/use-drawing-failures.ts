import type { ResolverProps } from "@/features/uploads/failure-actions"
import { useUnsyncedOperations } from "@/features/workspace/use-sync-status"

/** The failed operations on a drawing and on its revisions. */
export function useDrawingFailures(drawingId: string): ResolverProps[] {
  return useUnsyncedOperations().flatMap((operation) => {
    const { failure, recordType, recordId, fields } = operation
    const ownerId = recordType === "drawingRevision" ? fields.drawingId : recordId
    return failure && ownerId === drawingId ? [{ operation, failure }] : []
  })
}

/** Names the file, if the file is the cause. */
export function describeFailure({ operation, failure }: ResolverProps): string {
  const file = operation.files.find(({ mediaId }) => mediaId === failure.mediaId)
  return file ? `${file.displayName}: ${failure.message}` : failure.message
}
