/** `npm run screenshots -- [--skip-build] [scenario ...]` writes to `screenshots/<scenario>/`. */

import { parseArgs } from "node:util"

import { captureScenario, launchBrowser, listScenarioNames } from "./runner"
import { buildBrowserPreview, startDemoServers } from "./servers"

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { "skip-build": { type: "boolean" } },
    allowPositionals: true,
  })
  const browser = await launchBrowser()
  const servers = await startDemoServers()
  try {
    if (!values["skip-build"]) buildBrowserPreview()
    for (const name of positionals.length > 0 ? positionals : listScenarioNames())
      await captureScenario(browser, servers, name)
  } finally {
    await browser.close()
    await servers.stopServers()
  }
}

void captureScreenshots()
