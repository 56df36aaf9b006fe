import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { mergeClasses } from "@/lib/class-names"

import type { Choice } from "./chips"
import { Text } from "./text"
import { Touchable } from "./touchable"

interface Props<Value extends string> {
  tabs: Choice<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function PillTabs<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="tablist" className="overflow-hidden rounded-full bg-muted">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-1"
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              className="min-h-12 grow py-1"
              onPress={() => onChange(tab.value)}
            >
              <View
                className={mergeClasses(
                  "grow items-center justify-center rounded-full px-2",
                  isSelected ? "bg-elevated" : "bg-muted",
                )}
              >
                <Text
                  variant="label"
                  className={isSelected ? "" : "font-medium text-muted-foreground"}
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
