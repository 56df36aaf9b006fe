import { StudioClient } from "@testing/studio-client"

import { createVisit, updateVisit } from "@/features/visits/visit-writes"

import { TestPhone } from "./phone/test-phone"
import { createDeferred, waitUntil } from "./wait"

/** Returns a studio with one project, and a phone whose workspace has downloaded it. */
export async function setUpSyncedPhone({ areSocketsBlocked = true } = {}) {
  const owner = await StudioClient.createOwner()
  const project = await owner.createProject()
  const phone = await TestPhone.createSignedIn(owner)
  // Without a socket, the phone pulls and reconnects only when the test causes it.
  phone.network.areSocketsBlocked = areSocketsBlocked
  const workspace = await phone.openWorkspace()
  await waitUntilIdle(workspace)
  return { owner, project, phone, workspace }
}

export function createVisitDraft(context, photoCount) {
  return createDraft(context, "visit", photoCount)
}

export async function createDraft({ phone, workspace }, ownerType, photoCount) {
  const imports = phone
    .createPhotos(photoCount)
    .map(({ uri }) => workspace.files.importFile(uri, ownerType, "jpg"))
  await workspace.drafts.updateDraft("quick-visit", { files: await Promise.all(imports) })
  return workspace.drafts.getDraft("quick-visit")
}

/** Saves a visit as Quick visit does, and returns it as screens see it. */
export async function saveVisit(context, { photoCount = 0, ...fields } = {}) {
  const { workspace, project } = context
  const draft = await createVisitDraft(context, photoCount)
  const defaults = {
    projectId: project.id,
    date: "2026-12-08",
    note: "Note",
    visibleToClient: true,
  }
  await createVisit(workspace, { ...defaults, ...fields }, draft)
  return workspace.view.findRecord("visit", draft.id)
}

export async function saveSyncedVisit(context, fields) {
  const visit = await saveVisit(context, fields)
  await waitUntilSynced(context.workspace)
  return visit
}

export function editVisit({ workspace }, { id }, changes, draft) {
  return updateVisit(workspace, workspace.view.findRecord("visit", id), changes, draft)
}

/** Returns the failed operation of a note edit that conflicts with a teammate's. */
export async function saveConflictingEdit({ owner, workspace }, visit, changes) {
  await owner.sendJson("PATCH", `/visits/${visit.id}`, { note: "Theirs" })
  await updateVisit(workspace, visit, { note: "Mine", ...changes })
  await waitUntilIdle(workspace)
  return waitForFailure(workspace)
}

/** Returns a draft with one file, which is a marked-up copy of `replacedPhotoId`. */
export async function createMarkupDraft(context, ownerType, replacedPhotoId) {
  const draft = await createDraft(context, ownerType, 1)
  return { ...draft, files: [{ ...draft.files[0], replacedPhotoId }] }
}

/** Suspends the next `uploadCount` uploads, and returns the function that resumes them. */
export function suspendUploads({ phone }, uploadCount = Infinity) {
  const resumption = createDeferred()
  let remainingCount = uploadCount
  phone.network.interceptRequests("POST /media", async (sendRequest, { signal }) => {
    remainingCount -= 1
    if (remainingCount >= 0) {
      await new Promise((resolve, reject) => {
        signal.addEventListener("abort", () => reject(signal.reason))
        void resumption.promise.then(resolve)
      })
    }
    return sendRequest()
  })
  return resumption.resolve
}

/** Resolves once the writes that are possible without a further upload have been attempted. */
export async function waitUntilSent({ engine }) {
  await engine.recordLoop.sendOperations()
  await engine.pullChanges()
}

export function waitUntilSynced(workspace) {
  return waitUntil(() => workspace.outbox.operations.length === 0)
}

export function waitForFailure(workspace) {
  return waitUntil(() => workspace.outbox.operations.find(({ status }) => status === "failed"))
}

export function waitUntilOffline(workspace) {
  return waitUntil(() => workspace.engine.statusStore.getState().connection === "offline")
}

/** Resolves once the uploads and requests that are possible now have been attempted. */
export async function waitUntilIdle({ engine }) {
  await engine.pullChanges()
  await engine.waitUntilPushed()
  await engine.pullChanges()
}
