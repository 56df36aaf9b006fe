import { findLatestCode, readMail } from "@testing/sandbox"
import { StudioClient } from "@testing/studio-client"
import { TestPhone } from "@tests/phone/test-phone"
import { saveVisit, waitUntilIdle, waitUntilSynced } from "@tests/sync-driver"
import { waitUntil } from "@tests/wait"

import { SessionManager } from "./session-manager"

async function signIn(manager, { email }) {
  await manager.requestCode(email)
  await manager.verifyCode(email, findLatestCode(await readMail(email)))
  const { workspace } = manager.store.getState()
  await workspace.engine.pullChanges()
  return workspace
}

async function setUpSession() {
  const owner = await StudioClient.createOwner()
  const project = await owner.createProject()
  const phone = new TestPhone()
  const manager = new SessionManager(phone.createServices())
  await manager.restoreSession()
  return { owner, project, phone, manager, workspace: await signIn(manager, owner) }
}

async function signOutWithQueuedVisit(context) {
  context.phone.network.setOnline(false)
  await saveVisit(context, { note: "Unsynced", photoCount: 1 })
  await context.manager.signOut()
  context.phone.network.setOnline(true)
}

test("unsynced work is sent at the member's next sign-in", async () => {
  const context = await setUpSession()
  await signOutWithQueuedVisit(context)

  await waitUntilSynced(await signIn(context.manager, context.owner))

  expect(await context.owner.listRecords("visit")).toMatchObject([{ note: "Unsynced" }])
})

test("unsynced work neither shows nor uploads under another account", async () => {
  const context = await setUpSession()
  await signOutWithQueuedVisit(context)

  const workspace = await signIn(context.manager, await StudioClient.createOwner())
  await waitUntilIdle(workspace)

  expect(workspace.view.listRecords("visit")).toEqual([])
  expect(context.phone.network.countRequests("POST /media")).toBe(0)
})

test("an interrupted download after signing in again deletes nothing", async () => {
  const { owner, project, phone, manager } = await setUpSession()
  const visit = await owner.createVisit(project)
  await manager.signOut()
  phone.network.dropNextResponse("GET /sync")
  const workspace = await signIn(manager, owner)

  phone.network.setOnline(true)
  await waitUntilIdle(workspace)

  expect(phone.network.requests.filter((route) => route.startsWith("DELETE"))).toEqual([])
  expect(workspace.view.listRecords("visit")).toMatchObject([visit])
})

test("signing out removes the confirmed records and the image cache", async () => {
  const { phone, manager } = await setUpSession()

  await manager.signOut()

  expect([...phone.storage.values.values()].join()).not.toContain("Courtyard House")
  expect(phone.imageCache.clearImages).toHaveBeenCalled()
})

test("an offline sign-out revokes its token at the next contact", async () => {
  const context = await setUpSession()
  const tokenHolder = Object.assign(new StudioClient(), { token: context.phone.token })

  await signOutWithQueuedVisit(context)

  const error = await waitUntil(() =>
    tokenHolder.sendJson("GET", "/studio").then(() => null, String),
  )
  expect(error).toContain("invalid_token")
})

test("signing out succeeds when storage cannot be written", async () => {
  const { phone, manager } = await setUpSession()
  phone.storage.shouldFailWrite = () => true

  await manager.signOut()
  await manager.restoreSession()

  expect(manager.store.getState()).toEqual({ status: "signedOut" })
})

test("a phone signed out from another device keeps only its unsynced work", async () => {
  const context = await setUpSession()
  const { owner, phone, manager } = context
  phone.network.setOnline(false)
  await saveVisit(context, { note: "Unsynced" })

  await owner.sendJson("DELETE", "/auth/other-sessions")
  phone.network.setOnline(true)
  await waitUntil(() => manager.store.getState().status === "signedOut")

  const storedText = [...phone.storage.values.values()].join()
  expect(storedText).toContain("Unsynced")
  expect(storedText).not.toContain("Courtyard House")
})

test("work kept at sign-out is named and removed once its membership has ended", async () => {
  const context = await setUpSession()
  const { owner, phone, manager } = context
  await signOutWithQueuedVisit(context)
  await owner.sendJson("DELETE", "/studio")

  await manager.requestCode(owner.email)
  await manager.verifyCode(owner.email, findLatestCode(await readMail(owner.email)))

  expect(manager.store.getState().unsyncedTitles).toEqual([expect.stringContaining("Visit on")])
  expect([...phone.storage.values.keys()].join()).not.toContain(owner.memberId)
})

test("leaving the studio names the work that never synced", async () => {
  const { owner, project, phone, manager } = await setUpSession()
  await manager.signOut()
  const workspace = await signIn(manager, await owner.createTeammate())
  phone.network.interceptRequests("POST /media", () => Promise.reject(new Error("Upload failed")))
  await saveVisit({ phone, project, workspace }, { date: "2020-03-04", photoCount: 1 })

  await manager.leaveStudio("Studio Verandah")

  expect(manager.store.getState()).toEqual({
    status: "membershipEnded",
    unsyncedTitles: ["Visit on 4 Mar 2020"],
    departedStudioName: "Studio Verandah",
  })
})

describe("when the membership has ended", () => {
  async function endMembership() {
    const context = await setUpSession()
    const { phone, manager } = context
    phone.network.setOnline(false)
    await saveVisit(context, { date: "2020-03-04", photoCount: 1 })
    await context.owner.sendJson("DELETE", "/studio")
    phone.network.setOnline(true)
    await waitUntil(() => manager.store.getState().status === "membershipEnded")
    return context
  }

  test("the app says what never synced", async () => {
    const { manager } = await endMembership()

    expect(manager.store.getState().unsyncedTitles).toEqual(["Visit on 4 Mar 2020"])
  })

  test("the studio's data leaves the phone", async () => {
    const { phone, owner } = await endMembership()

    expect([...phone.storage.values.keys()]).toEqual([])
    expect(await phone.fileStore.listFiles(`uploads/${owner.memberId}`)).toEqual([])
  })
})
