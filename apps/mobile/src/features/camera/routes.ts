import type { RouteDefinition } from "@/lib/routes"

export const cameraRoutes: RouteDefinition[] = []
