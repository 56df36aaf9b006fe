import type { DownloadOptions } from "@/api/download"
import { getErrorMessage } from "@/api/error-messages"
import { UserFacingError } from "@/lib/errors"
import { buildFileName } from "@/lib/file-names"
import type { PickedDocument } from "@/services/document-picker"
import type { FileSample, FileStore } from "@/services/file-store"
import { throwStorageError } from "@/sync/member-storage"
import type { LocalFile } from "@/sync/operation"
import type { Workspace } from "@/sync/workspace"

import { type DrawingName, formatDrawingName } from "./drawing-naming"
import type { Revision } from "./drawing-rules"
import { formatRevisionLabel } from "./revision-labels"

export const PDF_MIME = "application/pdf"

const MEGABYTE = 1024 * 1024
const MAX_MEGABYTE_COUNT = 200
const SAMPLE_BYTE_COUNT = 1024
const FILE_TYPES = [
  { extension: "pdf", mime: PDF_MIME, signature: /^(?!PK)[^]*%PDF-/ },
  { extension: "jpg", mime: "image/jpeg", signature: /^\xff\xd8\xff/ },
  { extension: "png", mime: "image/png", signature: /^\x89PNG/ },
  { extension: "webp", mime: "image/webp", signature: /^RIFF[^]{4}WEBP/ },
  { extension: "avif", mime: "image/avif", signature: /^[^]{4}ftypavi/ },
  { extension: "heic", mime: "image/heic", signature: /^[^]{4}ftyp(he|mif1|msf1)/ },
]

/** Checks `document` and moves it into the document directory. An error names the cause. */
export async function importDrawingFile(
  { files }: Workspace,
  fileStore: FileStore,
  { uri, name }: PickedDocument,
): Promise<LocalFile> {
  const sample = await fileStore.readSample(uri, SAMPLE_BYTE_COUNT).catch((cause: unknown) => {
    throw new UserFacingError("This phone couldn't read the file.", { cause })
  })
  const file = await files.importFile(uri, "drawingRevision", detectExtension(name, sample))
  return { ...file, displayName: name }
}

/** Passwords, page counts and truncation take a PDF reader to detect, so the server checks them. */
function detectExtension(name: string, { byteCount, header }: FileSample): string {
  if (byteCount === 0) throw new UserFacingError(getErrorMessage("empty_file"))
  if (byteCount > MAX_MEGABYTE_COUNT * MEGABYTE) {
    const size = `${Math.ceil(byteCount / MEGABYTE)} MB`
    throw new UserFacingError(`The file is ${size}, over the limit of ${MAX_MEGABYTE_COUNT} MB.`)
  }
  const headerText = String.fromCharCode(...header)
  const fileType = FILE_TYPES.find(({ signature }) => signature.test(headerText))
  if (!fileType) throw new UserFacingError(describeUnsupportedFile(name))
  return fileType.extension
}

function describeUnsupportedFile(name: string): string {
  const extension = /\.([a-z]\w{1,4})$/i.exec(name)?.[1]?.toLowerCase().replace("jpeg", "jpg")
  if (!extension || FILE_TYPES.some((fileType) => fileType.extension === extension)) {
    return "The file is damaged, or isn't a PDF or an image."
  }
  return `${extension.toUpperCase()} files aren't supported. Export the sheet as a PDF, JPEG or PNG.`
}

export function getFileMime({ path }: LocalFile): string {
  return FILE_TYPES.find(({ extension }) => path.endsWith(`.${extension}`))?.mime ?? PDF_MIME
}

export function formatRevisionName(drawing: DrawingName, label: string): string {
  return `${formatDrawingName(drawing)} ${formatRevisionLabel(label)}`
}

/** Returns the URI of the revision's file under a meaningful name, downloading it if necessary. */
export async function loadRevisionFile(
  { api, files }: Workspace,
  fileStore: FileStore,
  { drawing, revision }: { drawing: DrawingName; revision: Revision },
  options: DownloadOptions,
): Promise<string> {
  const stem = formatRevisionName(drawing, revision.label) + (revision.isGFC ? " GFC" : "")
  const extension = FILE_TYPES.find(({ mime }) => mime === revision.mime)?.extension ?? "pdf"
  const downloadPath = `${revision.mediaId}/${buildFileName(stem, extension)}`
  const cachedUri = fileStore.findDownload(downloadPath)
  if (cachedUri) return cachedUri
  const localFile = files.store.getState().filesByMediaId.get(revision.mediaId)
  return localFile
    ? fileStore.copyToDownloads(localFile.path, downloadPath).catch(throwStorageError)
    : api.downloadFile({ path: revision.fileUrl, downloadPath, ...options })
}
