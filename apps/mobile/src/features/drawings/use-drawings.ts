import { useMemo } from "react"

import { useProjectRecords, useRecord, useRecords } from "@/features/workspace/use-records"

import {
  type Drawing,
  type DrawingSummary,
  selectListedDrawings,
  summarizeDrawings,
} from "./drawing-rules"

/** The project's drawings in sheet order, with the revisions that are still on this phone. */
export function useDrawings(projectId: string): DrawingSummary[] {
  const drawings = useProjectRecords("drawing", projectId)
  const revisions = useRecords("drawingRevision")
  return useMemo(() => summarizeDrawings(drawings, revisions), [drawings, revisions])
}

/** The drawings that the Drawings tabs of all projects list, in no particular order. */
export function useListedDrawings(): Drawing[] {
  const drawings = useRecords("drawing")
  const revisions = useRecords("drawingRevision")
  return useMemo(() => selectListedDrawings(drawings, revisions), [drawings, revisions])
}

export function useDrawing(drawingId: string): DrawingSummary | undefined {
  const drawing = useRecord("drawing", drawingId)
  const revisions = useRecords("drawingRevision")
  return useMemo(
    () => (drawing ? summarizeDrawings([drawing], revisions)[0] : undefined),
    [drawing, revisions],
  )
}
