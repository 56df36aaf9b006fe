import Circle from "lucide-react-native/icons/circle"
import LineSquiggle from "lucide-react-native/icons/line-squiggle"
import MoveUpRight from "lucide-react-native/icons/move-up-right"
import type { ReactNode } from "react"
import { View } from "react-native"

import { type Glyph, Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { mergeClasses } from "@/lib/class-names"

import type { MarkupTool } from "./mark-paths"

const TOOLS: { tool: MarkupTool; label: string; glyph: Glyph }[] = [
  { tool: "arrow", label: "Arrow", glyph: MoveUpRight },
  { tool: "circle", label: "Circle", glyph: Circle },
  { tool: "freehand", label: "Freehand", glyph: LineSquiggle },
]

interface Props {
  selectedTool: MarkupTool
  onSelect: (tool: MarkupTool) => void
}

export function MarkupToolbar({ selectedTool, onSelect }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Tool" className="flex-row rounded-full bg-muted p-1">
      {TOOLS.map(({ tool, label, glyph }) => {
        const isSelected = tool === selectedTool
        return (
          <Touchable
            key={tool}
            role="radio"
            aria-checked={isSelected}
            className={mergeClasses(
              "min-h-[52px] flex-1 items-center justify-center gap-0.5 rounded-full",
              isSelected ? "bg-elevated" : "bg-muted",
            )}
            onPress={() => onSelect(tool)}
          >
            <Icon glyph={glyph} color={isSelected ? "foreground" : "muted-foreground"} />
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.4}
              className={mergeClasses("font-medium", isSelected && "text-foreground")}
            >
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}
