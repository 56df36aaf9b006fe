export const DRAWING_MESSAGES: Record<string, string> = {
  cancelled: "The download was cancelled.",
  download_not_stored: "This phone couldn't store the file. Free up some space and try again.",
  drawing_exists: "Another drawing in this project has this sheet number and title.",
  drawing_has_decisions:
    "The client has approved or rejected a revision of this drawing, so it stays on record.",
  password_protected: "The PDF is password-protected. Export it again without a password.",
  processing_failed: "The server couldn't finish checking this file. Retry, or export it again.",
  revision_conflict: "A teammate issued another revision before yours synced.",
  too_many_pages: "The PDF is over the limit of 500 pages. Split it into smaller files.",
}
