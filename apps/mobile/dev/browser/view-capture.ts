import type { RefObject } from "react"
import type { View } from "react-native"

import { deviceViewCapture, type ViewCapture } from "@/services/view-capture"

const FITTED_IMAGE_STYLE = `
  width: auto !important;
  height: auto !important;
  max-width: 100%;
  max-height: 100%;
  inset: 0 !important;
  margin: auto;
`
// html2canvas finds the text baseline with an image there, which Tailwind's reset makes a block.
const BASELINE_PROBE_RULE = "body > div > img { display: inline }"

/** html2canvas clones the page, and the clone cannot load a linked stylesheet while offline. */
function inlineStylesheets(): void {
  for (const link of document.querySelectorAll("link")) {
    if (!link.sheet) continue
    const style = document.createElement("style")
    style.textContent = Array.from(link.sheet.cssRules, ({ cssText }) => cssText).join("\n")
    link.replaceWith(style)
  }
}

/** html2canvas ignores `object-fit`, so each contained image gets a box of its own shape. */
function fitImages({ current: element }: RefObject<View | null>): void {
  if (!(element instanceof HTMLElement)) return
  for (const { style } of element.querySelectorAll("img"))
    if (style.objectFit === "contain") style.cssText += FITTED_IMAGE_STYLE
}

/** Prepares the page for html2canvas, which react-native-view-shot uses in a browser. */
export function createBrowserViewCapture(): ViewCapture {
  inlineStylesheets()
  document.head.appendChild(document.createElement("style")).textContent = BASELINE_PROBE_RULE
  return {
    ...deviceViewCapture,
    captureView(view) {
      fitImages(view)
      return deviceViewCapture.captureView(view)
    },
  }
}
