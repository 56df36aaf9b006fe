import AxeBuilder from "@axe-core/playwright"
import { test as base } from "@playwright/test"

import { StudioClient } from "../testing/studio-client"

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async owner({}, provide) {
    await provide(await StudioClient.createOwner())
  },
  async project({ owner }, provide) {
    await provide(await owner.createProject())
  },
})

export async function listAccessibilityViolations(page) {
  const tags = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"]
  const { violations } = await new AxeBuilder({ page }).withTags(tags).analyze()
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))
}
