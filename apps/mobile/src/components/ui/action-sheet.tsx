import type { ReactNode } from "react"
import { ScrollView } from "react-native"

import type { Glyph } from "./icon"
import { ListRow } from "./list-row"
import { Sheet } from "./sheet"

export interface SheetAction {
  title: string
  subtitle?: string
  glyph: Glyph
  isDestructive?: boolean
  onPress: () => void
}

interface Props {
  title: string
  actions: SheetAction[]
  onClose: () => void
}

export function ActionSheet({ title, actions, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        {actions.map(({ onPress, ...action }, index) => (
          <ListRow
            key={action.title}
            {...action}
            className={index === actions.length - 1 ? "border-b-0" : undefined}
            onPress={() => {
              onClose()
              onPress()
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  )
}
