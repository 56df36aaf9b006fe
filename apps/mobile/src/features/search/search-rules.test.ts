import { buildExcerpt } from "./excerpt"
import { searchRecords, selectLatest } from "./search-rules"

const RECORDS = {
  project: [{ id: "project", name: "Hill Street Café", clientName: "Søren O’Brien" }],
  visit: [{ id: "visit", note: "Island top fitted.\nदीवार is plastered." }],
  drawing: [{ id: "drawing", sheetNumber: "A-101", title: "Ground Floor Plan" }],
  approval: [{ id: "approval", title: "Bar counter", optionLabels: { photo: "White marble" } }],
  snag: [
    { id: "snag-15", number: 15, description: "Cracked tile", contractorName: "Level Tiling" },
    { id: "snag-150", number: 150, description: "Gap of 15 mm", location: "Stair" },
  ],
}

function searchIds(query) {
  return Object.values(searchRecords(RECORDS, query))
    .flat()
    .map(({ id }) => id)
}

test.each([
  ["CAFE", "project"],
  ["soren o'brien", "project"],
  ["  fitted   ísland ", "visit"],
  ["दीवार", "visit"],
  ["a101", "drawing"],
  ["A-101", "drawing"],
  ["marble", "approval"],
  ["level tiling", "snag-15"],
  ["stair", "snag-150"],
  ["#15", "snag-15"],
  ["# 15", "snag-15"],
  ["Snag 15", "snag-15"],
  ["snag #15", "snag-15"],
])("%j finds only %s", (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId])
})

test.each(["island marble", "#15 stair", ".*", "null"])("%j finds nothing", (query) => {
  expect(searchIds(query)).toEqual([])
})

test.each([
  [2, ["2029", "2028"]],
  [9, ["2029", "2028", "2027", "2026", "2025"]],
])("the latest %i results come newest first", (count, expectedYears) => {
  const records = ["2026", "2028", "2025", "2029", "2027"].map((updatedAt) => ({ updatedAt }))

  expect(selectLatest(records, count).map(({ updatedAt }) => updatedAt)).toEqual(expectedYears)
})

test("an excerpt starts shortly before a late match", () => {
  const words = buildExcerpt("1 2 3 4 5 6 7 8 Façade 10", ["facade"])

  expect(words.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(" ")).toBe(
    "… 4 5 6 7 8 [Façade] 10",
  )
})
