import type { ComponentProps, ReactNode } from "react"
import { ScrollView } from "react-native"

import { EmptyState } from "@/components/ui/empty-state"

import { Screen } from "./screen"

/** A whole screen with one message and its action. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow px-4">
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  )
}
