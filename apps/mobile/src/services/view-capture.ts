import type { RefObject } from "react"
import type { View } from "react-native"
import { captureRef } from "react-native-view-shot"

/**
 * Each method returns the URI of a JPEG cache file with the view's size in physical pixels. The
 * view needs `collapsable={false}`.
 */
export interface ViewCapture {
  captureView(view: RefObject<View | null>): Promise<string>
  /** Captures a photo-sized view at full quality, for encoding again. */
  captureLargeView(view: RefObject<View | null>): Promise<string>
}

async function captureJpeg(view: RefObject<View | null>, quality: number): Promise<string> {
  // The iOS default, drawViewHierarchyInRect, can return a blank image for a view that is larger
  // than the screen.
  const result = await captureRef(view, { format: "jpg", quality, useRenderInContext: true })
  // iOS returns a path, and Android a URI.
  return result.startsWith("/") ? `file://${result}` : result
}

export const deviceViewCapture: ViewCapture = {
  captureView: (view) => captureJpeg(view, 0.9),
  captureLargeView: (view) => captureJpeg(view, 1),
}
