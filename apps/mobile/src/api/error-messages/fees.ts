export const FEE_MESSAGES: Record<string, string> = {}
