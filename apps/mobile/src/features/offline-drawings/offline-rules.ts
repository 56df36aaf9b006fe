import { getPageFileName, hasAllPages, listPages, type PagedRevision } from "@/sync/page-files"

const KILOBYTE = 1000
const MEGABYTE = 1000 * KILOBYTE
const GIGABYTE = 1000 * MEGABYTE

export interface DownloadSummary {
  /** The number of revisions that have all of their pages. */
  availableCount: number
  /** The downloaded fraction of all pages. */
  fraction: number
  /** Set once every page that is still missing has failed. */
  errorMessage: string | null
}

export function summarizeDownloads(
  revisions: PagedRevision[],
  fileNames: ReadonlySet<string>,
  failures: ReadonlyMap<string, string>,
): DownloadSummary {
  const allNames = revisions.flatMap(listPages).map(getPageFileName)
  const missingNames = allNames.filter((fileName) => !fileNames.has(fileName))
  const messages = missingNames.map((fileName) => failures.get(fileName))
  return {
    availableCount: revisions.filter((revision) => hasAllPages(fileNames, revision)).length,
    fraction: 1 - missingNames.length / Math.max(allNames.length, 1),
    errorMessage: messages.every(Boolean) ? (messages[0] ?? null) : null,
  }
}

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= GIGABYTE) return `${(byteCount / GIGABYTE).toFixed(1)} GB`
  if (byteCount >= MEGABYTE) return `${(byteCount / MEGABYTE).toFixed(1)} MB`
  return `${Math.ceil(byteCount / KILOBYTE)} kB`
}
