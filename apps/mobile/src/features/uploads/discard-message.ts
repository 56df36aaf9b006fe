import { formatCount } from "@/lib/text"
import type { Operation } from "@/sync/operation"

import { describeAppliedRetraction, describeRetraction, getClientNotice } from "./client-notices"

export function describeLoss(operation: Operation, dependants: Operation[]): string {
  const files = [operation, ...dependants].flatMap(({ files }) => files)
  const noun = files.some(({ displayName }) => displayName) ? "new file" : "new photo"
  const sentences = [
    describeOutcome(operation),
    dependants.length > 0 &&
      `These go with it: ${[...new Set(dependants.map(({ title }) => title))].join(", ")}.`,
    files.length > 0 &&
      `${formatCount(files.length, `${noun} is`, `${noun}s are`)} removed from Corbel.`,
  ]
  return sentences.filter(Boolean).join(" ")
}

function describeOutcome(operation: Operation): string {
  const { kind, title, mayBeApplied, deletePath } = operation
  // Only a create with a `deletePath` can be reversed after its request was sent.
  if (mayBeApplied && !deletePath) {
    return "It may already have reached the server. If it has, discarding doesn't undo it, so check it once you have signal."
  }
  const appliedRetraction = describeAppliedRetraction(operation)
  if (appliedRetraction) return `${appliedRetraction} Only the rest of this change is undone.`
  if (operation.retraction?.status === "sent") {
    return `${describeRetraction(operation.retraction)} may already have synced, so check it afterwards. The rest of this change is undone.`
  }
  if (kind === "create") return "It hasn't synced, so it's gone for good."
  const clientWarning = getClientNotice(operation) ? " The client keeps seeing it as it was." : ""
  return `This change to ${title} is undone.${clientWarning}`
}
