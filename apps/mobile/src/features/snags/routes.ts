import type { RouteDefinition } from "@/lib/routes"

export const snagRoutes: RouteDefinition[] = []
