import fs from "node:fs"

import { screen, waitFor } from "@testing-library/react-native"
import { createApproval, postDecision } from "@testing/approval-requests"
import { createDrawing, createRevision, REVISION_B_PATH } from "@testing/drawings"
import { PHOTO_PATH, readClientPage } from "@testing/studio-client"
import {
  expectServerRecords,
  fillField,
  launchApp,
  openProject,
  pressControl,
  restartApp,
  setUpStudio,
} from "@tests/app-driver"
import { createDocument } from "@tests/documents"

const PDF_CONTENT = fs.readFileSync(REVISION_B_PATH)

/** Opens the Drawings tab of a project that has A-101 Ground Floor Plan at revision A. */
async function openDrawings(revisionFields = {}) {
  const studio = await setUpStudio()
  const drawing = await createDrawing(studio.owner, studio.project)
  const revision = await createRevision(studio.owner, drawing, revisionFields, PHOTO_PATH)
  launchApp(studio.phone)
  await openProject("Courtyard House", "Drawings")
  await screen.findByText(/^Rev A · /)
  return { ...studio, drawing, revision }
}

async function pickDocuments(phone, documents, buttonName = "Upload revision") {
  phone.documentPicker.pickDocuments.mockResolvedValueOnce(documents)
  await pressControl(buttonName)
}

async function chooseDrawingOption(name) {
  await pressControl(/Ground Floor Plan/)
  await pressControl("Drawing options")
  await pressControl(name)
}

async function expectClientPageText(project, text) {
  await waitFor(async () => expect((await readClientPage(project)).includes(text)).toBe(true))
}

test("acceptance 6: the client sees only revision B as GFC, and the history lists A", async () => {
  const { phone, project } = await openDrawings()
  await pressControl(/Ground Floor Plan/)

  await pickDocuments(phone, [createDocument(phone, "export.pdf", PDF_CONTENT)])
  await pressControl("Good for construction", "switch")
  await pressControl("Issue sheet")

  await screen.findByText(/^Issued .+\sSuperseded /)
  expect(screen.getByRole("button", { name: "Share Rev A" })).toBeOnTheScreen()
  const page = await readClientPage(project)
  expect(page).toMatch(/>GFC<[^]+>Rev B</)
  expect(page).not.toContain("Rev A")
})

test("a 40-sheet set takes one picker and one review screen", async () => {
  const { phone } = await openDrawings()
  phone.network.setOnline(false)
  const documents = Array.from({ length: 40 }, (_, index) =>
    createDocument(phone, `A${101 + index}_Floor_Plan_Rev_B.jpg`),
  )

  await pickDocuments(phone, documents)
  await screen.findByText("1 revision, 39 new drawings")
  await pressControl("Good for construction", "switch")
  await pressControl("Issue 40 sheets")

  await screen.findByText("40 drawings · 40 GFC")
  expect(phone.documentPicker.pickDocuments).toHaveBeenCalledTimes(1)
})

