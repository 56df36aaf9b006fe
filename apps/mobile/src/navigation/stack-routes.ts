import { approvalRoutes } from "@/features/approvals/routes"
import { cameraRoutes } from "@/features/camera/routes"
import { drawingRoutes } from "@/features/drawings/routes"
import { feeRoutes } from "@/features/fees/routes"
import { photoRoutes } from "@/features/photos/routes"
import { projectRoutes } from "@/features/projects/routes"
import { reportRoutes } from "@/features/reports/routes"
import { searchRoutes } from "@/features/search/routes"
import { settingsRoutes } from "@/features/settings/routes"
import { shareLinkRoutes } from "@/features/share-link/routes"
import { sheetViewerRoutes } from "@/features/sheet-viewer/routes"
import { snagRoutes } from "@/features/snags/routes"
import { uploadRoutes } from "@/features/uploads/routes"
import { visitRoutes } from "@/features/visits/routes"
import type { RouteDefinition } from "@/lib/routes"

export const STACK_ROUTES: RouteDefinition[] = [
  ...approvalRoutes,
  ...drawingRoutes,
  ...feeRoutes,
  ...settingsRoutes,
  ...snagRoutes,
  ...photoRoutes,
  ...projectRoutes,
  ...shareLinkRoutes,
  ...cameraRoutes,
  ...sheetViewerRoutes,
  ...reportRoutes,
  ...searchRoutes,
  ...uploadRoutes,
  ...visitRoutes,
]
