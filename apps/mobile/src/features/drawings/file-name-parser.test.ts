import fc from "fast-check"

import { parseFileName } from "./file-name-parser"

test.each([
  ["A-101 Ground Floor Plan Rev B.pdf", "A-101", "Ground Floor Plan", "B"],
  ["A101_Ground_Floor_R2.PDF", "A101", "Ground Floor", "R2"],
  ["20270106 - Kitchen Elevations.pdf", "", "Kitchen Elevations", null],
  ["A-101 Ground Floor Plan Rev B GFC.pdf", "A-101", "Ground Floor Plan", "B"],
  ["A-101 – Ground Floor Plan – Rev. C (1).pdf", "A-101", "Ground Floor Plan", "C"],
  ["Copy of A-101 Ground Floor Plan (Rev 03).pdf", "A-101", "Ground Floor Plan", "03"],
  ["a-101-ground-floor-plan-rev-b.pdf", "A-101", "Ground floor plan", "B"],
  ["A-101_RevB_Ground Floor Plan.pdf", "A-101", "Ground Floor Plan", "B"],
  ["A-101%20Site%20Plan.pdf", "A-101", "Site Plan", null],
  ["A 101 Site Plan revision 2.pdf", "A 101", "Site Plan", "2"],
  ["A1.01 - Level 1 Plan.pdf", "A1.01", "Level 1 Plan", null],
  ["[A-101a] Stair (North).pdf", "A-101A", "Stair (North)", null],
  ["A-301 Section A-A.pdf", "A-301", "Section A-A", null],
  ["A-301 Sections [C].pdf", "A-301", "Sections", "C"],
  ["A-101.pdf", "A-101", "A-101", null],
  ["A-101-R3.pdf", "A-101", "A-101", "R3"],
  ["A-101-1st Floor Plan.pdf", "A-101", "1st Floor Plan", null],
  ["ID-FF-02_False Ceiling_R0_06.01.2027.pdf", "ID-FF-02", "False Ceiling", "R0"],
  ["2027-01-06_E-101_Lighting Layout_v3.pdf", "E-101", "Lighting Layout", "V3"],
  ["270106 MEP-201 Drainage R1 final.pdf", "MEP-201", "Drainage final", "R1"],
  ["2417-A-101 Site Plan 6 Jan 2027.pdf", "2417-A-101", "Site Plan", null],
  ["CH-SV-ZZ-00-DR-A-0101-P02 Ground Floor.pdf", "CH-SV-ZZ-00-DR-A-0101", "Ground Floor", "P02"],
  ["CH-SV-ZZ-00-DR-A-0101_Ground Floor_C01.pdf", "CH-SV-ZZ-00-DR-A-0101", "Ground Floor", "C01"],
  ["Courtyard House - Sheet - A101 - Floor Plan.pdf", "A101", "Floor Plan", null],
  ["Ground Floor Plan (A-101).pdf", "A-101", "Ground Floor Plan", null],
  ["Sheet 04 - Wardrobe.pdf", "04", "Wardrobe", null],
  ["1. Furniture Layout-Model.pdf", "1", "Furniture Layout", null],
  ["UO.600 Begane grond vloerafwerkingen.pdf", "UO.600", "Begane grond vloerafwerkingen", null],
  ["A-102 रसोई Rev A.dwg.pdf", "A-102", "रसोई", "A"],
  ["Cafe\u0301 counter.JPG", "", "Café counter", null],
  ["R1 Roof Plan.pdf", "R1", "Roof Plan", null],
  ["tower-ground-floor.pdf", "", "Tower ground floor", null],
])("%s is sheet %j, %j, revision %j", (fileName, sheetNumber, title, label) => {
  expect(parseFileName(fileName)).toEqual({ sheetNumber, title, label })
})

test.each([
  "Block B",
  "Bedroom 2",
  "Column C01",
  "22 Hill Street",
  "3 BHK Layout",
  "3D Views",
  "Flat 302 Plan",
  "Revit Export",
  "Revised Kitchen",
  "Reveal Detail",
  "Scale 1.50",
  "IMG 2041",
  "20270106",
])("%s.pdf is only a title", (title) => {
  expect(parseFileName(`${title}.pdf`)).toEqual({ sheetNumber: "", title, label: null })
})

test("any name gives a label that the server accepts", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: "binary" }),
      (name) => (parseFileName(name).label ?? "").length <= 20,
    ),
  )
})
