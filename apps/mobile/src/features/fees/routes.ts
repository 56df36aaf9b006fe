import type { RouteDefinition } from "@/lib/routes"

import { MilestoneFormScreen } from "./milestone-form-screen"
import { MilestoneScreen } from "./milestone-screen"
import { PaymentFormScreen } from "./payment-form-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Milestone: { projectId: string; milestoneId: string }
      MilestoneForm: { projectId: string; milestoneId?: string }
      PaymentForm: { projectId: string; milestoneId: string; paymentId?: string }
    }
  }
}

export const feeRoutes: RouteDefinition[] = [
  { name: "Milestone", component: MilestoneScreen, presentation: "card" },
  { name: "MilestoneForm", component: MilestoneFormScreen, presentation: "modal" },
  { name: "PaymentForm", component: PaymentFormScreen, presentation: "modal" },
]
