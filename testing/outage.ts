import { startServerModule } from "./sandbox"

/** Calls `action` with a client link on a server whose database is unavailable. */
export async function runDuringOutage(action: (clientUrl: string) => Promise<void>): Promise<void> {
  const { firstLine: url, stopModule } = await startServerModule("dev.outage_sandbox")
  try {
    await action(`${url}/c/${"a".repeat(32)}`)
  } finally {
    await stopModule()
  }
}
