import ChevronDown from "lucide-react-native/icons/chevron-down"
import type { ReactNode } from "react"

import { Icon } from "@/components/ui/icon"
import { ListRow, type ListRowProps } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { useIsLargeText } from "@/lib/use-is-large-text"

interface Props extends ListRowProps {
  actionLabel?: string
}

/** Shows what a form has preselected, and offers to change it. */
export function SelectionRow({ leading, actionLabel = "Change", ...props }: Props): ReactNode {
  const isLargeText = useIsLargeText()
  return (
    <ListRow
      maxLineCount={2}
      leading={!isLargeText && leading}
      trailing={
        isLargeText ? <Icon glyph={ChevronDown} /> : <Text variant="label">{actionLabel}</Text>
      }
      className="rounded-xl border-b-0 bg-muted px-3"
      {...props}
    />
  )
}
