import { saveVisit, setUpSyncedPhone, waitUntilIdle, waitUntilSynced } from "@tests/sync-driver"
import { createDeferred, waitUntil } from "@tests/wait"

/** Delays the response to the next request for `route` until `release` is called. */
function delayNextResponse(phone, route) {
  const received = createDeferred()
  const released = createDeferred()
  const stopIntercepting = phone.network.interceptRequests(route, async (sendRequest) => {
    stopIntercepting()
    const response = await sendRequest()
    received.resolve()
    await released.promise
    return response
  })
  return { received: received.promise, release: released.resolve }
}

test("a teammate's change arrives through the WebSocket", async () => {
  const { owner, project, workspace } = await setUpSyncedPhone({ areSocketsBlocked: false })

  const visit = await owner.createVisit(project)

  expect(await waitUntil(() => workspace.view.findRecord("visit", visit.id))).toMatchObject(visit)
})

test("a pull that started before an acknowledgement does not hide the saved visit", async () => {
  const context = await setUpSyncedPhone()
  const { phone, workspace } = context
  const delayedPull = delayNextResponse(phone, "GET /sync")
  const earlyPull = workspace.engine.pullChanges()
  await delayedPull.received
  await saveVisit(context)
  await waitUntil(() => workspace.outbox.operations[0].status === "acknowledged")

  phone.network.setOnline(false)
  delayedPull.release()
  await earlyPull

  expect(workspace.view.listRecords("visit")).toHaveLength(1)
})

test("a late response does not bring back a deleted visit", async () => {
  const context = await setUpSyncedPhone()
  const { owner, phone, workspace } = context
  const delayedCreate = delayNextResponse(phone, "POST /visits")
  const visit = await saveVisit(context)
  await delayedCreate.received
  await owner.sendJson("DELETE", `/visits/${visit.id}`)
  await workspace.engine.pullChanges()

  delayedCreate.release()
  await waitUntilSynced(workspace)

  expect(workspace.view.listRecords("visit")).toEqual([])
})

test("a pull writes the changed shard and then the cursor", async () => {
  const { owner, project, phone, workspace } = await setUpSyncedPhone()
  await owner.sendJson("PATCH", `/projects/${project.id}`, { name: "Renamed" })
  phone.storage.writtenKeys = []

  await workspace.engine.pullChanges()

  expect(phone.storage.writtenKeys).toEqual([
    `corbel/1/${owner.memberId}/records/${project.id.slice(0, 2)}`,
    `corbel/1/${owner.memberId}/cursor`,
  ])
})

test("a visit stays on the phone when its pull cannot be stored", async () => {
  const context = await setUpSyncedPhone()
  const { phone } = context
  phone.storage.shouldFailWrite = (key) => key.includes("/records/")
  await saveVisit(context)
  await waitUntilIdle(context.workspace)

  phone.network.setOnline(false)
  const workspace = await phone.openWorkspace()

  expect(workspace.view.listRecords("visit")).toHaveLength(1)
})

describe("with a cursor from another epoch", () => {
  async function openAfterRestore() {
    const context = await setUpSyncedPhone()
    const { phone, workspace } = context
    phone.network.setOnline(false)
    await saveVisit(context, { note: "Pending" })
    const lostProject = { type: "project", id: "zz-lost", record: { id: "zz-lost" } }
    await workspace.storage.writeValue("records/zz", [lostProject])
    await workspace.storage.writeValue("cursor", `${"0".repeat(32)}.1`)
    phone.killProcess()
    phone.network.setOnline(true)
    const restartedWorkspace = await phone.openWorkspace()
    await waitUntilSynced(restartedWorkspace)
    return { ...context, workspace: restartedWorkspace }
  }

  test("records that the server no longer has are dropped", async () => {
    const { workspace, project } = await openAfterRestore()

    expect(workspace.view.listRecords("project")).toMatchObject([{ id: project.id }])
  })

  test("the outbox is kept and sent", async () => {
    const { owner } = await openAfterRestore()

    expect(await owner.listRecords("visit")).toMatchObject([{ note: "Pending" }])
  })
})
