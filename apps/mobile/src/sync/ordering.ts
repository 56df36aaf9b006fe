import { isUnsynced, type Operation } from "./operation"

/** Returns an operation that the server must acknowledge before `operation` is sent. */
export function findBlocker(
  operation: Operation,
  operations: readonly Operation[],
): Operation | undefined {
  return operations.find((other) => isUnsynced(other) && mustWaitFor(operation, other))
}

function mustWaitFor(operation: Operation, other: Operation): boolean {
  if (operation.kind === "delete") {
    const isOwnCreate = other.kind === "create" && other.recordId === operation.recordId
    return isAffectedBy(other, operation) && (isOwnCreate || isMoveAcross(other, operation))
  }
  // Sequence is irrelevant here: an unsent visit can be moved to a project created after it.
  if (other.kind === "create" && operation.referenceIds.includes(other.recordId)) return true
  return other.recordId === operation.recordId && other.sequence < operation.sequence
}

/** Returns whether `operation` was saved before `deletion`, on its record or one that references it. */
function isAffectedBy(operation: Operation, deletion: Operation): boolean {
  const recordIds = [operation.recordId, ...operation.referenceIds]
  return operation.sequence < deletion.sequence && recordIds.includes(deletion.recordId)
}

/** A move into or out of a project decides whether the project's deletion includes the record. */
function isMoveAcross({ kind, fields }: Operation, deletion: Operation): boolean {
  if (deletion.recordType !== "project" || !("projectId" in fields)) return false
  return kind === "update" || fields.projectId !== deletion.recordId
}

/**
 * Returns the operations that `deletion` was sent ahead of, except those of a record that is being
 * moved or that a later save depends on.
 */
export function listOvertaken(deletion: Operation, operations: readonly Operation[]): Operation[] {
  const affected = operations.filter((other) => isUnsynced(other) && isAffectedBy(other, deletion))
  const retainedIds = affected
    .filter(
      (other) =>
        isMoveAcross(other, deletion) ||
        listDependants(other, operations).some(({ sequence }) => sequence > deletion.sequence),
    )
    .map(({ recordId }) => recordId)
  return affected.filter(({ recordId }) => !retainedIds.includes(recordId))
}

/** Returns the snags that were logged before `operation`'s in its project, and have no number yet. */
export function listEarlierSnags(
  operation: Operation,
  operations: readonly Operation[],
): Operation[] {
  if (!isSnagCreate(operation)) return []
  return operations.filter(
    (other) =>
      isSnagCreate(other) &&
      isUnsynced(other) &&
      other.sequence < operation.sequence &&
      other.fields.projectId === operation.fields.projectId,
  )
}

function isSnagCreate({ kind, recordType }: Operation): boolean {
  return kind === "create" && recordType === "snag"
}

/** Returns the operations that cannot succeed without `create`, nearest first. */
export function listDependants(create: Operation, operations: readonly Operation[]): Operation[] {
  const reached = new Set([create])
  for (const current of reached) {
    if (current.kind !== "create") continue
    for (const other of operations) {
      const isSameRecord = other.recordId === current.recordId
      if (isSameRecord || other.referenceIds.includes(current.recordId)) reached.add(other)
    }
  }
  return [...reached].slice(1)
}
