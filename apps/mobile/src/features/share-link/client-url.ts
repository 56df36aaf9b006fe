import type { Records } from "@/api/types"

export function buildClientUrl(apiUrl: string, project: Records["project"]): string {
  return `${apiUrl}/c/${project.shareToken}`
}
