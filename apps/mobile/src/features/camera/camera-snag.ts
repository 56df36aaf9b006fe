import { useStore } from "zustand"

import type { PhotoDestination } from "@/features/photos/draft-photos"
import {
  buildLastUsedValues,
  EMPTY_SNAG_VALUES,
  type SnagFormValues,
} from "@/features/snags/snag-form"
import { MAX_SNAG_PHOTO_COUNT, type Snag } from "@/features/snags/snag-rules"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { getToday } from "@/lib/dates"

const DRAFT_NAME_PREFIX = "camera-snag/"

export function buildSnagDestination(projectId: string): PhotoDestination {
  return {
    draftName: DRAFT_NAME_PREFIX + projectId,
    ownerType: "snagBefore",
    maxPhotoCount: MAX_SNAG_PHOTO_COUNT,
    savedPhotoCount: 0,
  }
}

/** Returns the project of the snag that was photographed in Snag mode and is not saved yet. */
export function useUnsavedSnagProjectId(): string | undefined {
  return useStore(useWorkspace().drafts.store, ({ drafts }) =>
    Object.values(drafts)
      .find(({ name, files }) => name.startsWith(DRAFT_NAME_PREFIX) && files.length > 0)
      ?.name.slice(DRAFT_NAME_PREFIX.length),
  )
}

/** Starts from the member's latest snag, or else the team's. An elapsed due date is left out. */
export function buildNextSnagValues(projectSnags: Snag[], memberId: string): SnagFormValues {
  const snags = [...projectSnags].sort(
    (first, second) => Date.parse(second.loggedAt) - Date.parse(first.loggedAt),
  )
  const previous = snags.find(({ createdBy }) => createdBy === memberId) ?? snags[0]
  if (!previous) return EMPTY_SNAG_VALUES
  const dueDate = previous.dueDate && previous.dueDate >= getToday() ? previous.dueDate : null
  return buildLastUsedValues({ ...previous, dueDate })
}
