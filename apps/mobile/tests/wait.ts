import { setTimeout } from "node:timers/promises"

export const WAIT_TIMEOUT_MS = 30_000

/** Resolves with the first truthy result of `predicate`. */
export async function waitUntil(predicate) {
  const deadline = performance.now() + WAIT_TIMEOUT_MS
  while (performance.now() < deadline) {
    const result = await predicate()
    if (result) return result
    await setTimeout(10)
  }
  throw new Error(`The predicate was false for ${WAIT_TIMEOUT_MS} ms: ${predicate}`)
}

export function createDeferred() {
  let resolve
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise))
  return { promise, resolve }
}
