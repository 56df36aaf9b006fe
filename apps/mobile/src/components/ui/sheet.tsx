import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useKeyboardHeight } from "@/lib/use-keyboard-height"

import { IconButton } from "./icon-button"
import { Overlay } from "./overlay"
import { Text } from "./text"

interface Props {
  title: string
  onClose: () => void
  children: ReactNode
}

/** A bottom sheet that stays above the keyboard. Render it only while it is open. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()
  return (
    <Overlay onClose={onClose}>
      <View style={[styles.container, { paddingTop: insets.top + 24 }]}>
        <View
          role="dialog"
          aria-label={title}
          className="shrink rounded-t-3xl border border-b-0 border-border bg-background px-4"
          style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) + 12 }}
        >
          <View className="flex-row items-center py-2">
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              className="my-2 flex-1"
            >
              {title}
            </Text>
            <IconButton glyph={X} label="Close" className="-mr-3" onPress={onClose} />
          </View>
          {children}
        </View>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
})
