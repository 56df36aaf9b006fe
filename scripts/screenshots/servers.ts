import { execFileSync } from "node:child_process"
import { once } from "node:events"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import path from "node:path"
import { createInterface } from "node:readline"

import sirv from "sirv"

import { spawnServerModule } from "../../testing/sandbox"

const DEV_APP_DIRECTORY = path.join(__dirname, "../../apps/mobile/dev")

export interface DemoServers {
  previewUrl: string
  /** Replaces the API that `getSandbox` describes with a new copy of the demo studio. */
  resetSandbox: () => Promise<void>
  stopServers: () => Promise<void>
}

export function buildBrowserPreview(): void {
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: DEV_APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  })
}

/** Serves the built browser preview, and starts seeding the demo studio. */
export async function startDemoServers(): Promise<DemoServers> {
  const api = spawnServerModule("dev.demo_sandbox")
  const exit = once(api, "exit")
  const lines = createInterface(api.stdout)
  // `dev` reads the directory per request, so the build can run while the API seeds.
  const preview = createServer(sirv(path.join(DEV_APP_DIRECTORY, "dist"), { dev: true }))
  await once(preview.listen(0, "127.0.0.1"), "listening")
  return {
    previewUrl: `http://127.0.0.1:${(preview.address() as AddressInfo).port}`,
    async resetSandbox() {
      api.stdin.write("\n")
      const [line] = await Promise.race([once(lines, "line"), exit])
      if (typeof line !== "string") throw new Error(`The API exited with code=${line}`)
      process.env.CORBEL_SANDBOX = line
    },
    async stopServers() {
      preview.close()
      api.stdin.end()
      await exit
    },
  }
}
