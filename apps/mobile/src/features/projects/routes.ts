import type { RouteDefinition } from "@/lib/routes"

import { ProjectFormScreen } from "./project-form-screen"
import { ProjectScreen } from "./project-screen"
import type { ProjectTabName } from "./project-tabs"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Project: { projectId: string; tab?: ProjectTabName }
      /** With `isForVisit`, saving returns to Quick visit instead of opening the project. */
      ProjectForm: { projectId?: string; isForVisit?: boolean }
    }
  }
}

export const projectRoutes: RouteDefinition[] = [
  { name: "Project", component: ProjectScreen, presentation: "card" },
  { name: "ProjectForm", component: ProjectFormScreen, presentation: "modal" },
]
