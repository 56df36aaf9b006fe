import { describeError, UserFacingError } from "@/lib/errors"
import type { PickedDocument } from "@/services/document-picker"
import type { IdGenerator } from "@/services/id-generator"
import type { Services } from "@/services/services"
import type { Draft } from "@/sync/drafts"
import { ignoreStorageError } from "@/sync/member-storage"
import type { LocalFile } from "@/sync/operation"
import type { Workspace } from "@/sync/workspace"

import { importDrawingFile } from "./drawing-files"
import { buildIdentityKey, type DrawingName } from "./drawing-naming"
import { type Drawing, revisionFormSchema } from "./drawing-rules"
import { createDrawing, createRevision, type DrawingReference } from "./drawing-writes"
import { parseFileName } from "./file-name-parser"
import { assignDrawing, matchDrawings, sortProposals } from "./set-matching"
import type { PlannedRevision, SetEntry } from "./set-plan"

/** The values of the draft that holds a project's picked files until they are issued. */
export interface SetValues {
  entries: SetEntry[]
  /** One sentence for each picked file that was left out. */
  rejections: string[]
  isGFC: boolean
}

export interface SetTarget {
  projectId: string
  /** The drawing that the files revise, whatever their names say. */
  drawing?: DrawingName
}

const EMPTY_SET: SetValues = { entries: [], rejections: [], isGFC: false }

export function getSetDraftName(projectId: string): string {
  return `drawing-set/${projectId}`
}

export function readSetValues(draft: Draft | undefined): SetValues {
  return { ...EMPTY_SET, ...draft?.values }
}

/** Applies `update` to the draft, which then releases the files that no entry uses. */
export function updateSet(
  workspace: Workspace,
  projectId: string,
  update: (values: SetValues) => Partial<SetValues>,
  newFiles: LocalFile[] = [],
): Promise<void> {
  const { drafts } = workspace
  const draft = drafts.getDraft(getSetDraftName(projectId))
  const values = { ...readSetValues(draft), ...update(readSetValues(draft)) }
  // A set that was emptied must not pass its GFC switch on to the next one.
  if (values.entries.length === 0) return removeSet(workspace, projectId)
  const mediaIds = new Set(values.entries.map(({ mediaId }) => mediaId))
  const files = [...draft.files, ...newFiles].filter(({ mediaId }) => mediaIds.has(mediaId))
  return drafts.updateDraft(draft.name, { values, files }).catch(ignoreStorageError)
}

export function removeSet({ drafts }: Workspace, projectId: string): Promise<void> {
  return drafts.removeDraft(getSetDraftName(projectId)).catch(ignoreStorageError)
}

/** Adds the usable `documents` to the project's set. Rejects, naming each, if none is usable. */
export async function addDocuments(
  workspace: Workspace,
  { fileStore, idGenerator }: Pick<Services, "fileStore" | "idGenerator">,
  { projectId, drawing }: SetTarget,
  documents: PickedDocument[],
): Promise<void> {
  const files: LocalFile[] = []
  const proposals: SetEntry[] = []
  const rejections: string[] = []
  for (const document of documents) {
    try {
      const file = await importDrawingFile(workspace, fileStore, document)
      const ids = { id: idGenerator.generateRecordId(), mediaId: file.mediaId }
      files.push(file)
      proposals.push({ ...ids, fileName: document.name, ...parseFileName(document.name) })
    } catch (error) {
      rejections.push(`${document.name}: ${describeError(error)}`)
    }
  }
  if (files.length === 0) throw new UserFacingError(rejections.join("\n"))

  const added = drawing
    ? proposals.map((proposal) => assignDrawing(proposal, drawing))
    : matchDrawings(proposals, listDrawings(workspace, projectId))
  await updateSet(
    workspace,
    projectId,
    ({ entries }) => ({ entries: sortProposals([...entries, ...added]), rejections }),
    files,
  )
}

/** Saves each planned revision as its own operation, so that a refused file blocks no other. */
export async function issueSet(
  workspace: Workspace,
  idGenerator: IdGenerator,
  projectId: string,
  plan: PlannedRevision[],
): Promise<void> {
  const draft = workspace.drafts.getDraft(getSetDraftName(projectId))
  const { isGFC } = readSetValues(draft)
  const drawingsByKey = new Map<string, DrawingReference>(
    listDrawings(workspace, projectId).map((drawing) => [buildIdentityKey(drawing), drawing]),
  )
  for (const { entry, values, previous } of plan) {
    const file = draft.files.find(({ mediaId }) => mediaId === entry.mediaId)
    if (!file) throw new Error(`The draft has no file with mediaId=${entry.mediaId}`)
    const { sheetNumber, title, label } = revisionFormSchema.parse(values)
    const key = buildIdentityKey(values)
    let drawing = drawingsByKey.get(key)
    if (!drawing) {
      const id = idGenerator.generateRecordId()
      drawing = { id, projectId, sheetNumber: sheetNumber || null, title }
      await createDrawing(workspace, drawing)
      drawingsByKey.set(key, drawing)
    }
    const revision = { id: entry.id, label, isGFC, file, expectedRevisionId: previous?.id ?? null }
    await createRevision(workspace, drawing, revision)
  }
  await removeSet(workspace, projectId)
}

function listDrawings({ view }: Workspace, projectId: string): Drawing[] {
  return view.listRecords("drawing").filter((drawing) => drawing.projectId === projectId)
}
