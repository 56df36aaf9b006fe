import type { RouteDefinition } from "@/lib/routes"

import { EditSnagScreen } from "./edit-snag-screen"
import { NewSnagScreen } from "./new-snag-screen"
import type { SnagPin } from "./snag-rules"
import { SnagScreen } from "./snag-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NewSnag: { projectId: string; pin?: SnagPin }
      Snag: { snagId: string }
      EditSnag: { snagId: string }
    }
  }
}

export const snagRoutes: RouteDefinition[] = [
  { name: "NewSnag", component: NewSnagScreen, presentation: "modal" },
  { name: "Snag", component: SnagScreen, presentation: "card" },
  { name: "EditSnag", component: EditSnagScreen, presentation: "modal" },
]
