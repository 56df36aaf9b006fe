import type { ReactNode } from "react"
import { ScrollView } from "react-native"

/** One line of compact buttons that scrolls across the gutter. The padding holds their hit slop. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
      contentContainerClassName="items-center gap-2 px-4 py-1"
    >
      {children}
    </ScrollView>
  )
}
