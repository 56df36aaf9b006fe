export const REPORT_MESSAGES: Record<string, string> = {
  report_failed: "The document couldn't be made. Try again in a few minutes.",
  report_timeout: "The document took too long to make. Try again in a few minutes.",
}
