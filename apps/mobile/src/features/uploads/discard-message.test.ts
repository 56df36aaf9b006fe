import { describeLoss } from "./discard-message"

function buildEdit(fields) {
  return { kind: "update", title: "Visit on 8 Dec", mayBeApplied: false, files: [], ...fields }
}

test("discarding an unsent hide warns that the client keeps seeing the visit", () => {
  const retraction = { body: { visibleToClient: false }, status: "unsent" }

  expect(describeLoss(buildEdit({ retraction, clientNotice: "Notice" }), [])).toBe(
    "This change to Visit on 8 Dec is undone. The client keeps seeing it as it was.",
  )
})

test.each([
  [{ visibleToClient: false }, "Hiding it from the client may already have synced"],
  [{ projectId: "project-2" }, "Moving it may already have synced"],
  [{ removePhotoIds: ["photo-1"] }, "Removing the photos may already have synced"],
])("discarding an edit with the unanswered retraction %j names it", (body, expectedText) => {
  const edit = buildEdit({ retraction: { body, status: "sent" } })

  expect(describeLoss(edit, [])).toContain(expectedText)
})

test.each([
  [{ visibleToClient: false }, "Hiding it from the client has already synced."],
  [{ removePhotoIds: ["photo-1"] }, "Removing the photos has already synced."],
])("discarding an edit with the applied retraction %j says what stays", (body, expectedStart) => {
  const edit = buildEdit({ retraction: { body, status: "applied" } })

  expect(describeLoss(edit, [])).toBe(`${expectedStart} Only the rest of this change is undone.`)
})

test.each([
  [[{}], "1 new photo is removed from Corbel."],
  [[{}, { displayName: "A-101.pdf" }], "2 new files are removed from Corbel."],
])("the discarded files %j are counted by kind", (files, expectedSentence) => {
  expect(describeLoss(buildEdit({ files }), [])).toContain(expectedSentence)
})
