import { StudioClient } from "@testing/studio-client"

import { createVisit } from "@/features/visits/visit-writes"

import { TestPhone } from "./phone/test-phone"
import { waitUntil } from "./wait"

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
