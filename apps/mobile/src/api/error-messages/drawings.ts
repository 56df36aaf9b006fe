export const DRAWING_MESSAGES: Record<string, string> = {}
