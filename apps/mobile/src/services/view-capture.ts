import type { RefObject } from "react"
import type { View } from "react-native"
import { type CaptureOptions, captureRef } from "react-native-view-shot"

/**
 * Each method returns the URI of a JPEG cache file with the view's size in physical pixels. The
 * view needs `collapsable={false}`.
 */
export interface ViewCapture {
  captureView(view: RefObject<View | null>): Promise<string>
  /** Captures a view that can exceed the screen, at full quality for encoding again. */
  captureLargeView(view: RefObject<View | null>): Promise<string>
}

async function captureJpeg(view: RefObject<View | null>, options: CaptureOptions): Promise<string> {
  const result = await captureRef(view, { format: "jpg", ...options })
  // iOS returns a path, and Android a URI.
  return result.startsWith("/") ? `file://${result}` : result
}

export const deviceViewCapture: ViewCapture = {
  captureView: (view) => captureJpeg(view, { quality: 0.9 }),
  // The iOS default, drawViewHierarchyInRect, returns a blank image for a large view.
  captureLargeView: (view) => captureJpeg(view, { quality: 1, useRenderInContext: true }),
}
