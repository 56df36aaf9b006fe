import { cssInterop } from "nativewind"
import type { ReactNode } from "react"
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
// Reanimated skips a spring when the system reduces motion.
const SPRING = { damping: 30, stiffness: 500, mass: 1 }

export type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> }

function SpringPressable({ style, disabled, ...props }: TouchableProps): ReactNode {
  const pressDepth = useSharedValue(0)
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressDepth.get() * 0.25,
    transform: [{ scale: 1 - pressDepth.get() * 0.02 }],
  }))
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      aria-disabled={disabled ?? undefined}
      onPressIn={() => pressDepth.set(withSpring(1, SPRING))}
      onPressOut={() => pressDepth.set(withSpring(0, SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  )
}

/** The base of every control. NativeWind resolves `className` before the animation is added. */
export const Touchable = cssInterop(SpringPressable, { className: "style" })
