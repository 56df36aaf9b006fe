import type { ComponentProps, ReactNode } from "react"
import { ScrollView } from "react-native"

import { EmptyState } from "@/components/ui/empty-state"

import { Screen } from "./screen"

interface Props extends ComponentProps<typeof EmptyState> {
  header?: ReactNode
}

/** A whole screen with one message and its action. */
export function MessageScreen({ header, ...props }: Props): ReactNode {
  return (
    <Screen>
      {header}
      <ScrollView contentContainerClassName="grow px-4 pb-14">
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  )
}
