import { mkdirSync, readdirSync, rmSync } from "node:fs"
import path from "node:path"

import { type Browser, chromium } from "@playwright/test"

import { getLaunchOptions } from "../../testing/chromium"
import { openDriver, type Scenario } from "./driver"
import type { DemoServers } from "./servers"

const SCENARIO_DIRECTORY = path.join(__dirname, "scenarios")
const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots")
const FAKE_CAMERA_ARGUMENT = "--use-fake-device-for-media-stream=fps=5"

export function listScenarioNames(): string[] {
  return readdirSync(SCENARIO_DIRECTORY).map((fileName) => path.parse(fileName).name)
}

export function launchBrowser(): Promise<Browser> {
  const options = getLaunchOptions()
  return chromium.launch({ ...options, args: [...(options.args ?? []), FAKE_CAMERA_ARGUMENT] })
}

export async function captureScenario(
  browser: Browser,
  servers: DemoServers,
  name: string,
): Promise<void> {
  const { runScenario } = (await import(path.join(SCENARIO_DIRECTORY, `${name}.ts`))) as {
    runScenario: Scenario
  }
  const outputDirectory = path.join(OUTPUT_DIRECTORY, name)
  rmSync(outputDirectory, { recursive: true, force: true })
  mkdirSync(outputDirectory, { recursive: true })
  await servers.resetSandbox()
  try {
    await runScenario(await openDriver(browser, servers.previewUrl, outputDirectory))
    console.log(`Captured screenshots/${name}`)
  } catch (error) {
    console.error(`${name} failed:`, error)
    process.exitCode = 1
    const pages = browser.contexts().flatMap((context) => context.pages())
    for (const [index, page] of pages.entries())
      await page.screenshot({ path: path.join(outputDirectory, `failure-${index}.png`) })
  } finally {
    for (const context of browser.contexts()) await context.close()
  }
}
