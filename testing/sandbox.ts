import { type ChildProcessByStdio, spawn } from "node:child_process"
import { once } from "node:events"
import { readFile } from "node:fs/promises"
import path from "node:path"
import { createInterface } from "node:readline"
import type { Readable, Writable } from "node:stream"

export const SERVER_DIRECTORY = path.join(__dirname, "../apps/server")
export const DEMO_MEDIA_DIRECTORY = path.join(SERVER_DIRECTORY, "dev/demo-media")

/** The server's production entry, on a temporary database and a local SMTP server. */
export interface Sandbox {
  url: string
  databaseUrl: string
  mailDirectory: string
}

export function spawnServerModule(
  ...moduleAndArguments: string[]
): ChildProcessByStdio<Writable, Readable, null> {
  return spawn("poetry", ["run", "python", "-m", ...moduleAndArguments], {
    cwd: SERVER_DIRECTORY,
    stdio: ["pipe", "pipe", "inherit"],
  })
}

/** Resolves once `moduleName` has printed its first line. It runs until its stdin closes. */
export async function startServerModule(
  moduleName: string,
): Promise<{ firstLine: string; stopModule: () => Promise<void> }> {
  const child = spawnServerModule(moduleName)
  const exit = once(child, "exit")
  const [firstLine] = await Promise.race([once(createInterface(child.stdout), "line"), exit])
  if (typeof firstLine !== "string") throw new Error(`${moduleName} exited with code=${firstLine}`)
  return {
    firstLine,
    async stopModule() {
      child.stdin.end()
      await exit
    },
  }
}

/** Starts the sandbox for this process and its workers, and returns the function that stops it. */
export async function startSandbox(): Promise<() => Promise<void>> {
  const { firstLine, stopModule } = await startServerModule("dev.production_sandbox")
  process.env.CORBEL_SANDBOX = firstLine
  return stopModule
}

export function getSandbox(): Sandbox {
  if (!process.env.CORBEL_SANDBOX) throw new Error("startSandbox has not been called")
  return JSON.parse(process.env.CORBEL_SANDBOX) as Sandbox
}

/** Returns the subjects and texts of all mail to `email`. */
export function readMail(email: string): Promise<string> {
  return readFile(path.join(getSandbox().mailDirectory, email), "utf8")
}

export function findLatestCode(mailText: string): string {
  return [...mailText.matchAll(/code is (\d{6})/g)].at(-1)?.[1] ?? ""
}
