/** `npm run screenshots -- [--skip-build] [scenario ...]` writes to `screenshots/<scenario>/`. */

import { mkdirSync, readdirSync, rmSync } from "node:fs"
import path from "node:path"
import { parseArgs } from "node:util"

import { type Browser, chromium } from "@playwright/test"

import { getLaunchOptions } from "../../testing/chromium"
import { Driver, type Scenario } from "./driver"
import { buildBrowserPreview, startDemoServers } from "./servers"

const SCENARIO_DIRECTORY = path.join(__dirname, "scenarios")
const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots")
const FAKE_CAMERA_ARGUMENT = "--use-fake-device-for-media-stream"

async function captureScenario(browser: Browser, name: string): Promise<void> {
  const { runScenario } = (await import(path.join(SCENARIO_DIRECTORY, `${name}.ts`))) as {
    runScenario: Scenario
  }
  const outputDirectory = path.join(OUTPUT_DIRECTORY, name)
  rmSync(outputDirectory, { recursive: true, force: true })
  mkdirSync(outputDirectory, { recursive: true })
  const servers = await startDemoServers()
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    permissions: ["camera", "clipboard-write"],
  })
  page.on("pageerror", (error) => console.error(`${name}:`, error))
  try {
    await runScenario(new Driver(page, servers, outputDirectory))
    console.log(`Captured screenshots/${name}`)
  } catch (error) {
    await page.screenshot({ path: path.join(outputDirectory, "failure.png") })
    console.error(`${name} failed:`, error)
    process.exitCode = 1
  } finally {
    await page.close()
    servers.stop()
  }
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { "skip-build": { type: "boolean" } },
    allowPositionals: true,
  })
  const allNames = readdirSync(SCENARIO_DIRECTORY).map((filename) => path.parse(filename).name)
  if (!values["skip-build"]) buildBrowserPreview()
  const options = getLaunchOptions()
  const browser = await chromium.launch({
    ...options,
    args: [...(options.args ?? []), FAKE_CAMERA_ARGUMENT],
  })
  for (const name of positionals.length > 0 ? positionals : allNames)
    await captureScenario(browser, name)
  await browser.close()
}

void captureScreenshots()
