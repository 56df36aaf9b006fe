import type { RouteDefinition } from "@/lib/routes"

import { UploadsScreen } from "./uploads-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** Uploads above the current screen, so that Back returns to it. */
      UploadQueue: undefined
    }
  }
}

export const uploadRoutes: RouteDefinition[] = [
  { name: "UploadQueue", component: UploadsScreen, presentation: "card" },
]
