import type { Page } from "@playwright/test"

export const BUNDLE_URL_PATTERN = "**/_expo/**/*.js"

/** Passes the body of each response that matches `urlPattern` through `rewriteBody`. */
export async function rewriteResponses(
  page: Page,
  urlPattern: string,
  rewriteBody: (body: string) => string,
): Promise<void> {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch()
    await route.fulfill({ response, body: rewriteBody(await response.text()) })
  })
}
