import type { RouteDefinition } from "@/lib/routes"

export const settingsRoutes: RouteDefinition[] = []
