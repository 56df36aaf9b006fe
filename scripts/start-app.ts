/** Starts Expo on the dev entry, in offline mode when Expo's servers cannot be resolved. */

import { spawn } from "node:child_process"
import { lookup } from "node:dns/promises"
import path from "node:path"

async function startApp(): Promise<void> {
  const extraEnvironment = await lookup("api.expo.dev").then(
    () => ({}),
    () => ({ EXPO_OFFLINE: "1" }),
  )
  const expo = spawn("expo", ["start", "dev", ...process.argv.slice(2)], {
    cwd: path.join(__dirname, "../apps/mobile"),
    env: { ...process.env, ...extraEnvironment },
    stdio: "inherit",
  })
  expo.on("exit", (exitCode) => process.exit(exitCode))
}

void startApp()
