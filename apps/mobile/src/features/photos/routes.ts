import { MarkupScreen } from "@/features/markup/markup-screen"
import type { RouteDefinition } from "@/lib/routes"

import type { PhotoOwner } from "./draft-photos"
import { PhotoViewerScreen } from "./photo-viewer-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `photoId` is a photo of the draft, or a saved photo of the record that the draft edits. */
      Markup: PhotoOwner & { photoId: string }
      PhotoViewer: { photoIds: string[]; index: number; title?: string }
    }
  }
}

export const photoRoutes: RouteDefinition[] = [
  { name: "Markup", component: MarkupScreen, presentation: "fullScreenModal" },
  { name: "PhotoViewer", component: PhotoViewerScreen, presentation: "fullScreenModal" },
]
