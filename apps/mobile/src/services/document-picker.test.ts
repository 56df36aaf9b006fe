import { getDocumentAsync } from "expo-document-picker"

import { deviceDocumentPicker } from "./document-picker"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))

test("picked documents keep their original names", async () => {
  const assets = [{ uri: "file:///cache/3f2a.pdf", name: "A-101 Rev B.pdf" }]
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets })

  expect(await deviceDocumentPicker.pickDocuments({ multiple: true })).toEqual(assets)
  expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true })
})

test("a cancelled pick has no documents", async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null })

  expect(await deviceDocumentPicker.pickDocuments({ multiple: false })).toEqual([])
})
