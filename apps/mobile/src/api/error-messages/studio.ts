export const STUDIO_MESSAGES: Record<string, string> = {}
