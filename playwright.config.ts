import { defineConfig } from "@playwright/test"

import { getLaunchOptions } from "./testing/chromium"

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/global-setup.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "dot",
  use: { viewport: { width: 390, height: 844 }, launchOptions: getLaunchOptions() },
})
