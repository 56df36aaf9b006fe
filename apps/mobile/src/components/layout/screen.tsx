import { createContext, type ReactNode, use } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { OverlayHost } from "@/components/ui/overlay"
import { Toast } from "@/components/ui/toast"

const PAGE_SHEET_TOP_PADDING = 8

/** True inside an iOS modal, which starts below the status bar. */
export const PageSheetContext = createContext(false)

/** The root of every screen. Sheets and dialogs must be rendered inside it. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets()
  const paddingTop = use(PageSheetContext) ? PAGE_SHEET_TOP_PADDING : insets.top
  return (
    <View className="flex-1 bg-background">
      <OverlayHost>
        <View
          className="flex-1"
          style={{ paddingTop, paddingLeft: insets.left, paddingRight: insets.right }}
        >
          {children}
        </View>
      </OverlayHost>
      <Toast />
    </View>
  )
}
