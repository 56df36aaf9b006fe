import { once } from "node:events"
import { createInterface } from "node:readline"

import { spawnServerModule } from "./sandbox"

/** Calls `action` with a client link on a server whose database is unavailable. */
export async function runDuringOutage(action: (clientUrl: string) => Promise<void>): Promise<void> {
  const child = spawnServerModule("dev.outage_sandbox")
  const exit = once(child, "exit")
  const [url] = await Promise.race([once(createInterface(child.stdout), "line"), exit])
  if (typeof url !== "string") throw new Error(`dev.outage_sandbox exited with code=${url}`)
  try {
    await action(`${url}/c/${"a".repeat(32)}`)
  } finally {
    child.stdin.end()
    await exit
  }
}
