import { createHash } from "node:crypto"
import fs from "node:fs"

import { screen, waitFor } from "@testing-library/react-native"
import { createDrawing, createRevision } from "@testing/drawings"
import { getSandbox } from "@testing/sandbox"
import { closeServerSnag, createServerSnag } from "@testing/snag-requests"
import { PHOTO_PATH } from "@testing/studio-client"
import {
  addGalleryPhotos,
  expectServerRecords,
  fillField,
  openProject,
  pressControl,
  restartApp,
  setUpStudio,
} from "@tests/app-driver"
import { markUpPhoto } from "@tests/markup-driver"
import { getPageRoute } from "@tests/page-files"
import { MARKED_PHOTO_PATH, TestPhone } from "@tests/phone/test-phone"
import { displayPage, openDrawingsTab, openSheet, touchSheet } from "@tests/sheet-driver"

const PIN_NAME = "Pin: #1 Cracked floor tile, open"
const TWO_PAGE_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R 4 0 R]/Count 2/MediaBox[0 0 400 10]>> endobj
3 0 obj <</Type/Page/Parent 2 0 R>> endobj
4 0 obj <</Type/Page/Parent 2 0 R>> endobj
trailer <</Root 1 0 R>>
%%EOF`

async function setUpSheet(content = fs.readFileSync(PHOTO_PATH)) {
  const { owner, project, phone } = await setUpStudio()
  const drawing = await createDrawing(owner, project)
  const revision = await createRevision(owner, drawing, {}, phone.fileStore.writeCacheFile(content))
  const pin = { revisionId: revision.id, pageNumber: 1, x: 0.25, y: 0.75 }
  return { owner, project, phone, drawing, revision, pin }
}

async function setUpPinnedSnag() {
  const context = await setUpSheet()
  const snag = await createServerSnag(context.owner, context.project, { pin: context.pin })
  return { ...context, snag }
}

async function showSheet(phone) {
  await openDrawingsTab(phone)
  await openSheet()
  await displayPage()
}

async function startPinnedSnag(phone) {
  await touchSheet("longPress", { x: 116, y: 350 })
  await pressControl("Log a new snag")
  await addGalleryPhotos(phone, phone.createPhotos(1))
  await fillField("Description", "Cracked floor tile")
  await fillField("Contractor", "Level Tiling")
}

async function hashMedia({ token }, mediaId) {
  const headers = { Authorization: `Bearer ${token}` }
  const response = await fetch(`${getSandbox().url}/media/${mediaId}`, { headers })
  return createHash("sha256")
    .update(Buffer.from(await response.arrayBuffer()))
    .digest("hex")
}

test("a marked-up snag that is pinned offline survives a restart and reaches a teammate", async () => {
  const { owner, phone, pin } = await setUpSheet()
  const teammate = await owner.createTeammate()
  await openDrawingsTab(phone)
  await screen.findByText("Available offline")
  phone.network.setOnline(false)
  await openSheet()
  await displayPage()
  await startPinnedSnag(phone)
  await markUpPhoto()
  await pressControl("Save")
  await screen.findByRole("button", { name: "Pin: Cracked floor tile, open" })

  phone.fileStore.relocateDocuments()
  restartApp(phone)
  await openProject("Courtyard House", "Drawings")
  await openSheet()
  expect(fs.existsSync((await displayPage()).props.source[0].uri)).toBe(true)
  await screen.findByRole("button", { name: "Pin: Cracked floor tile, open" })
  phone.network.setOnline(true)
  await screen.findByRole("button", { name: PIN_NAME })
  phone.killProcess()
  screen.unmount()

  await showSheet(await TestPhone.createSignedIn(teammate))
  expect(await screen.findByHintText("25% across, 75% down")).toHaveAccessibleName(PIN_NAME)
  const [snag] = await teammate.listRecords("snag")
  expect(snag.pin).toEqual(pin)
  // The server re-encodes photos, so the expected one takes the same path.
  const expectedPhotoId = await owner.uploadMedia("snagBefore", snag.id, MARKED_PHOTO_PATH)
  expect(await hashMedia(teammate, snag.photoIds[0])).toBe(await hashMedia(owner, expectedPhotoId))
})

test("an unfinished snag keeps its pin through a restart", async () => {
  const { owner, phone, pin } = await setUpSheet()
  await showSheet(phone)
  await startPinnedSnag(phone)
  await screen.findByText("Pinned on A-101, Rev A")

  restartApp(phone)
  await openProject("Courtyard House", "Snags")
  await pressControl("New snag")
  await pressControl("Save")

  await expectServerRecords(owner, "snag", [{ pin }])
})

describe("logging a snag on the sheet while another is unfinished", () => {
  async function startSecondSnag() {
    const context = await setUpSheet()
    await showSheet(context.phone)
    await startPinnedSnag(context.phone)
    await pressControl("Close")
    await pressControl("Finish later")
    await touchSheet("longPress", { x: 200, y: 300 })
    await pressControl("Log a new snag")
    return context
  }

  test("can continue the unfinished one at its own pin", async () => {
    const { owner, pin } = await startSecondSnag()

    await pressControl("Continue that snag")
    await pressControl("Save")

    await expectServerRecords(owner, "snag", [{ description: "Cracked floor tile", pin }])
  })

  test("can discard it and start an empty one with a pin", async () => {
    await startSecondSnag()

    await pressControl("Discard it")

    await waitFor(() => expect(screen.getByLabelText("Description")).toHaveDisplayValue(""))
    expect(await screen.findByText("Pinned on A-101, Rev A")).toBeOnTheScreen()
  })
})

test("an existing snag is pinned on the second page without any gesture", async () => {
  const { owner, project, phone, pin } = await setUpSheet(TWO_PAGE_PDF)
  await createServerSnag(owner, project)
  await showSheet(phone)
  await pressControl("Next page")
  await displayPage(2)

  await pressControl("Add pin")
  await pressControl("Move right")
  await pressControl("Pin here")
  await pressControl(/Pin an existing snag/)
  await pressControl(/Cracked floor tile/, "radio")

  await expectServerRecords(owner, "snag", [{ pin: { ...pin, pageNumber: 2, x: 0.55, y: 0.5 } }])
  await pressControl("Previous page")
  await displayPage(1)
  expect(screen.queryByRole("button", { name: PIN_NAME })).toBeNull()
})

test("a snag's screen pins it on a drawing, and then opens that sheet", async () => {
  const { owner, project, phone } = await setUpSheet()
  await createServerSnag(owner, project)
  await openDrawingsTab(phone)
  await pressControl("Snags", "tab")
  await pressControl(/Cracked floor tile/)
  await pressControl("Pin on a drawing")
  await pressControl(/Ground Floor Plan/, "radio")
  await displayPage()
  await touchSheet("tap", { x: 116, y: 350 })
  await pressControl("Pin here")
  await pressControl("Back")

  await pressControl("Pinned on A-101, Rev A")
  await displayPage()

  expect(await screen.findByHintText("25% across, 75% down")).toHaveAccessibleName(PIN_NAME)
})

test("a pin opens its snag", async () => {
  await showSheet((await setUpPinnedSnag()).phone)

  await pressControl(PIN_NAME)
  await pressControl("Open snag")

  expect(await screen.findByRole("button", { name: "Send to contractor" })).toBeOnTheScreen()
})

test("a pin moves to a tapped point", async () => {
  const { owner, phone, pin } = await setUpPinnedSnag()
  await showSheet(phone)

  await pressControl(PIN_NAME)
  await pressControl("Move pin")
  await touchSheet("tap", { x: 376, y: 220 })
  await pressControl("Pin here")

  await expectServerRecords(owner, "snag", [{ pin: { ...pin, x: 0.9, y: 0.1 } }])
})

test("removing a pin keeps its snag", async () => {
  const { owner, phone } = await setUpPinnedSnag()
  await showSheet(phone)

  await pressControl(PIN_NAME)
  await pressControl("Remove pin")
  await pressControl("Remove")

  await expectServerRecords(owner, "snag", [{ pin: null }])
})

test("a closed snag's pin can be hidden", async () => {
  const { owner, phone, snag } = await setUpPinnedSnag()
  await closeServerSnag(owner, snag)
  await showSheet(phone)
  const marker = await screen.findByRole("button", { name: "Pin: #1 Cracked floor tile, closed" })

  await pressControl("Hide closed snags")

  expect(marker).not.toBeOnTheScreen()
})

test("a newer revision leads to an earlier one's open pin, which can move to it", async () => {
  const { owner, phone, drawing, pin } = await setUpPinnedSnag()
  const newerRevision = await createRevision(owner, drawing, { label: "B" }, PHOTO_PATH)
  await showSheet(phone)
  expect(screen.queryByRole("button", { name: PIN_NAME })).toBeNull()

  await pressControl("1 open snag is pinned on an earlier revision.")
  await pressControl(/Cracked floor tile/, "radio")
  await screen.findByText("Superseded. Rev B is current.")
  await displayPage()
  await pressControl(PIN_NAME)
  await pressControl(/Move to Rev B/)
  await pressControl("Pin here")

  await expectServerRecords(owner, "snag", [{ pin: { ...pin, revisionId: newerRevision.id } }])
})

test("a page that is not downloaded says so offline, and appears after a reconnect", async () => {
  const { phone, revision } = await setUpSheet()
  phone.network.dropNextResponse(getPageRoute(revision))
  await openDrawingsTab(phone)
  await screen.findByText(/^0 of 1 available offline/)
  await openSheet()
  await screen.findByText("Not on this phone yet")

  phone.network.setOnline(true)

  expect(await displayPage()).toBeOnTheScreen()
})

test("a sheet whose drawing a teammate deletes says so", async () => {
  const { owner, phone, drawing } = await setUpSheet()
  await showSheet(phone)

  await owner.sendJson("DELETE", `/drawings/${drawing.id}`)

  expect(await screen.findByText("This drawing was deleted")).toBeOnTheScreen()
})
