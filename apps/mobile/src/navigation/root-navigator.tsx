import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ComponentType, ReactNode } from "react"
import { Platform } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"

import { PageSheetContext } from "@/components/layout/screen"
import { usePickerRecovery } from "@/features/photos/use-picker-recovery"
import type { RouteParams } from "@/lib/routes"
import { useColors, useThemeName } from "@/theme/theme"

import { DrawerNavigator } from "./drawer-navigator"
import { STACK_ROUTES } from "./stack-routes"

const Stack = createNativeStackNavigator<RouteParams>()

export function RootNavigator(): ReactNode {
  const { background } = useColors()
  const baseTheme = useThemeName() === "dark" ? DarkTheme : DefaultTheme
  usePickerRecovery()
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background, card: background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={DrawerNavigator} />
        {STACK_ROUTES.map(({ name, component, presentation }) => (
          <Stack.Screen
            key={name}
            name={name}
            // RouteDefinition pairs each name with its props, which the union here no longer shows.
            component={component as ComponentType}
            // On iOS an explicit "card" opens behind a modal, whereas the default opens above it.
            options={presentation === "card" ? {} : { presentation }}
            layout={({ children }) => (
              // A native modal is outside the app's gesture root.
              <GestureHandlerRootView>
                <PageSheetContext value={Platform.OS === "ios" && presentation === "modal"}>
                  {children}
                </PageSheetContext>
              </GestureHandlerRootView>
            )}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
