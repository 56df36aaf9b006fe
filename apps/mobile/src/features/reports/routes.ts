import type { RouteDefinition } from "@/lib/routes"

import { HandoverScreen } from "./handover-screen"
import { SnagListsScreen } from "./snag-lists-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Handover: { projectId: string }
      SnagLists: { projectId: string }
    }
  }
}

export const reportRoutes: RouteDefinition[] = [
  { name: "Handover", component: HandoverScreen, presentation: "modal" },
  { name: "SnagLists", component: SnagListsScreen, presentation: "modal" },
]
