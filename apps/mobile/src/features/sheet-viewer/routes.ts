import type { RouteDefinition } from "@/lib/routes"

import { SheetViewerScreen } from "./sheet-viewer-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** Shows a confirmed revision at the pin of `snagId`, or asks for that pin if `isPlacing`. */
      SheetViewer: { revisionId: string; snagId?: string; isPlacing?: boolean }
    }
  }
}

export const sheetViewerRoutes: RouteDefinition[] = [
  { name: "SheetViewer", component: SheetViewerScreen, presentation: "card" },
]
