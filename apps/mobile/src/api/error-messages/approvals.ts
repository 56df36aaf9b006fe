export const APPROVAL_MESSAGES: Record<string, string> = {}
