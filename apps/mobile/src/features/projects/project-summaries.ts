import { useMemo } from "react"

import { compareVisits, type Visit } from "@/features/visits/visit-rules"
import { useRecords } from "@/features/workspace/use-records"
import { compareStrings } from "@/lib/text"

import type { Project } from "./project-rules"

export interface ProjectSummary extends Project {
  lastVisitDate: string | null
  /** From the latest visit that the client can see, as on the client page. */
  coverPhotoId: string | null
}

/** Returns the projects, most recently visited or created first. */
function summarizeProjects(projects: Project[], visits: Visit[]): ProjectSummary[] {
  const latestVisits = indexLatestVisits(visits)
  const coverVisits = indexLatestVisits(
    visits.filter((visit) => visit.visibleToClient && visit.photoIds.length > 0),
  )
  const summaries = projects.map((project) => ({
    ...project,
    lastVisitDate: latestVisits.get(project.id)?.date ?? null,
    coverPhotoId: coverVisits.get(project.id)?.photoIds[0] ?? null,
  }))
  return summaries.sort((first, second) => compareStrings(getSortKey(second), getSortKey(first)))
}

function getSortKey({ lastVisitDate, createdAt }: ProjectSummary): string {
  return `${lastVisitDate ?? createdAt.slice(0, 10)} ${createdAt}`
}

function indexLatestVisits(visits: Visit[]): Map<string, Visit> {
  const visitsByProjectId = new Map<string, Visit>()
  for (const visit of visits) {
    const latest = visitsByProjectId.get(visit.projectId)
    if (!latest || compareVisits(visit, latest) < 0) visitsByProjectId.set(visit.projectId, visit)
  }
  return visitsByProjectId
}

export function useProjectSummaries(): ProjectSummary[] {
  const projects = useRecords("project")
  const visits = useRecords("visit")
  return useMemo(() => summarizeProjects(projects, visits), [projects, visits])
}
