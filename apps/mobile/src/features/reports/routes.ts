import type { RouteDefinition } from "@/lib/routes"

export const reportRoutes: RouteDefinition[] = []
