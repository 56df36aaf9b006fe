import { createCoalescedTask } from "@/lib/async-tasks"
import { ignoreStorageError } from "@/sync/member-storage"
import type { Workspace } from "@/sync/workspace"

import { canActivateProject } from "./plan-rules"

/** Retries each project that was refused for the plan limit, once the plan allows it. */
export function startPlanLimitRetries({ view, outbox, recovery, membership }: Workspace): void {
  // The phone and the server can disagree on the count, so there is one retry per server state.
  const retriedServerStates = new Map<string, string>()

  const retryOperations = createCoalescedTask(async () => {
    const refused = outbox.operations.filter(({ failure }) => failure?.code === "plan_limit")
    const studio = view.findRecord("studio", membership.studioId)
    if (refused.length === 0 || !studio) return
    const projects = view.listRecords("project")
    const accepted = projects.filter(({ id }) => !refused.some(({ recordId }) => recordId === id))
    if (!canActivateProject(studio, accepted)) return

    const confirmed = projects.filter(({ isConfirmed }) => isConfirmed)
    const serverState = [studio.plan, ...confirmed.map(({ updatedAt }) => updatedAt)].join()
    const operation = refused.find(({ id }) => retriedServerStates.get(id) !== serverState)
    if (!operation) return
    retriedServerStates.set(operation.id, serverState)
    // This changes the view, which runs the task again for the next refused operation.
    await recovery.retryOperation(operation.id).catch(ignoreStorageError)
  })

  view.subscribe((recordType) => {
    if (recordType === "project" || recordType === "studio") void retryOperations()
  })
  void retryOperations()
}
