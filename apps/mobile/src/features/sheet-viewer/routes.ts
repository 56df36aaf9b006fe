import type { RouteDefinition } from "@/lib/routes"

export const sheetViewerRoutes: RouteDefinition[] = []
