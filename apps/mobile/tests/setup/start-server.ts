import { startSandbox } from "../../../../testing/sandbox"

export default async function startServer() {
  globalThis.stopSandbox = await startSandbox()
}
