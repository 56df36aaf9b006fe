import type { Schemas } from "@/api/types"
import type { Collection } from "@/sync/collection"
import type { Workspace } from "@/sync/workspace"

import type { Project, ProjectFormValues } from "./project-rules"

const projectCollection: Collection<"project"> = {
  recordType: "project",
  getCreatePath: () => "/projects",
  getRecordPath: (project) => `/projects/${project.id}`,
  isDeletable: true,
  getReferenceIds: () => [],
  getTitle: (project) => project.name,
}

export function createProject(
  { writer, membership }: Workspace,
  id: string,
  values: ProjectFormValues,
): Promise<void> {
  const body = {
    id,
    ...values,
    siteAddress: values.siteAddress || null,
  } satisfies Schemas["ProjectCreate"]
  return writer.createRecord(projectCollection, body, {
    studioId: membership.studioId,
    shareToken: "",
    shareEnabled: true,
    showFeesToClient: false,
    lastVisitAt: null,
  })
}

export function updateProject(
  { writer }: Workspace,
  project: Project,
  values: ProjectFormValues,
): Promise<void> {
  const changes = {
    ...values,
    siteAddress: values.siteAddress || null,
  } satisfies Schemas["ProjectUpdate"]
  return writer.updateRecord(projectCollection, project, changes)
}

export function archiveProject({ writer }: Workspace, project: Project): Promise<void> {
  const options = { changeLabel: "Archived" }
  return writer.updateRecord(projectCollection, project, { status: "archived" }, options)
}

export function deleteProject({ writer }: Workspace, project: Project): Promise<void> {
  const clientNotice = `The client still sees ${project.name} until its deletion syncs.`
  return writer.deleteRecord(
    projectCollection,
    project,
    project.shareEnabled ? { clientNotice } : {},
  )
}
