import type { Records } from "@/api/types"
import { formatRevisionLabel } from "@/features/drawings/revision-labels"
import { countDaysSince } from "@/lib/dates"
import { formatCount } from "@/lib/text"
import type { LocalRecord } from "@/sync/record-view"

export type Approval = LocalRecord<"approval">

export const TYPE_LABELS: Record<Approval["type"], string> = {
  material: "Material",
  drawing: "Drawing",
}

/** Whether the client is expected to decide: the request is pending, with no queued withdrawal. */
export function isWaiting(approval: Approval): boolean {
  return approval.status === "pending" && approval.withdrawalReason === null
}

/** Returns when the request reached its current status. */
export function getStatusTime(approval: Approval): string {
  return approval.respondedAt ?? approval.withdrawnAt ?? approval.createdAt
}

/** Orders waiting requests first, and each group from the newest to the oldest. */
export function compareApprovals(first: Approval, second: Approval): number {
  return (
    Number(isWaiting(second)) - Number(isWaiting(first)) ||
    Date.parse(getStatusTime(second)) - Date.parse(getStatusTime(first))
  )
}

export function formatWaitingTime({ createdAt }: Approval): string {
  const dayCount = countDaysSince(createdAt)
  return dayCount > 0 ? `Waiting ${formatCount(dayCount, "day")}` : "Waiting"
}

/** "Ground Floor Plan, Rev B". */
export function formatRevisionTitle(drawingTitle: string, revisionLabel: string): string {
  return `${drawingTitle}, ${formatRevisionLabel(revisionLabel)}`
}

/** "Material · client picks 1 of 2", or "Drawing · A-101 · Rev B". */
export function summarizeRequest(approval: Approval): string {
  const hasOptions = Object.keys(approval.optionLabels).length > 0
  const parts = [
    TYPE_LABELS[approval.type],
    hasOptions && `client picks 1\u00a0of\u00a0${approval.photoIds.length}`,
    approval.sheetNumber,
    approval.revisionLabel && formatRevisionLabel(approval.revisionLabel),
  ]
  return parts.filter(Boolean).join(" · ")
}

export function findChosenLabel({ chosenPhotoId, optionLabels }: Approval): string | undefined {
  return chosenPhotoId ? optionLabels[chosenPhotoId] : undefined
}

/** Returns the note to the studio about a request that the server withdrew, or null. */
export function describeAutomaticWithdrawal(approval: Approval): string | null {
  switch (approval.withdrawalReason) {
    case "revisionSuperseded":
      return `Withdrawn automatically because ${formatRevisionLabel(approval.revisionLabel ?? "")} was replaced by a newer revision.`
    case "drawingDeleted":
      return "Withdrawn automatically because its drawing was deleted."
    default:
      return null
  }
}

export function buildClientMessage(
  approval: Approval,
  project: Records["project"],
  url: string,
): string {
  const request = Object.keys(approval.optionLabels).length > 0 ? "choose an option for" : "review"
  return `${project.name}: please ${request} “${approval.title}”. You can approve or reject it here: ${url}`
}
