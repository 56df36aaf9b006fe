import { execFileSync } from "node:child_process"
import { once } from "node:events"
import { createServer, type RequestListener, type Server } from "node:http"
import type { AddressInfo } from "node:net"
import path from "node:path"

import sirv from "sirv"

import { spawnServerModule } from "../../testing/sandbox"

const DEV_APP_DIRECTORY = path.join(__dirname, "../../apps/mobile/dev")

export interface DemoServers {
  appUrl: string
  apiUrl: string
  clientUrl: string
  /** Everything that the API has printed, including mail. */
  readOutput: () => string
  stop: () => void
}

export function buildBrowserPreview(): void {
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: DEV_APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  })
}

async function listenOnFreePort(listener?: RequestListener): Promise<[Server, number]> {
  const server = createServer(listener).listen(0, "127.0.0.1")
  await once(server, "listening")
  return [server, (server.address() as AddressInfo).port]
}

/** Serves the built browser preview, and the API with a new demo studio. */
export async function startDemoServers(): Promise<DemoServers> {
  const [placeholder, apiPort] = await listenOnFreePort()
  placeholder.close()
  const api = spawnServerModule("dev.main", "--temporary", "--host=127.0.0.1", `--port=${apiPort}`)
  let output = ""
  await new Promise<void>((resolve, reject) => {
    api.on("exit", (exitCode) => reject(new Error(`The API exited with code=${exitCode}`)))
    api.stdout.on("data", (chunk) => {
      output += chunk
      if (output.includes("Demo login")) resolve()
    })
  })
  const [appServer, appPort] = await listenOnFreePort(sirv(path.join(DEV_APP_DIRECTORY, "dist")))
  const apiUrl = `http://127.0.0.1:${apiPort}`
  return {
    appUrl: `http://127.0.0.1:${appPort}/?api=${apiUrl}`,
    apiUrl,
    clientUrl: /Client link: (\S+)/.exec(output)?.[1] ?? "",
    readOutput: () => output,
    stop() {
      appServer.close()
      api.kill()
    },
  }
}
