import type { ComponentType } from "react"

import type { ResolverProps } from "@/features/uploads/failure-actions"

export const DRAWING_RESOLVERS: Record<string, ComponentType<ResolverProps>> = {}
