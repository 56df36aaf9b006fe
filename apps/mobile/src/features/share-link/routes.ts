import type { RouteDefinition } from "@/lib/routes"

import { ShareLinkScreen } from "./share-link-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ShareLink: { projectId: string }
    }
  }
}

export const shareLinkRoutes: RouteDefinition[] = [
  { name: "ShareLink", component: ShareLinkScreen, presentation: "modal" },
]
