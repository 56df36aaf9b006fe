import type { Project } from "@/features/projects/project-rules"
import { countDaysSince } from "@/lib/dates"
import { compareStrings } from "@/lib/text"

import type { Visit } from "./visit-rules"

const RECENT_VISIT_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000

interface FilingInput {
  projects: Project[]
  visits: Visit[]
  memberId: string
  lastOpenedProjectId: string | null
}

export interface Filing {
  projectId: string
  /** Tells the user why the project was chosen. */
  reason: string
}

/** Chooses the project for a new visit, or returns null if every project is archived. */
export function chooseFiling({
  projects,
  visits,
  memberId,
  lastOpenedProjectId,
}: FilingInput): Filing | null {
  const candidates = projects.filter(({ status }) => status !== "archived")
  const candidateIds = new Set(candidates.map(({ id }) => id))
  const cutoff = Date.now() - RECENT_VISIT_MAX_AGE_MS

  const [latestVisit] = visits
    .filter(({ createdBy, projectId }) => createdBy === memberId && candidateIds.has(projectId))
    .filter(({ loggedAt }) => Date.parse(loggedAt) >= cutoff)
    .sort((first, second) => Date.parse(second.loggedAt) - Date.parse(first.loggedAt))
  if (latestVisit) {
    return {
      projectId: latestVisit.projectId,
      reason: `Your last visit, ${formatAge(latestVisit.loggedAt)}`,
    }
  }
  if (lastOpenedProjectId && candidateIds.has(lastOpenedProjectId)) {
    return { projectId: lastOpenedProjectId, reason: "The project you opened last" }
  }
  const [newest] = candidates.sort((first, second) =>
    compareStrings(second.createdAt, first.createdAt),
  )
  return newest ? { projectId: newest.id, reason: "Your newest project" } : null
}

function formatAge(instant: string): string {
  const dayCount = countDaysSince(instant)
  if (dayCount <= 0) return "today"
  // Non-breaking spaces keep the age on one line.
  return dayCount === 1 ? "yesterday" : `${dayCount}\u00A0days\u00A0ago`
}
