import { vars } from "nativewind"
import { createContext, type ReactNode, use } from "react"
import { View } from "react-native"

import palette from "./palette.json"

export type ThemeName = keyof typeof palette
export type ColorToken = keyof typeof palette.light

function buildVariables(themeName: ThemeName): ReturnType<typeof vars> {
  const entries = Object.entries(palette[themeName]).map(([token, color]) => [`--${token}`, color])
  return vars(Object.fromEntries(entries))
}

const VARIABLES = { light: buildVariables("light"), dark: buildVariables("dark") }
const ThemeContext = createContext<ThemeName>("light")

/** Sets the colours of classes such as `bg-muted`, and of `useColors`, for its subtree. */
export function Theme({ name, children }: { name: ThemeName; children: ReactNode }): ReactNode {
  return (
    <ThemeContext value={name}>
      <View className="flex-1 bg-background" style={VARIABLES[name]}>
        {children}
      </View>
    </ThemeContext>
  )
}

export function useThemeName(): ThemeName {
  return use(ThemeContext)
}

export function useColors(): Record<ColorToken, string> {
  return palette[useThemeName()]
}
