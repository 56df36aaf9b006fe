import { useState } from "react"

import { useWorkspace } from "@/features/workspace/workspace-context"

import { buildSuggestions, type SnagSuggestions } from "./snag-suggestions"

/** Reads the suggestions once, so that a sync does not reorder them during a press. */
export function useSnagSuggestions(projectId: string, editedSnagId?: string): SnagSuggestions {
  const { view } = useWorkspace()
  const [suggestions] = useState(() => {
    const otherSnags = view.listRecords("snag").filter(({ id }) => id !== editedSnagId)
    return buildSuggestions(otherSnags, projectId)
  })
  return suggestions
}
