import { isUnsynced, type Operation } from "./operation"

/** Returns an operation that the server must acknowledge before `operation` is sent. */
export function findBlocker(
  operation: Operation,
  operations: readonly Operation[],
): Operation | undefined {
  return operations.find((other) => isUnsynced(other) && mustWaitFor(operation, other))
}

function mustWaitFor(operation: Operation, other: Operation): boolean {
  if (isHide(operation)) {
    const isEarlier = other.recordId === operation.recordId && other.sequence < operation.sequence
    return isEarlier && "visibleToClient" in other.fields
  }
  // Sequence is irrelevant here: an unsent visit can be moved to a project created after it.
  if (other.kind === "create" && operation.referenceIds.includes(other.recordId)) return true
  if (other.sequence >= operation.sequence) return false
  if (other.recordId === operation.recordId) return true
  return operation.kind === "delete" && other.referenceIds.includes(operation.recordId)
}

/** An edit that only hides commutes with every edit of other fields, so it can precede them. */
function isHide({ kind, body }: Operation): boolean {
  if (kind !== "update" || body?.visibleToClient !== false) return false
  return Object.keys(body).every((name) => name === "visibleToClient" || name === "previous")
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
