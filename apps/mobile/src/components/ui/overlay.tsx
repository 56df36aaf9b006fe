import { NavigationContext } from "@react-navigation/native"
import { Portal, PortalHost } from "@rn-primitives/portal"
import { createContext, type ReactNode, use, useEffect, useId, useMemo, useState } from "react"
import { Keyboard, Pressable, StyleSheet, View } from "react-native"
import Animated, { FadeIn } from "react-native-reanimated"

import { useAndroidBack } from "@/lib/use-android-back"

interface OverlayHostValue {
  hostName: string
  changeOpenCount: (difference: number) => void
}

const OverlayHostContext = createContext<OverlayHostValue | null>(null)

/** Every screen has a host of its own, because a native modal covers a host at the app's root. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const hostName = useId()
  const [openCount, setOpenCount] = useState(0)
  const host = useMemo<OverlayHostValue>(
    () => ({
      hostName,
      changeOpenCount: (difference) => setOpenCount((count) => count + difference),
    }),
    [hostName],
  )
  return (
    <OverlayHostContext value={host}>
      <View className="flex-1" collapsable={false} aria-hidden={openCount > 0}>
        {children}
      </View>
      <PortalHost name={hostName} />
    </OverlayHostContext>
  )
}

interface Props {
  onClose: () => void
  children: ReactNode
}

/**
 * Covers the screen with a backdrop, which closes it, as does Android's back button. `children`
 * update one render late, so a text input's state must be held by a component inside them.
 */
export function Overlay({ onClose, children }: Props): ReactNode {
  const name = useId()
  const navigation = use(NavigationContext)
  const host = use(OverlayHostContext)
  if (!host) throw new Error("Overlay was rendered outside OverlayHost")

  useAndroidBack(() => {
    // An overlay stays mounted under a screen that it opened.
    if (navigation?.isFocused() === false) return false
    onClose()
    return true
  })

  useEffect(() => {
    Keyboard.dismiss()
    host.changeOpenCount(1)
    return () => host.changeOpenCount(-1)
  }, [host])

  return (
    <Portal name={name} hostName={host.hostName}>
      <Animated.View
        key={name}
        entering={FadeIn.duration(150)}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
      >
        <Pressable aria-hidden className="absolute inset-0 bg-black/50" onPress={onClose} />
        {children}
      </Animated.View>
    </Portal>
  )
}
