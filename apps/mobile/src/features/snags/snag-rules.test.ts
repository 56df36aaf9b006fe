import { addDays } from "date-fns/addDays"

import { formatIsoDate } from "@/lib/dates"

import { buildContractorMessage, findPhoneNumber, formatMessageText } from "./contractor-message"
import { DEFAULT_FILTERS, filterSnags } from "./snag-filters"
import { buildSuggestions, chooseContact, matchSuggestions } from "./snag-suggestions"
import { snagCollection } from "./snag-writes"

const PROJECT = { name: "Courtyard House", siteAddress: "Plot 14", shareToken: "aB3d".repeat(8) }

function buildSnag(fields = {}) {
  return {
    projectId: "house",
    number: 15,
    description: "Cracked floor tile",
    location: "Kitchen",
    contractorName: "Level Tiling",
    contractorContact: null,
    dueDate: null,
    status: "open",
    loggedAt: "2026-12-01T10:00:00Z",
    ...fields,
  }
}

function listNumbers(snagFields, filters = {}) {
  const snags = snagFields.map((fields, index) => buildSnag({ number: index + 1, ...fields }))
  return filterSnags(snags, { ...DEFAULT_FILTERS, ...filters }).map(({ number }) => number)
}

function formatText(fields) {
  return formatMessageText(buildContractorMessage(buildSnag(fields), PROJECT, "Studio Verandah"))
}

test("a snag without a number is listed last", () => {
  expect(listNumbers([{ number: 0 }, { number: 10 }, { number: 9 }])).toEqual([9, 10, 0])
})

test("a snag is overdue from the day after its due date", () => {
  const snags = [-1, 0, 1].map((offset) => ({
    dueDate: formatIsoDate(addDays(Date.now(), offset)),
  }))

  expect(listNumbers([...snags, {}], { isOverdueOnly: true })).toEqual([1])
})

test("the contractor filter ignores case and spacing", () => {
  const snags = [{}, { contractorName: "level  tiling" }, { contractorName: "Level" }]

  expect(listNumbers(snags, { contractorName: "Level Tiling" })).toEqual([1, 2])
})

test("the empty location matches snags without one", () => {
  expect(listNumbers([{}, { location: null }], { location: "" })).toEqual([2])
})

describe("suggestions", () => {
  const suggestions = buildSuggestions(
    [
      buildSnag({ contractorName: "level tiling", contractorContact: "111" }),
      buildSnag({ location: "Hall", loggedAt: "2026-12-02T10:00:00Z" }),
      buildSnag({
        projectId: "cafe",
        location: "Counter",
        contractorName: "Joinery Works",
        contractorContact: "222",
        loggedAt: "2026-12-03T10:00:00Z",
      }),
    ],
    "house",
  )

  test("list the project's contractors before the studio's others, once each", () => {
    expect(suggestions.contractorNames).toEqual(["Level Tiling", "Joinery Works"])
  })

  test("list only the project's locations, the latest first", () => {
    expect(suggestions.locations).toEqual(["Hall", "Kitchen"])
  })

  test.each([
    ["kit", ["Kitchen"]],
    ["kitchen ", ["Hall", "Kitchen"]],
  ])("for the text %j are %j", (text, expectedNames) => {
    expect(matchSuggestions(suggestions.locations, text)).toEqual(expectedNames)
  })

  test.each([
    ["111", "Joinery Works", "222"],
    ["111", "New Firm", ""],
    ["999", "New Firm", "999"],
  ])("change the contact %j, for the name %j, to %j", (contact, name, expectedContact) => {
    const current = { contractorName: "Level Tiling", contractorContact: contact }

    expect(chooseContact(suggestions, current, name)).toBe(expectedContact)
  })
})

test("the contractor's text has every detail", () => {
  expect(formatText({ dueDate: "2027-01-07" }).split("\n")).toEqual([
    "Snag #15: Cracked floor tile",
    "Location: Kitchen",
    "Due: Thu, 7 Jan 2027",
    "Site: Courtyard House, Plot 14",
    "From: Studio Verandah",
  ])
})

test("the contractor's text omits a number that is not assigned yet", () => {
  expect(formatText({ number: 0 })).toMatch(/^Snag: Cracked floor tile\n/)
})

test("a pasted client link is not sent to the contractor", () => {
  const url = `https://corbel.example/c/${PROJECT.shareToken}#drawings`

  expect(formatText({ description: `See ${url}`, location: url })).not.toContain(PROJECT.shareToken)
})

test.each([
  ["Ravi, +91 98765-43210", "+919876543210"],
  ["+44 (0)20 7946 0958", "+442079460958"],
  ["(020) 7946.0958 ext 12", "02079460958"],
  ["98765 43210 / 91234 56789", "9876543210"],
  ["tiles20270101@example.com", null],
  ["Gate 2", null],
])("the contact %j dials %j", (contact, expectedNumber) => {
  expect(findPhoneNumber(contact)).toBe(expectedNumber)
})

test("a pinned snag references its drawing revision", () => {
  const snag = buildSnag({ pin: { revisionId: "revision", pageNumber: 1, x: 0, y: 0 } })

  expect(snagCollection.getReferenceIds(snag)).toEqual(["house", "revision"])
})
