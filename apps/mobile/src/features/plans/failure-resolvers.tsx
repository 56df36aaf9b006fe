import type { ComponentType } from "react"

import type { ResolverProps } from "@/features/uploads/failure-actions"

export const PLAN_RESOLVERS: Record<string, ComponentType<ResolverProps>> = {}
