import { summarizeSync } from "./sync-summary"

function buildCreate(recordType, fields = {}) {
  return { kind: "create", status: "pending", recordType, referenceIds: [], files: [{}], ...fields }
}

test("new records of one type are counted by name", () => {
  const { message } = summarizeSync([buildCreate("snag"), buildCreate("snag")], true)

  expect(message).toBe("Offline. 2 snags are saved on this phone.")
})

test("records of several types are counted as changes", () => {
  const { message } = summarizeSync([buildCreate("snag"), buildCreate("visit")], true)

  expect(message).toBe("Offline. 2 changes are saved on this phone.")
})

test("a new drawing and its first revision count as one sheet", () => {
  const operations = [
    buildCreate("drawing", { recordId: "drawing-1" }),
    buildCreate("drawingRevision", { referenceIds: ["drawing-1"] }),
  ]

  expect(summarizeSync(operations, false).message).toBe("Uploading 1 sheet. Keep Corbel open.")
})

test.each([
  ["a hide of a deleted visit has no", { visibleToClient: false }, "Tap to see why."],
  ["a move to a deleted project keeps its", { projectId: "project-2" }, "Notice."],
])("%s client notice", (_name, fields, expectedEnd) => {
  const failure = { code: "record_deleted" }
  const operation = { kind: "update", status: "failed", fields, failure, clientNotice: "Notice." }

  expect(summarizeSync([operation], false).message).toBe(`1 change didn't sync. ${expectedEnd}`)
})
