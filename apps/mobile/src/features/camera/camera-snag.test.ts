import { buildNextSnagValues } from "./camera-snag"

function buildSnag(fields) {
  return { createdBy: "member", loggedAt: "2026-03-01T10:00:00Z", dueDate: null, ...fields }
}

test("the member's latest snag takes precedence over a teammate's later one", () => {
  const snags = [
    buildSnag({ location: "Hall" }),
    buildSnag({ location: "Kitchen", loggedAt: "2026-03-02T10:00:00Z" }),
    buildSnag({ location: "Roof", loggedAt: "2026-03-03T10:00:00Z", createdBy: "teammate" }),
  ]

  expect(buildNextSnagValues(snags, "member").location).toBe("Kitchen")
})

test("an elapsed due date is not reused", () => {
  expect(buildNextSnagValues([buildSnag({ dueDate: "2020-01-01" })], "member").dueDate).toBeNull()
})
