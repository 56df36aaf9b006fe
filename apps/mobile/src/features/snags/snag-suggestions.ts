import { foldText } from "@/lib/text"

import type { SnagFormValues } from "./snag-form"
import type { Snag } from "./snag-rules"

const MAX_SUGGESTION_COUNT = 20

export interface SnagSuggestions {
  /** The project's locations, the most recently used first. */
  locations: string[]
  /** The project's contractors, then those of the studio's other projects. */
  contractorNames: string[]
  /** Each contractor's latest contact, by `normalizeName`. */
  contactsByName: Map<string, string>
}

/** Returns a key that is equal for spellings such as "Level  tiling" and "level Tiling". */
export function normalizeName(name: string | null): string {
  return foldText(name ?? "")
    .trim()
    .replace(/\s+/g, " ")
}

export function buildSuggestions(studioSnags: Snag[], projectId: string): SnagSuggestions {
  const snags = studioSnags
    .map((snag) => ({ snag, loggedTime: Date.parse(snag.loggedAt) }))
    .sort((first, second) => second.loggedTime - first.loggedTime)
    .map(({ snag }) => snag)
  const projectSnags = snags.filter((snag) => snag.projectId === projectId)

  // Deduplicating exact spellings first normalises a few names instead of thousands.
  const contactsBySpelling = new Map<string, string | null>()
  for (const { contractorName, contractorContact } of [...projectSnags, ...snags]) {
    if (!contactsBySpelling.get(contractorName))
      contactsBySpelling.set(contractorName, contractorContact)
  }
  const contactsByName = new Map<string, string>()
  for (const [name, contact] of [...contactsBySpelling].reverse()) {
    if (contact) contactsByName.set(normalizeName(name), contact)
  }
  return {
    locations: listDistinctNames(projectSnags.flatMap(({ location }) => location ?? [])),
    contractorNames: listDistinctNames([...contactsBySpelling.keys()]),
    contactsByName,
  }
}

function listDistinctNames(names: string[]): string[] {
  const namesByKey = new Map<string, string>()
  for (const name of new Set(names)) {
    const key = normalizeName(name)
    if (!namesByKey.has(key)) namesByKey.set(key, name)
  }
  return [...namesByKey.values()]
}

/** Narrows `names` by partly typed `text`. A complete name keeps them all, one press away. */
export function matchSuggestions(names: string[], text: string): string[] {
  const query = normalizeName(text)
  const isComplete = names.some((name) => normalizeName(name) === query)
  return names
    .filter((name) => isComplete || normalizeName(name).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT)
}

/** Returns the contact for `nextName`, which never inherits another contractor's known contact. */
export function chooseContact(
  { contactsByName }: SnagSuggestions,
  current: Pick<SnagFormValues, "contractorName" | "contractorContact">,
  nextName: string,
): string {
  const knownContact = contactsByName.get(normalizeName(current.contractorName))
  const typedContact = current.contractorContact === knownContact ? "" : current.contractorContact
  return contactsByName.get(normalizeName(nextName)) ?? typedContact
}
