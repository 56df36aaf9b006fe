import { type ReactNode, useEffect } from "react"
import { AccessibilityInfo, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { create } from "zustand"

import { useKeyboardHeight } from "@/lib/use-keyboard-height"

import { Text } from "./text"

const TOAST_DURATION_MS = 3_500
/** Clears the floating button, or the footer of a form. */
const BOTTOM_OFFSET = 88

const useToastStore = create<{ toast: { message: string } | null }>(() => ({ toast: null }))

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } })
  AccessibilityInfo.announceForAccessibility(message)
}

export function hideToast(): void {
  useToastStore.setState({ toast: null })
}

export function Toast(): ReactNode {
  const bottom = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight()) + BOTTOM_OFFSET
  const toast = useToastStore((state) => state.toast)

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(hideToast, TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  return (
    <View className="absolute inset-x-4 items-center" style={{ bottom, pointerEvents: "none" }}>
      <View role="status" className="rounded-3xl border border-background bg-foreground px-5 py-3">
        <Text variant="label" className="text-center text-background">
          {toast.message}
        </Text>
      </View>
    </View>
  )
}
