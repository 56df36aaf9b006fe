import type { ReactNode } from "react"

import { Button } from "@/components/ui/button"
import { ChipScroller } from "@/components/ui/chip-scroller"

import { matchSuggestions, normalizeName } from "./snag-suggestions"

interface Props {
  names: string[]
  /** The field's current text. */
  text: string
  onSelect: (name: string) => void
}

export function SuggestionChips({ names, text, onSelect }: Props): ReactNode {
  const matches = matchSuggestions(names, text)
  if (matches.length === 0) return null
  return (
    <ChipScroller>
      {matches.map((name) => {
        const isSelected = normalizeName(name) === normalizeName(text)
        return (
          <Button
            key={name}
            label={name}
            accessibilityHint="Fills in the field above"
            aria-selected={isSelected}
            size="compact"
            maxLineCount={1}
            variant={isSelected ? "primary" : "secondary"}
            className="max-w-64"
            onPress={() => onSelect(name)}
          />
        )
      })}
    </ChipScroller>
  )
}
