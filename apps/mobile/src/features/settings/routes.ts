import { PlanScreen } from "@/features/plans/plan-screen"
import { InviteScreen } from "@/features/team/invite-screen"
import { LeaveStudioScreen } from "@/features/team/leave-studio-screen"
import { TeamScreen } from "@/features/team/team-screen"
import type { RouteDefinition } from "@/lib/routes"

import { DeleteDataScreen } from "./delete-data-screen"
import { DisplayNameScreen } from "./display-name-screen"
import { StudioDetailsScreen } from "./studio-details-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DeleteData: undefined
      DisplayName: undefined
      Invite: undefined
      LeaveStudio: undefined
      Plan: undefined
      StudioDetails: undefined
      Team: undefined
    }
  }
}

export const settingsRoutes: RouteDefinition[] = [
  { name: "DeleteData", component: DeleteDataScreen, presentation: "modal" },
  { name: "DisplayName", component: DisplayNameScreen, presentation: "modal" },
  { name: "Invite", component: InviteScreen, presentation: "modal" },
  { name: "LeaveStudio", component: LeaveStudioScreen, presentation: "modal" },
  { name: "Plan", component: PlanScreen, presentation: "card" },
  { name: "StudioDetails", component: StudioDetailsScreen, presentation: "modal" },
  { name: "Team", component: TeamScreen, presentation: "card" },
]
