import type { ReactNode } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"

import { mergeClasses } from "@/lib/class-names"

import { ListRow, type ListRowProps } from "./list-row"

const THUMB_TRAVEL = 20

interface Props extends Pick<ListRowProps, "title" | "subtitle" | "glyph" | "disabled"> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** A switch whose touch target is its whole row. */
export function SwitchRow({ isOn, onChange, ...props }: Props): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }))
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      accessibilityHint={props.subtitle ?? undefined}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={mergeClasses(
            "w-[50px] items-start rounded-full p-[3px]",
            isOn ? "bg-foreground" : "bg-control",
          )}
        >
          <Animated.View style={thumbStyle}>
            <View className="h-6 w-6 rounded-full bg-background" />
          </Animated.View>
        </View>
      }
      {...props}
    />
  )
}
