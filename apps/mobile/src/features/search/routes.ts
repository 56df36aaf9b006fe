import type { RouteDefinition } from "@/lib/routes"

export const searchRoutes: RouteDefinition[] = []
