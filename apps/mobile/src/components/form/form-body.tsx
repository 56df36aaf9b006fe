import { type ReactNode, useState } from "react"
import { StyleSheet, View } from "react-native"
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { ErrorBanner } from "@/components/ui/banner"

/** The space kept under the caret, for the rest of its field and one line of its error. */
const CARET_CLEARANCE = 52

interface Props {
  /** The main action, pinned above the keyboard. */
  footer?: ReactNode
  /** Why the main action failed. */
  errorMessage?: string | null
  children: ReactNode
}

export function FormBody({ footer, errorMessage, children }: Props): ReactNode {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(72)
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-2 border-t border-border bg-background px-4 py-3"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <ErrorBanner message={errorMessage} />
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      <View style={{ height: insets.bottom }} />
    </>
  )
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: 16, paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 },
})
