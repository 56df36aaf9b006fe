import type { Page } from "@playwright/test"

import { BUNDLE_URL_PATTERN, rewriteResponses } from "./rewrite-responses"

interface Fiber {
  return: Fiber | null
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null
}

/**
 * Emulates the phone's text size setting from the next page load. React Native Web hard-codes
 * `fontScale` and drops the props that limit scaling, so those are read from each element's fiber.
 */
export async function emulateTextScale(page: Page, textScale: number): Promise<void> {
  await rewriteResponses(page, BUNDLE_URL_PATTERN, (bundle) =>
    bundle.replaceAll("fontScale: 1", `fontScale: ${textScale}`),
  )
  await page.addInitScript((scale) => {
    new MutationObserver(() => {
      const selector = ":is([dir=auto], [dir=auto] span, input, textarea):not([data-text-scale])"
      const measurements = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element)
        return { element, fontSize, lineHeight }
      })
      for (const { element, fontSize, lineHeight } of measurements) {
        let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
          key.startsWith("__reactFiber"),
        )?.[1]
        while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return
        const { allowFontScaling = true, maxFontSizeMultiplier = scale } =
          fiber?.memoizedProps ?? {}
        const multiplier = allowFontScaling ? Math.min(scale, maxFontSizeMultiplier) : 1
        element.dataset.textScale = String(multiplier)
        element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`
        if (lineHeight !== "normal")
          element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`
      }
    }).observe(document, { childList: true, subtree: true })
  }, textScale)
}
