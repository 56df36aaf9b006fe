import { z } from "zod"

export const CODE_LENGTH = 6

const EMAIL_ATOM = String.raw`[^\s@.,;:<>()"]+`
const EMAIL_PATTERN = new RegExp(
  `^(${EMAIL_ATOM}\\.)*${EMAIL_ATOM}@(${EMAIL_ATOM}\\.)+${EMAIL_ATOM}$`,
)

export const emailSchema = z
  .string()
  // Mail apps copy an address as "Name <address>".
  .overwrite((text) => /^[^<>]*<([^<>]+)>\s*$/.exec(text)?.[1] ?? text)
  .trim()
  .toLowerCase()
  .regex(EMAIL_PATTERN, "Enter an email address like name@studio.com.")

export const emailFormSchema = z.object({ email: emailSchema })

export const EMAIL_INPUT_PROPS = {
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} as const

/** Returns the code's digits from typed or pasted text, which can be the whole email. */
export function extractCode(text: string): string {
  const code = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0] ?? text
  return code.replace(/\D/g, "").slice(0, CODE_LENGTH)
}
