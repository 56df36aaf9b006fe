import type { RouteDefinition } from "@/lib/routes"

import { PhotoViewerScreen } from "./photo-viewer-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PhotoViewer: { photoIds: string[]; index: number; title?: string }
    }
  }
}

export const photoRoutes: RouteDefinition[] = [
  { name: "PhotoViewer", component: PhotoViewerScreen, presentation: "fullScreenModal" },
]
