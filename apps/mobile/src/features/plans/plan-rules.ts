import type { Records, Schemas } from "@/api/types"

export const FREE_ACTIVE_PROJECT_LIMIT = 2

export const PLAN_NAMES: Record<Schemas["Plan"], string> = { free: "Free", pro: "Pro" }

export function countActiveProjects(projects: Records["project"][]): number {
  return projects.filter(({ status }) => status === "active").length
}

/** Whether one more project can be active. Before the studio is downloaded, the server decides. */
export function canActivateProject(
  studio: Records["studio"] | null,
  projects: Records["project"][],
): boolean {
  return studio?.plan !== "free" || countActiveProjects(projects) < FREE_ACTIVE_PROJECT_LIMIT
}

export function describeUsage(plan: Schemas["Plan"], activeCount: number): string {
  if (plan === "pro") return "Unlimited active projects"
  if (activeCount > FREE_ACTIVE_PROJECT_LIMIT) {
    return `${activeCount} active projects, over the limit of ${FREE_ACTIVE_PROJECT_LIMIT}`
  }
  return `${activeCount} of ${FREE_ACTIVE_PROJECT_LIMIT} active projects`
}
