import { useNavigation } from "@react-navigation/native"
import { useMemo, useState } from "react"

import { type LeaveGuard, useLeaveGuard } from "@/components/form/leave-guard"
import { showToast } from "@/components/ui/toast"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatCount } from "@/lib/text"
import { useAction } from "@/lib/use-action"
import { useServices } from "@/services/services-context"

import type { DrawingSummary } from "./drawing-rules"
import { issueSet, removeSet, updateSet } from "./set-draft"
import {
  type Confirmation,
  findConfirmation,
  hasErrors,
  type PlannedRevision,
  planRevisions,
  type SetEntry,
} from "./set-plan"
import { useDrawings } from "./use-drawings"
import { useSetValues } from "./use-set-draft"

export interface SetReview {
  drawings: DrawingSummary[]
  plan: PlannedRevision[]
  rejections: string[]
  isGFC: boolean
  isIssuing: boolean
  errorMessage: string | null
  confirmation: Confirmation | null
  guard: LeaveGuard
  setIsGFC: (isGFC: boolean) => void
  replaceEntry: (entry: SetEntry) => void
  removeEntries: (entryIds: string[]) => void
  /** Issues the set, unless it has an error or needs `confirmation`. */
  requestIssue: () => void
  confirmIssue: () => void
  closeConfirmation: () => void
  discardSet: () => Promise<void>
}

export function useSetReview(projectId: string): SetReview {
  const navigation = useNavigation()
  const { haptics, idGenerator } = useServices()
  const workspace = useWorkspace()
  const drawings = useDrawings(projectId)
  const { entries, rejections, isGFC } = useSetValues(projectId)
  const plan = useMemo(() => planRevisions(entries, drawings), [entries, drawings])
  const guard = useLeaveGuard(entries.length > 0)
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null)
  const [isSubmitted, setIsSubmitted] = useState(false)
  // Keeps the emptied form hidden while the screen closes.
  const [isIssued, setIsIssued] = useState(false)
  const invalidName = plan.find(hasErrors)?.entry.fileName

  const issue = useAction(async () => {
    await issueSet(workspace, idGenerator, projectId, plan)
    setIsIssued(true)
    haptics.confirmSave()
    showToast(`${formatCount(plan.length, "sheet")} saved`)
    guard.allowLeaving()
    navigation.goBack()
  })

  function requestIssue(): void {
    setIsSubmitted(true)
    if (invalidName !== undefined) return
    const question = findConfirmation(plan, isGFC)
    if (question) setConfirmation(question)
    else issue.run()
  }

  function replaceEntry(changed: SetEntry): void {
    void updateSet(workspace, projectId, (values) => ({
      entries: values.entries.map((entry) => (entry.id === changed.id ? changed : entry)),
    }))
  }

  function removeEntries(entryIds: string[]): void {
    void updateSet(workspace, projectId, (values) => ({
      entries: values.entries.filter(({ id }) => !entryIds.includes(id)),
    }))
  }

  return {
    drawings,
    plan,
    rejections,
    isGFC,
    isIssuing: issue.isPending || isIssued,
    errorMessage:
      isSubmitted && invalidName ? `Correct the details of ${invalidName}.` : issue.errorMessage,
    confirmation,
    guard,
    setIsGFC: (isOn) => void updateSet(workspace, projectId, () => ({ isGFC: isOn })),
    replaceEntry,
    removeEntries,
    requestIssue,
    confirmIssue: () => issue.run(),
    closeConfirmation: () => setConfirmation(null),
    discardSet: () => removeSet(workspace, projectId),
  }
}
