import type { RouteDefinition } from "@/lib/routes"

export const approvalRoutes: RouteDefinition[] = []
