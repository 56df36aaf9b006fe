import { format } from "date-fns/format"
import { parseISO } from "date-fns/parseISO"

import type { Records } from "@/api/types"

import { formatSnagTitle, type Snag } from "./snag-rules"

const CLIENT_LINK_PATTERN = /(?:https?:\/\/)?[\w.:-]*\/c\/[A-Za-z0-9]{32}\S*/g
const PHONE_PATTERN = /\+?\d(?:[\s().\u2010-\u2015-]{0,3}\d){5,}/
const EMAIL_PATTERN = /[\w.+'-]+@[\w-]+(?:\.[\w-]+)+/
const MAX_PHONE_LENGTH = 16

/** What a contractor receives, as an image or as text. */
export interface ContractorMessage {
  title: string
  description: string
  details: { label: string; value: string }[]
}

export function buildContractorMessage(
  snag: Snag,
  project: Records["project"] | null,
  studioName: string | undefined,
): ContractorMessage {
  const values = {
    Location: snag.location,
    Due: snag.dueDate && formatFullDate(snag.dueDate),
    Closed: snag.closedAt && formatFullDate(snag.closedAt),
    Site: [project?.name, project?.siteAddress].filter(Boolean).join(", "),
    From: studioName,
  }
  return {
    title: formatSnagTitle(snag),
    description: removeClientLinks(snag.description),
    details: Object.entries(values).flatMap(([label, value]) =>
      value ? [{ label, value: removeClientLinks(value) }] : [],
    ),
  }
}

export function formatMessageText({ title, description, details }: ContractorMessage): string {
  const detailLines = details.map(({ label, value }) => `${label}: ${value}`)
  return [`${title}: ${description}`, ...detailLines].join("\n")
}

/** Returns the first phone number in free text such as "Ravi, +91 98765 43210", ready to dial. */
export function findPhoneNumber(contact: string): string | null {
  // In "+44 (0)20", the trunk prefix is not dialled.
  const text = contact.replace(EMAIL_PATTERN, "").replace(/(\+\d+\s*)\(0\)/, "$1")
  const phoneNumber = PHONE_PATTERN.exec(text)?.[0].replace(/[^+\d]/g, "")
  return phoneNumber && phoneNumber.length <= MAX_PHONE_LENGTH ? phoneNumber : null
}

export function findEmail(contact: string): string | null {
  return EMAIL_PATTERN.exec(contact)?.[0] ?? null
}

/** The message is read later, so its dates are never relative. */
function formatFullDate(value: string): string {
  return format(parseISO(value), "EEE, d MMM yyyy")
}

/** A client link can approve requests, so one that was pasted into a field is not passed on. */
function removeClientLinks(text: string): string {
  return text.replace(CLIENT_LINK_PATTERN, "[link removed]")
}
