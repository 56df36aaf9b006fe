import type { RouteDefinition } from "@/lib/routes"

import { ProjectFormScreen } from "./project-form-screen"
import { ProjectScreen } from "./project-screen"
import type { ProjectTabName } from "./project-tabs"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Project: { projectId: string; tab?: ProjectTabName }
      ProjectForm: {
        projectId?: string
        /** Saving returns to Quick visit instead of opening the project. */
        isForVisit?: boolean
        /** The form opens with Handed over selected. */
        isHandover?: boolean
      }
    }
  }
}

export const projectRoutes: RouteDefinition[] = [
  { name: "Project", component: ProjectScreen, presentation: "card" },
  { name: "ProjectForm", component: ProjectFormScreen, presentation: "modal" },
]
