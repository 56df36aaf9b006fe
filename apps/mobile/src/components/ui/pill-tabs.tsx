import { type ReactNode, useEffect, useRef } from "react"
import { ScrollView, View } from "react-native"

import { mergeClasses } from "@/lib/class-names"
import { useIsLargeText } from "@/lib/use-is-large-text"
import { useIsNarrowScreen } from "@/lib/use-is-narrow-screen"

import type { Choice } from "./chips"
import { CONTROL_MAX_FONT_SCALE, Text } from "./text"
import { Touchable } from "./touchable"

interface Props<Value extends string> {
  tabs: Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function PillTabs<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactNode {
  const isNarrow = useIsNarrowScreen()
  const isWrapped = useIsLargeText()
  const scrollView = useRef<ScrollView>(null)
  const isSelectionInSecondHalf = tabs.findIndex((tab) => tab.value === value) > tabs.length / 2

  // The tabs can overflow at text sizes below the one that wraps them.
  useEffect(() => {
    if (isSelectionInSecondHalf) scrollView.current?.scrollToEnd()
    else scrollView.current?.scrollTo({ x: 0 })
  }, [isSelectionInSecondHalf])

  return (
    <View role="tablist" className="overflow-hidden rounded-3xl bg-muted">
      <ScrollView
        ref={scrollView}
        horizontal={!isWrapped}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName={isWrapped ? "flex-row flex-wrap px-1" : "grow px-1"}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              className={mergeClasses("min-h-12 grow py-1", isWrapped && "min-w-[25%]")}
              onPress={() => onChange(tab.value)}
            >
              <View
                className={mergeClasses(
                  "grow items-center justify-center rounded-full px-1.5",
                  isSelected ? "bg-elevated" : "bg-muted",
                )}
              >
                <Text
                  variant="label"
                  maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
                  className={mergeClasses(
                    isNarrow && "text-xs",
                    !isSelected && "font-medium text-muted-foreground",
                  )}
                >
                  {tab.label}
                </Text>
              </View>
            </Touchable>
          )
        })}
      </ScrollView>
    </View>
  )
}
