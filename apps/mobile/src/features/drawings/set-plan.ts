import { z } from "zod"

import { formatCount } from "@/lib/text"

import { buildIdentityKey, formatDrawingName } from "./drawing-naming"
import {
  type DrawingSummary,
  type Revision,
  revisionFormSchema,
  type RevisionFormValues,
} from "./drawing-rules"
import type { ParsedFileName } from "./file-name-parser"
import {
  formatRevisionLabel,
  isEarlierLabel,
  isLabelUsed,
  suggestNextLabel,
} from "./revision-labels"

const MAX_LISTED_NAME_COUNT = 3

/** One file of a set under review. While `label` is null, the next label is suggested. */
export interface SetEntry extends ParsedFileName {
  /** The id of the revision to create. */
  id: string
  mediaId: string
  fileName: string
}

type PreviousRevision = Pick<Revision, "id" | "label"> & { isGFC?: boolean; isInSet?: boolean }

export interface PlannedRevision {
  entry: SetEntry
  /** As typed, with the suggested label filled in. */
  values: RevisionFormValues
  /** The revision to replace: the drawing's current one, or an earlier file of this set. */
  previous: PreviousRevision | undefined
  errors: Partial<Record<keyof RevisionFormValues, string[]>>
  /** Set when the label was issued before, or precedes the one that it replaces. */
  labelWarning: string | null
}

export interface Confirmation {
  title: string
  message: string
}

/** Works out what issuing `entries`, in order, does to the project's drawings. */
export function planRevisions(entries: SetEntry[], drawings: DrawingSummary[]): PlannedRevision[] {
  const histories = new Map<string, PreviousRevision[]>(
    drawings.map(({ drawing, revisions }) => [buildIdentityKey(drawing), revisions]),
  )
  return entries.map((entry) => {
    const key = buildIdentityKey(entry)
    const history = histories.get(key) ?? []
    const label = entry.label ?? suggestNextLabel(listLabels(history))
    const values = { sheetNumber: entry.sheetNumber, title: entry.title, label }
    histories.set(key, [...history, { id: entry.id, label: label.trim(), isInSet: true }])
    const errors = validateValues(values, listLabels(history.filter(({ isInSet }) => isInSet)))
    const labelWarning = errors.label ? null : findLabelWarning(label.trim(), listLabels(history))
    return { entry, values, previous: history.at(-1), errors, labelWarning }
  })
}

function listLabels(revisions: PreviousRevision[]): string[] {
  return revisions.map(({ label }) => label)
}

function validateValues(
  values: RevisionFormValues,
  labelsInSet: string[],
): PlannedRevision["errors"] {
  const { error } = revisionFormSchema.safeParse(values)
  if (error) return z.flattenError(error).fieldErrors
  return isLabelUsed(values.label, labelsInSet)
    ? { label: ["Another file in this set has the same sheet and revision."] }
    : {}
}

function findLabelWarning(label: string, usedLabels: string[]): string | null {
  const currentLabel = usedLabels.at(-1)
  if (isLabelUsed(label, usedLabels)) return `${formatRevisionLabel(label)} was already issued`
  if (!currentLabel || !isEarlierLabel(label, currentLabel)) return null
  return `${formatRevisionLabel(label)} is older than ${formatRevisionLabel(currentLabel)}`
}

export function hasErrors({ errors }: PlannedRevision): boolean {
  return Object.keys(errors).length > 0
}

/** "6 revisions, 2 new drawings". */
export function summarizePlan(plan: PlannedRevision[]): string {
  const revisionCount = plan.filter(({ previous }) => previous).length
  const newCount = plan.length - revisionCount
  const parts = [
    revisionCount > 0 && formatCount(revisionCount, "revision"),
    newCount > 0 && formatCount(newCount, "new drawing"),
  ]
  return parts.filter(Boolean).join(", ")
}

export function buildGfcConfirmation(names: string): Confirmation {
  return {
    title: "Replace a GFC revision?",
    message: `The client will no longer have a good-for-construction revision of ${names}.`,
  }
}

/** Returns the question to ask before `plan` is issued, if there is one. */
export function findConfirmation(plan: PlannedRevision[], isGFC: boolean): Confirmation | null {
  const downgraded = isGFC ? [] : plan.filter(({ previous }) => previous?.isGFC)
  const outdated = plan.filter(({ labelWarning }) => labelWarning)
  const confirmations: Confirmation[] = []
  if (downgraded.length > 0) confirmations.push(buildGfcConfirmation(formatNames(downgraded)))
  if (outdated.length > 0) {
    confirmations.push({
      title: "Issue a repeated or older revision?",
      message: `Your revision of ${formatNames(outdated)} isn't newer than the one it replaces.`,
    })
  }
  const message = confirmations.map((confirmation) => confirmation.message).join("\n\n")
  return confirmations[0] ? { title: confirmations[0].title, message } : null
}

function formatNames(plan: PlannedRevision[]): string {
  const names = plan.slice(0, MAX_LISTED_NAME_COUNT).map(({ values }) => formatDrawingName(values))
  const otherCount = plan.length - names.length
  if (otherCount > 0) names.push(`${otherCount} more`)
  return [names.slice(0, -1).join(", "), names.at(-1)].filter(Boolean).join(" and ")
}
