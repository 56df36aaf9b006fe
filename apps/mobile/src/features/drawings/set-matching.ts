import { compareStrings } from "@/lib/text"

import {
  buildIdentityKey,
  buildSortKey,
  type DrawingName,
  normalizeSheetNumber,
  normalizeTitle,
  padNumbers,
} from "./drawing-naming"
import type { ParsedFileName } from "./file-name-parser"
import { buildLabelKey } from "./revision-labels"

interface NormalizedName {
  name: DrawingName
  sheetKey: string
  titleKey: string
}

function normalizeName(name: DrawingName): NormalizedName {
  return { name, sheetKey: normalizeSheetNumber(name), titleKey: normalizeTitle(name) }
}

/** Gives each proposal that matches one of `drawings` that drawing's sheet number and title. */
export function matchDrawings<Proposal extends ParsedFileName>(
  proposals: Proposal[],
  drawings: DrawingName[],
): Proposal[] {
  const candidates = drawings.map(normalizeName)
  const matches = proposals.map((proposal) => ({
    proposal,
    key: buildIdentityKey(proposal),
    drawing: findMatch(normalizeName(proposal), candidates),
  }))
  return matches.map(({ proposal, key, drawing }) => {
    if (!drawing) return proposal
    // Files with different names are different sheets, so they cannot share an inexact match.
    const isShared = matches.some((other) => other.drawing === drawing && other.key !== key)
    if (isShared && key !== buildIdentityKey(drawing)) return proposal
    return assignDrawing(proposal, drawing)
  })
}

export function assignDrawing<Proposal extends ParsedFileName>(
  proposal: Proposal,
  { sheetNumber, title }: DrawingName,
): Proposal {
  return { ...proposal, sheetNumber: sheetNumber ?? "", title }
}

function findMatch(file: NormalizedName, candidates: NormalizedName[]): DrawingName | undefined {
  const { sheetKey, titleKey } = file
  const rules: ((candidate: NormalizedName) => boolean)[] = [
    (candidate) => candidate.sheetKey === sheetKey && candidate.titleKey === titleKey,
    // A number without letters, as in "01 Kitchen", is reused by every set.
    (candidate) => candidate.sheetKey === sheetKey && /[a-z]/.test(sheetKey),
    (candidate) => candidate.titleKey === titleKey && !(candidate.sheetKey && sheetKey),
  ]
  const matches = rules.map((rule) => candidates.filter(rule)).find(({ length }) => length > 0)
  return matches?.length === 1 ? matches[0]?.name : undefined
}

/** Orders by sheet, and several files of one sheet from the earliest revision to the latest. */
export function sortProposals<Proposal extends ParsedFileName & { fileName: string }>(
  proposals: Proposal[],
): Proposal[] {
  return proposals
    .map((proposal) => {
      const { label, fileName } = proposal
      const keys = [buildSortKey(proposal), buildLabelKey(label ?? ""), padNumbers(fileName)]
      return { proposal, key: keys.join("\n") }
    })
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ proposal }) => proposal)
}
