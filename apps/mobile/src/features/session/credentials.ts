import { z } from "zod"

export const CODE_LENGTH = 6

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, "Enter an email address like you@studio.com.")

/** Returns the code's digits from typed or pasted text, which can be the whole email. */
export function extractCode(text: string): string {
  const code = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0] ?? text
  return code.replace(/\D/g, "").slice(0, CODE_LENGTH)
}
