import { photoRoutes } from "@/features/photos/routes"
import { projectRoutes } from "@/features/projects/routes"
import { shareLinkRoutes } from "@/features/share-link/routes"
import { uploadRoutes } from "@/features/uploads/routes"
import { visitRoutes } from "@/features/visits/routes"
import type { RouteDefinition } from "@/lib/routes"

export const STACK_ROUTES: RouteDefinition[] = [
  ...photoRoutes,
  ...projectRoutes,
  ...shareLinkRoutes,
  ...uploadRoutes,
  ...visitRoutes,
]
