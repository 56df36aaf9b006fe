import type { RouteDefinition } from "@/lib/routes"

import { SearchScreen } from "./search-screen"

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Search: undefined
    }
  }
}

export const searchRoutes: RouteDefinition[] = [
  { name: "Search", component: SearchScreen, presentation: "card" },
]
