import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { ComponentType } from "react"

/** Each feature's `routes.ts` adds its screens to `ReactNavigation.RootParamList`. */
export type RouteName = keyof ReactNavigation.RootParamList
export type RouteParams = { [Name in RouteName]: ReactNavigation.RootParamList[Name] }
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>

export type Presentation = "card" | "modal" | "fullScreenModal"

export type RouteDefinition = {
  [Name in RouteName]: {
    name: Name
    component: ComponentType<ScreenProps<Name>>
    presentation: Presentation
  }
}[RouteName]
