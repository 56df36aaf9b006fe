import type { ComponentType, ReactNode } from "react"

import { DRAWING_RESOLVERS } from "@/features/drawings/failure-resolvers"
import { RevisionFileResolver } from "@/features/drawings/revision-file-resolver"
import { PLAN_RESOLVERS } from "@/features/plans/failure-resolvers"
import { useWorkspace } from "@/features/workspace/workspace-context"

import { ConflictResolver } from "./conflict-resolver"
import { DeletedRecordResolver } from "./deleted-record-resolver"
import { ExcessPhotosResolver } from "./excess-photos-resolver"
import { FailureActions, type ResolverProps } from "./failure-actions"
import { FileResolver } from "./file-resolver"

/** The failure codes that have better remedies than Retry. */
const RESOLVERS: Record<string, ComponentType<ResolverProps>> = {
  ...DRAWING_RESOLVERS,
  ...PLAN_RESOLVERS,
  already_decided: ({ operation, failure }) => (
    <FailureActions operation={operation} message={failure.message} remedies={[]} />
  ),
  edit_conflict: ConflictResolver,
  not_found: DeletedRecordResolver,
  record_deleted: DeletedRecordResolver,
  too_many_photos: ExcessPhotosResolver,
}

export function FailureResolver({ operation, failure }: ResolverProps): ReactNode {
  const { recovery } = useWorkspace()
  const MediaResolver =
    operation.recordType === "drawingRevision" ? RevisionFileResolver : FileResolver
  const Resolver = failure.mediaId ? MediaResolver : RESOLVERS[failure.code]
  if (Resolver) return <Resolver operation={operation} failure={failure} />
  const retry = { label: "Retry", apply: () => recovery.retryOperation(operation.id) }
  return <FailureActions operation={operation} message={failure.message} remedies={[retry]} />
}
