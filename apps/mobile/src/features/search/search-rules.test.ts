import { buildExcerpt } from "./excerpt"
import { searchRecords } from "./search-rules"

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

test("an excerpt starts shortly before a late match", () => {
  const words = buildExcerpt("1 2 3 4 5 6 7 8 Façade 10", ["facade"])

  expect(words.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(" ")).toBe(
    "… 4 5 6 7 8 [Façade] 10",
  )
})
