import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from "@react-navigation/native"

import type { ProjectTabName } from "./project-tabs"

/** The name under which `useStoredValue` keeps the id of the project opened last. */
export const LAST_OPENED_PROJECT = "last-opened-project"

/** Returns an action for `navigation.dispatch` that leaves one project open above the drawer. */
export function buildShowProjectAction(
  projectId: string,
  tab: ProjectTabName = "visits",
): (state: NavigationState) => NavigationAction {
  return (state) => {
    const openRoute = state.routes.find(({ name }) => name === "Project")
    const routes = [
      ...state.routes.slice(0, 1),
      { key: openRoute?.key, name: "Project", params: { projectId, tab } },
    ]
    return CommonActions.reset({ index: 1, routes } as Parameters<typeof CommonActions.reset>[0])
  }
}
