export const SNAG_MESSAGES: Record<string, string> = {}
