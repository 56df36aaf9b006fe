import type { RouteDefinition } from "@/lib/routes"

import { EditVisitScreen } from "./edit-visit-screen"
import { QuickVisitScreen } from "./quick-visit-screen"
import { VisitScreen } from "./visit-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      QuickVisit: {
        /** The project on screen when Quick visit was opened. */
        openProjectId?: string
        /** True if the user asked for the unfinished visit instead of a new one. */
        isResuming?: boolean
      }
      Visit: { visitId: string }
      EditVisit: { visitId: string }
    }
  }
}

export const visitRoutes: RouteDefinition[] = [
  { name: "QuickVisit", component: QuickVisitScreen, presentation: "modal" },
  { name: "Visit", component: VisitScreen, presentation: "card" },
  { name: "EditVisit", component: EditVisitScreen, presentation: "modal" },
]
