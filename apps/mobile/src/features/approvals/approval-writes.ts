import type { Schemas } from "@/api/types"
import type { Collection } from "@/sync/collection"
import type { Draft } from "@/sync/drafts"
import { isUnsentCreate, type Operation } from "@/sync/operation"
import type { Workspace } from "@/sync/workspace"

import type { ApprovalFormValues } from "./approval-form-schema"
import type { Approval } from "./approval-rules"

const approvalCollection: Collection<"approval"> = {
  recordType: "approval",
  getCreatePath: () => "/approvals",
  getRecordPath: (approval) => `/approvals/${approval.id}`,
  isDeletable: false,
  getReferenceIds: ({ projectId, revisionId }) =>
    revisionId ? [projectId, revisionId] : [projectId],
  getTitle: (approval) => `Request “${approval.title}”`,
}

export function createApproval(
  { writer, view, membership }: Workspace,
  projectId: string,
  { type, title, description, revisionId, optionLabels }: ApprovalFormValues,
  draft: Draft,
): Promise<void> {
  const revision = view.findRecord("drawingRevision", revisionId ?? "")
  const drawing = revision && view.findRecord("drawing", revision.drawingId)
  const body = {
    id: draft.id,
    projectId,
    type,
    title,
    description,
    revisionId,
    optionLabels,
    photoIds: draft.files.map(({ mediaId }) => mediaId),
  } satisfies Schemas["ApprovalCreate"]
  const serverFields = {
    createdBy: membership.memberId,
    status: "pending" as const,
    sheetNumber: drawing?.sheetNumber ?? null,
    drawingTitle: drawing?.title ?? null,
    revisionLabel: revision?.label ?? null,
    respondedAt: null,
    responderName: null,
    responderComment: null,
    chosenPhotoId: null,
    withdrawnAt: null,
    withdrawalReason: null,
  }
  return writer.createRecord(approvalCollection, body, serverFields, { draft })
}

/** Queues the withdrawal. A request that was never sent is removed instead, and never published. */
export async function withdrawApproval(
  { outbox, view, writer }: Workspace,
  approval: Approval,
): Promise<"queued" | "removed"> {
  await outbox.editOperations(async (editor) => {
    const create = outbox.operations.find(
      (operation) => operation.recordId === approval.id && isUnsentCreate(operation),
    )
    if (create) await editor.removeOperation(create.id)
  })
  if (!view.findRecord("approval", approval.id)) return "removed"

  // `status` is left to the server, because the client can decide before this arrives.
  const fields = { withdrawalReason: "manual" as const, withdrawnAt: new Date().toISOString() }
  await writer.runAction(
    approvalCollection,
    approval,
    { name: "withdraw", fields },
    {
      changeLabel: "Withdrawn",
      clientNotice: "The client can still decide on the request you withdrew until this syncs.",
    },
  )
  return "queued"
}

/** Returns the refused `create` of a request without its linked revision. */
export function unlinkRevision(create: Operation): Operation {
  const { body, fields, referenceIds } = create
  const drawingFields = { sheetNumber: null, drawingTitle: null, revisionLabel: null }
  return {
    ...create,
    body: { ...body, revisionId: null },
    fields: { ...fields, ...drawingFields, revisionId: null },
    referenceIds: referenceIds.filter((id) => id !== fields.revisionId),
  }
}
