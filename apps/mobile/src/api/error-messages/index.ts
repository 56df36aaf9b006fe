import { APPROVAL_MESSAGES } from "./approvals"
import { COMMON_MESSAGES } from "./common"
import { DRAWING_MESSAGES } from "./drawings"
import { FEE_MESSAGES } from "./fees"
import { REPORT_MESSAGES } from "./reports"
import { SNAG_MESSAGES } from "./snags"
import { STUDIO_MESSAGES } from "./studio"

/** What users read for each error `code`. The server's `detail` is for developers. */
const ERROR_MESSAGES = {
  ...COMMON_MESSAGES,
  ...APPROVAL_MESSAGES,
  ...DRAWING_MESSAGES,
  ...FEE_MESSAGES,
  ...REPORT_MESSAGES,
  ...SNAG_MESSAGES,
  ...STUDIO_MESSAGES,
}

export function getErrorMessage(code: string, detail = code): string {
  return ERROR_MESSAGES[code] ?? `The server didn't accept this (${detail}).`
}
