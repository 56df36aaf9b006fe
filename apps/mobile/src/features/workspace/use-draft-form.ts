import { zodResolver } from "@hookform/resolvers/zod"
import { useEffect, useEffectEvent, useState } from "react"
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from "react-hook-form"
import type { z } from "zod"
import { useStore } from "zustand"

import type { Draft } from "@/sync/drafts"
import { ignoreStorageError } from "@/sync/member-storage"

import { removeOrphanedDrafts } from "./orphaned-drafts"
import { useWorkspace } from "./workspace-context"

interface Options<Input extends FieldValues, Output> {
  draftName: string
  schema: z.ZodType<Output, Input>
  initialValues: NoInfer<Input>
  /** Whether a draft is restored when the form opens and kept when it closes. */
  shouldKeepDraft?: (draft: Draft) => boolean
}

interface DraftForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>
  /** The values when the draft was started. An edit's changes are relative to these. */
  originalValues: Input
  hasContent: boolean
}

export function useDraft(draftName: string): Draft | undefined {
  return useStore(useWorkspace().drafts.store, ({ drafts }) => drafts[draftName])
}

function hasChanges({ files, values, originalValues }: Draft): boolean {
  return files.length > 0 || JSON.stringify(values) !== JSON.stringify(originalValues)
}

/** A form whose values are stored in a draft as they change, and restored from it. */
export function useDraftForm<Input extends FieldValues, Output>({
  draftName,
  schema,
  initialValues,
  shouldKeepDraft = hasChanges,
}: Options<Input, Output>): DraftForm<Input, Output> {
  const workspace = useWorkspace()
  const { drafts } = workspace
  const isKept = (draft: Draft | undefined): boolean =>
    draft !== undefined && (draft.pendingPick !== undefined || shouldKeepDraft(draft))
  const hasContent = useStore(drafts.store, (state) => isKept(state.drafts[draftName]))
  const [start] = useState(() => {
    const draft = hasContent ? drafts.findDraft(draftName) : undefined
    return {
      values: { ...initialValues, ...draft?.values },
      originalValues: { ...initialValues, ...draft?.originalValues },
    }
  })
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: start.values as DefaultValues<Input>,
  })
  const { subscribe } = form

  const removeEmptyDraft = useEffectEvent(() => {
    const draft = drafts.findDraft(draftName)
    if (draft && !isKept(draft)) void drafts.removeDraft(draftName).catch(ignoreStorageError)
  })

  useEffect(() => {
    void drafts.updateDraft(draftName, start).catch(ignoreStorageError)
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values, name }) {
        // Submitting also notifies, without a field name, after the save has removed the draft.
        if (name)
          void drafts.updateDraft(draftName, { values: { ...values } }).catch(ignoreStorageError)
      },
    })
    return () => {
      unsubscribe()
      removeEmptyDraft()
    }
  }, [subscribe, drafts, draftName, start])

  useEffect(() => {
    void removeOrphanedDrafts(workspace, draftName).catch(ignoreStorageError)
  }, [workspace, draftName])

  return { form, originalValues: start.originalValues, hasContent }
}