test("bad files are named with their cause, and the rest of the set goes through", async () => {
  const { phone, project } = await openDrawings()

  await pickDocuments(phone, [
    createDocument(phone, "A-102 Roof.pdf", PDF_CONTENT.subarray(0, 2000)),
    createDocument(phone, "A-103 Stair.pdf", PDF_CONTENT),
    createDocument(phone, "A-104 Site.dwg", "AC1032"),
  ])
  await screen.findByText(/A-104 Site.dwg: DWG files aren't supported/)
  await pressControl("Issue 2 sheets")

  await screen.findByText("A-102 Roof.pdf: The file is damaged or incomplete.")
  await expectClientPageText(project, "A-103")
  expect(await readClientPage(project)).not.toContain("A-102")
})

test("a refused file can be replaced", async () => {
  const { phone, project } = await openDrawings()
  await pressControl(/Ground Floor Plan/)
  await pickDocuments(phone, [createDocument(phone, "cut.pdf", PDF_CONTENT.subarray(0, 2000))])
  await pressControl("Issue sheet")

  await pickDocuments(phone, [createDocument(phone, "whole.jpg")], "Replace file")

  await expectClientPageText(project, "Rev B")
})

test("replacing a GFC revision with one that is not GFC asks first", async () => {
  const { phone, project } = await openDrawings({ isGFC: true })
  await pickDocuments(phone, [createDocument(phone, "A-101.jpg")])

  await pressControl("Issue sheet")

  await screen.findByText("Replace a GFC revision?")
  expect(phone.network.countRequests("POST /media")).toBe(0)
  await pressControl("Issue anyway")
  await expectClientPageText(project, "Rev B")
})

test("a revision queued offline replaces a teammate's newer one only when chosen", async () => {
  const { owner, phone, project, drawing } = await openDrawings()
  phone.network.setOnline(false)
  await pickDocuments(phone, [createDocument(phone, "A-101 Rev B.jpg")])
  await pressControl("Issue sheet")
  await screen.findByText("Pending")
  await createRevision(owner, drawing, { label: "B" }, PHOTO_PATH)

  phone.network.setOnline(true)

  await pressControl(/1 change didn't sync/)
  await screen.findByText("The client sees their Rev B")
  expect(await owner.listRecords("drawingRevision")).toHaveLength(2)
  await pressControl("Issue mine as Rev C")
  await expectClientPageText(project, "Rev C")
})

test("an edited set survives the app being killed", async () => {
  const { phone, project } = await openDrawings()
  await pickDocuments(phone, [createDocument(phone, "scan.jpg")])
  await fillField("Title", "Door Schedule")
  await screen.findByText("Door Schedule")

  restartApp(phone)
  await openProject("Courtyard House", "Drawings")
  await pressControl("1 sheet is waiting to be issued.")
  await pressControl("Issue sheet")

  await expectClientPageText(project, "Door Schedule")
})

test("a drawing can be renamed", async () => {
  const { owner } = await openDrawings()
  await chooseDrawingOption("Rename drawing")

  await fillField("Title", " Level 0 Plan ")
  await pressControl("Save changes")

  await expectServerRecords(owner, "drawing", [{ sheetNumber: "A-101", title: "Level 0 Plan" }])
})

test("a drawing can be deleted", async () => {
  const { owner } = await openDrawings()
  await chooseDrawingOption("Delete drawing")

  await pressControl("Delete")

  await expectServerRecords(owner, "drawing", [])
})

test("a drawing that the client has decided on cannot be deleted", async () => {
  const { owner, project, revision } = await openDrawings()
  await postDecision(project, await createApproval(owner, project, { revisionId: revision.id }))

  await chooseDrawingOption("Delete drawing")

  expect(await screen.findByText("This drawing can't be deleted")).toBeOnTheScreen()
})

test("Share hands over the file under its sheet's name", async () => {
  const { phone } = await openDrawings()
  await pressControl(/Ground Floor Plan/)

  await pressControl("Share")

  const expectedUri = expect.stringMatching(/A-101 Ground Floor Plan Rev A\.jpg$/)
  await waitFor(() =>
    expect(phone.sharing.shareFile).toHaveBeenCalledWith(expectedUri, "image/jpeg"),
  )
})

test("a PDF that has not synced opens offline", async () => {
  const { phone } = await openDrawings()
  phone.launcher.openFile = jest.fn(async () => {})
  phone.network.setOnline(false)
  await pressControl(/Ground Floor Plan/)
  await pickDocuments(phone, [createDocument(phone, "export.pdf", PDF_CONTENT)])
  await pressControl("Issue sheet")
  await screen.findByText("Pending")

  await pressControl("Open")

  await waitFor(() => expect(phone.launcher.openFile).toHaveBeenCalled())
  expect(fs.readFileSync(phone.launcher.openFile.mock.calls[0][0]).equals(PDF_CONTENT)).toBe(true)
})

test("discarding a refused first revision leaves no row", async () => {
  const { phone } = await openDrawings()
  await pickDocuments(phone, [createDocument(phone, "A-102 Roof Plan.pdf", "%PDF-1.7 truncated")])
  await pressControl("Issue sheet")
  await screen.findByText("Failed")
  await pressControl(/Roof Plan/)

  await pressControl("Discard")
  await screen.findByText("Keep it")
  await pressControl("Discard")
  await screen.findByText(/has no file yet/)
  await pressControl("Back")

  await screen.findByText(/^1 drawing\b/)
  expect(screen.queryByText(/Roof Plan/)).toBeNull()
})
