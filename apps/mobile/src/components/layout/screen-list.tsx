import { FlashList, type FlashListProps } from "@shopify/flash-list"
import { type ReactNode, useState } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"

const FLOATING_BUTTON_CLEARANCE = 96

/** The bottom padding that keeps scrolled content clear of the floating button. */
export function useBottomClearance(): number {
  return useSafeAreaInsets().bottom + FLOATING_BUTTON_CLEARANCE
}

interface Props<Item> extends Omit<FlashListProps<Item>, "onRefresh"> {
  onRefresh: () => Promise<void>
}

/** A screen's main list, with the gutter and pull-to-refresh. Rows are recycled. */
export function ScreenList<Item extends { id: string }>({
  onRefresh,
  ...props
}: Props<Item>): ReactNode {
  const paddingBottom = useBottomClearance()
  const [isRefreshing, setIsRefreshing] = useState(false)
  const flexGrow = props.data?.length ? 0 : 1
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom, flexGrow }}
      // With scroll anchoring, a row added at the top would appear off screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true)
        void onRefresh().finally(() => setIsRefreshing(false))
      }}
      {...props}
    />
  )
}
