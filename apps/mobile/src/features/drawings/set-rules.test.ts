import { buildIdentityKey } from "./drawing-naming"
import { filterDrawings, summarizeDrawings } from "./drawing-rules"
import { parseFileName } from "./file-name-parser"
import { suggestNextLabel } from "./revision-labels"
import { matchDrawings, sortProposals } from "./set-matching"
import { findConfirmation, planRevisions, summarizePlan } from "./set-plan"

const DRAWINGS = [
  { id: "plan", sheetNumber: "A-101", title: "Ground Floor Plan" },
  { id: "kitchen", sheetNumber: "A-201", title: "Kitchen Elevations" },
]
const REVISIONS = [
  { id: "plan-a", drawingId: "plan", label: "A", isGFC: true },
  { id: "kitchen-c", drawingId: "kitchen", label: "C", isGFC: false },
]

function planFiles(...fileNames) {
  const proposals = fileNames.map((fileName) => ({
    id: fileName,
    fileName,
    ...parseFileName(fileName),
  }))
  const entries = sortProposals(matchDrawings(proposals, DRAWINGS))
  return planRevisions(entries, summarizeDrawings(DRAWINGS, REVISIONS))
}

test.each([
  [[], "A"],
  [["A"], "B"],
  [["B", "A"], "C"],
  [["Z"], "AA"],
  [["R9"], "R10"],
  [["P01"], "P02"],
  [["Rev C"], "Rev D"],
  [["Tender"], "Tender 2"],
  [["For the client's eye"], "2"],
])("the label after %j is %s", (usedLabels, expectedLabel) => {
  expect(suggestNextLabel(usedLabels)).toBe(expectedLabel)
})

test("identity ignores case and spacing, but not a separator between digits", () => {
  const getKey = (sheetNumber, title) => buildIdentityKey({ sheetNumber, title })

  expect(getKey("a101", " ground  FLOOR")).toBe(getKey("A-101", "Ground Floor"))
  expect(getKey("A1.01", "Plan")).not.toBe(getKey("A10.1", "Plan"))
})

test("drawings are in natural sheet order", () => {
  const sheetNumbers = [null, "E-1", "A-10", "a9", "A-2"]
  const drawings = sheetNumbers.map((sheetNumber) => ({ id: sheetNumber, sheetNumber, title: "P" }))

  const orderedIds = summarizeDrawings(drawings, []).map(({ id }) => id)

  expect(orderedIds).toEqual(["A-2", "a9", "A-10", "E-1", null])
})

test.each(["a101", "plan GROUND", "gfc"])("searching for %j finds the ground floor", (query) => {
  const matches = filterDrawings(summarizeDrawings(DRAWINGS, REVISIONS), query)

  expect(matches.map(({ id }) => id)).toEqual(["plan"])
})

test.each([
  ["A101_Ground_Floor_R2.PDF", "plan-a", "R2"],
  ["20270106 - kitchen  ELEVATIONS.pdf", "kitchen-c", "D"],
  ["A-202 Kitchen Elevations.pdf", undefined, "A"],
])("%s replaces %s as revision %s", (fileName, previousId, label) => {
  const [{ previous, values }] = planFiles(fileName)

  expect([previous?.id, values.label]).toEqual([previousId, label])
})

test("two differently titled files do not both match one sheet number", () => {
  const plan = planFiles("A-101 Ground Floor Plan.pdf", "A-101 Door Schedule.pdf")

  expect(summarizePlan(plan)).toBe("1 revision, 1 new drawing")
})

test("several revisions of one sheet are issued oldest first", () => {
  const plan = planFiles("S-1 Slab R10.pdf", "S-1 Slab R9.pdf")

  expect(plan.map(({ previous }) => previous?.label)).toEqual([undefined, "R9"])
})

test("the same revision twice in a set is an error", () => {
  const plan = planFiles("S-1 Slab Rev A.pdf", "S-1 Slab Rev A (1).pdf")

  expect(plan[1].errors.label).toEqual([
    "Another file in this set has the same sheet and revision.",
  ])
})

test.each([
  ["A-201 Kitchen Elevations Rev B.pdf", "Rev B is older than Rev C"],
  ["A-201 Kitchen Elevations Rev C.pdf", "Rev C was already issued"],
])("%s warns: %s", (fileName, expectedWarning) => {
  expect(planFiles(fileName)[0].labelWarning).toBe(expectedWarning)
})

test.each([
  ["A-101.pdf", false, "Replace a GFC revision?"],
  ["A-101.pdf", true, undefined],
  ["A-201.pdf", false, undefined],
  ["A-201 Rev B.pdf", true, "Issue a repeated or older revision?"],
])("issuing %s with isGFC=%s asks %j", (fileName, isGFC, expectedTitle) => {
  expect(findConfirmation(planFiles(fileName), isGFC)?.title).toBe(expectedTitle)
})

test("a confirmation joins its last sheet with “and”", () => {
  const { message } = findConfirmation(planFiles("A-101 Rev A.pdf", "A-201 Rev B.pdf"), true)

  expect(message).toContain("A-101 Ground Floor Plan and A-201 Kitchen Elevations")
})
