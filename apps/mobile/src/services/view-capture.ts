import type { RefObject } from "react"
import type { View } from "react-native"
import { captureRef } from "react-native-view-shot"

export interface ViewCapture {
  /** Returns the URI of a JPEG cache file. The view needs `collapsable={false}`. */
  captureView(view: RefObject<View | null>): Promise<string>
}

export const deviceViewCapture: ViewCapture = {
  async captureView(view) {
    const result = await captureRef(view, { format: "jpg", quality: 0.9 })
    // iOS returns a path, and Android a URI.
    return result.startsWith("/") ? `file://${result}` : result
  },
}
