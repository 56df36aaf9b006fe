import type { RouteDefinition } from "@/lib/routes"

export const feeRoutes: RouteDefinition[] = []
