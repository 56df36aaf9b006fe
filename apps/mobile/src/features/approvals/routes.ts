import type { RouteDefinition } from "@/lib/routes"

import type { ApprovalFormValues } from "./approval-form-schema"
import { ApprovalScreen } from "./approval-screen"
import { NewApprovalScreen } from "./new-approval-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NewApproval: { projectId: string; initialValues?: Partial<ApprovalFormValues> }
      Approval: { approvalId: string }
    }
  }
}

export const approvalRoutes: RouteDefinition[] = [
  { name: "NewApproval", component: NewApprovalScreen, presentation: "modal" },
  { name: "Approval", component: ApprovalScreen, presentation: "card" },
]
