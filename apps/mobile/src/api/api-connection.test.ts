import { ManualClock } from "@tests/phone/manual-clock"
import { TestPhone } from "@tests/phone/test-phone"

import { ApiConnection } from "./api-connection"

const DOWNLOAD = { path: "/media/1", downloadPath: "1/plan.pdf" }

/** Returns a connection whose every request is answered with `body`. */
function createConnection(body, headers = {}) {
  const services = new TestPhone().createServices()
  const clock = new ManualClock()
  const fetch = async () => new Response(body, { headers: { "X-Corbel-Api": "1", ...headers } })
  const connection = new ApiConnection({ ...services, clock, network: { fetch } }, "token")
  return { connection, clock, fileStore: services.fileStore }
}

test("a truncated JSON body counts as a lost connection", async () => {
  const { connection } = createConnection('{"changes": [')

  await expect(connection.client.GET("/sync")).rejects.toMatchObject({ kind: "offline" })
})

test("a truncated download counts as a lost connection", async () => {
  const { connection } = createConnection("%PDF", { "Content-Length": "900" })

  await expect(connection.downloadFile(DOWNLOAD)).rejects.toMatchObject({ kind: "offline" })
})

test("a truncated download is not cached", async () => {
  const { connection, fileStore } = createConnection("%PDF", { "Content-Length": "900" })

  await Promise.allSettled([connection.downloadFile(DOWNLOAD)])

  expect(fileStore.findDownload(DOWNLOAD.downloadPath)).toBeNull()
})

test("a download times out even if its body ignores the abort", async () => {
  const { connection, clock } = createConnection(new ReadableStream())
  const download = connection.downloadFile(DOWNLOAD)

  clock.advanceTime(30_000)

  await expect(download).rejects.toMatchObject({ code: "timeout" })
})
