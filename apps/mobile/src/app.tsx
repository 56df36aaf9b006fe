import { QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { StatusBar } from "expo-status-bar"
import { type ReactNode, useState } from "react"
import { useColorScheme } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { ErrorBoundary } from "@/components/layout/error-boundary"
import { SessionRouter } from "@/navigation/session-router"
import type { Services } from "@/services/services"
import { ServicesContext } from "@/services/services-context"
import { Theme } from "@/theme/theme"

function createQueryClient(): QueryClient {
  // Queries read local records, so they run without a connection and are never stale by age.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false },
    },
  })
}

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient)
  const themeName = useColorScheme() === "dark" ? "dark" : "light"
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <Theme name={themeName}>
                <StatusBar style="auto" />
                <ErrorBoundary>
                  <SessionRouter />
                </ErrorBoundary>
              </Theme>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  )
}
