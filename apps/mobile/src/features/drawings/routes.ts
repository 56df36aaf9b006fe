import type { RouteDefinition } from "@/lib/routes"

import { DrawingScreen } from "./drawing-screen"
import { RenameDrawingScreen } from "./rename-drawing-screen"
import { SetReviewScreen } from "./set-review-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Drawing: { drawingId: string }
      /** Reviews the files that `usePickDrawings` has added to the project's draft. */
      DrawingSet: { projectId: string }
      RenameDrawing: { drawingId: string }
    }
  }
}

export const drawingRoutes: RouteDefinition[] = [
  { name: "Drawing", component: DrawingScreen, presentation: "card" },
  { name: "DrawingSet", component: SetReviewScreen, presentation: "modal" },
  { name: "RenameDrawing", component: RenameDrawingScreen, presentation: "modal" },
]
