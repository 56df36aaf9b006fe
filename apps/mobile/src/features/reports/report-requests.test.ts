import {
  buildExport,
  buildHandoverPack,
  buildSnagList,
  buildVisitReport,
  isSubjectUnsynced,
  listOmittedOperations,
} from "./report-requests"

const PROJECT = { id: "project", name: "Courtyard House", showFeesToClient: false }
const VISIT = { id: "visit", date: "2026-11-03" }
const OPERATIONS = [
  { kind: "create", recordType: "visit", recordId: "visit", referenceIds: ["project"] },
  { kind: "create", recordType: "snag", recordId: "snag", referenceIds: ["project"] },
  { kind: "create", recordType: "snag", recordId: "other-snag", referenceIds: ["other-project"] },
  { kind: "create", recordType: "payment", recordId: "payment", referenceIds: ["project"] },
]

test.each([
  ["a visit report", buildVisitReport(PROJECT, VISIT, false), ["visit"]],
  ["a visit report with snags", buildVisitReport(PROJECT, VISIT, true), ["visit", "snag"]],
  ["a snag list", buildSnagList(PROJECT, null, false), ["snag"]],
  ["a handover pack without fees", buildHandoverPack(PROJECT), ["visit", "snag"]],
  ["an export", buildExport(PROJECT), ["visit", "snag", "payment"]],
])("%s omits only the changes that it would contain", (_, request, expectedIds) => {
  const operations = listOmittedOperations(request, OPERATIONS)

  expect(operations.map(({ recordId }) => recordId)).toEqual(expectedIds)
})

test("an unsynced visit blocks its own report but not the project's export", () => {
  const requests = [buildVisitReport(PROJECT, VISIT, false), buildExport(PROJECT)]

  expect(requests.map((request) => isSubjectUnsynced(request, OPERATIONS))).toEqual([true, false])
})

test("a contractor's name is encoded in the query", () => {
  expect(buildSnagList(PROJECT, "R&B #1", false).path).toMatch(/&contractor=R%26B%20%231$/)
})

test("a visit report is named by the visit's date", () => {
  expect(buildVisitReport(PROJECT, VISIT, false).fileName).toBe(
    "Courtyard House - Site visit report 2026-11-03.pdf",
  )
})
