import { randomUUID } from "node:crypto"

import {
  saveVisit,
  setUpSyncedPhone,
  waitForFailure,
  waitUntilIdle,
  waitUntilSynced,
} from "@tests/sync-driver"

import { createProject } from "@/features/projects/project-writes"

import { startPlanLimitRetries } from "./plan-limit-retry"

/** A teammate reaches the limit while this phone creates a project and a visit offline. */
async function setUpRefusedProject() {
  const context = await setUpSyncedPhone()
  const { owner, phone, workspace } = context
  startPlanLimitRetries(workspace)
  phone.network.setOnline(false)
  const projectId = randomUUID()
  await createProject(workspace, projectId, { name: "Third", clientName: "C", status: "active" })
  await saveVisit(context, { projectId, note: "Logged offline" })
  await owner.createProject()
  phone.network.setOnline(true)
  await waitForFailure(workspace)
  return context
}

test("a refused project is not sent again while the studio is at its limit", async () => {
  const { phone, workspace } = await setUpRefusedProject()

  await waitUntilIdle(workspace)

  expect(phone.network.countRequests("POST /projects")).toBe(1)
})

test("a refused project and its visit sync once a teammate archives a project", async () => {
  const { owner, project, workspace } = await setUpRefusedProject()

  await owner.sendJson("PATCH", `/projects/${project.id}`, { status: "archived" })
  await workspace.engine.pullChanges()
  await waitUntilSynced(workspace)

  expect(await owner.listRecords("visit")).toMatchObject([{ note: "Logged offline" }])
})
