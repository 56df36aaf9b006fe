import { useWindowDimensions } from "react-native"

const MIN_TWO_COLUMN_WIDTH = 280

/** True when the text size leaves no room for two labels side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_TWO_COLUMN_WIDTH
}
