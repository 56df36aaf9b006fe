import type { RouteDefinition } from "@/lib/routes"

export const drawingRoutes: RouteDefinition[] = []
