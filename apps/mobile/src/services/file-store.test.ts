import { File } from "expo-file-system"

import { deviceFileStore } from "./file-store"

async function storeDownload(downloadPath, bytes = [1, 2, 3]) {
  const writer = deviceFileStore.createDownload(downloadPath)
  writer.writeBytes(Uint8Array.from(bytes))
  await writer.commitFile()
  return deviceFileStore.findDownload(downloadPath)
}

test("an incomplete download is not found", () => {
  deviceFileStore.createDownload("partial/plan.pdf").writeBytes(Uint8Array.of(1))

  expect(deviceFileStore.findDownload("partial/plan.pdf")).toBeNull()
})

test("a sample has the file's size and first bytes", async () => {
  const { byteCount, header } = await deviceFileStore.readSample(await storeDownload("a/b.pdf"), 2)

  expect([byteCount, [...header]]).toEqual([3, [1, 2]])
})

test("an imported file outlives the download cache", async () => {
  await storeDownload("cached/plan.pdf")
  await deviceFileStore.importFile(await storeDownload("cached/1.webp"), "imported/member/1.webp")

  await deviceFileStore.removeDownloads()

  expect(deviceFileStore.findDownload("cached/plan.pdf")).toBeNull()
  expect(await deviceFileStore.listFiles("imported/member")).toEqual(["imported/member/1.webp"])
})

test("a directory's size is the sum of its files", async () => {
  await deviceFileStore.importFile(await storeDownload("sized/1.webp"), "sized/1.webp")
  await deviceFileStore.importFile(await storeDownload("sized/2.webp", [1]), "sized/2.webp")

  expect(await deviceFileStore.countBytes("sized")).toBe(4)
})

test("a missing directory is empty", async () => {
  await deviceFileStore.removeFile("missing/1.webp")

  expect(await deviceFileStore.listFiles("missing")).toEqual([])
  expect(await deviceFileStore.countBytes("missing")).toBe(0)
})

test("an upload is a form in a foreground session, and resolves for an error status", async () => {
  const response = { status: 409, headers: { "x-corbel-api": "1" }, body: "{}" }
  const upload = jest.spyOn(File.prototype, "upload").mockResolvedValue(response)
  const request = { url: "https://corbel.example/media", headers: {}, fields: { id: "1" } }

  const { status, headers } = await deviceFileStore.uploadFile("uploads/1.jpg", request)

  const expectedOptions = { fieldName: "file", parameters: { id: "1" }, sessionType: "foreground" }
  expect(upload).toHaveBeenCalledWith(request.url, expect.objectContaining(expectedOptions))
  expect([status, headers.get("X-Corbel-Api")]).toEqual([409, "1"])
})
