import type { RecordType } from "@/api/types"
import { getToday } from "@/lib/dates"
import { buildFileName } from "@/lib/file-names"
import type { Operation } from "@/sync/operation"

const MIME_TYPES = { pdf: "application/pdf", zip: "application/zip" }
const DRAWING_TYPES: RecordType[] = ["drawing", "drawingRevision"]
const FEE_TYPES: RecordType[] = ["milestone", "payment"]
const HANDOVER_TYPES: RecordType[] = ["visit", "approval", "snag", ...DRAWING_TYPES]

export interface ReportProject {
  id: string
  name: string
  showFeesToClient: boolean
}

/** A file that the server makes from a project's synced records. */
export interface ReportRequest {
  title: string
  path: string
  fileName: string
  mimeType: string
  projectId: string
  /** The records that the file is about. It cannot be made until they exist on the server. */
  subjectIds: string[]
  /** The types of the project's other records that the file contains. */
  recordTypes: RecordType[]
}

function buildRequest(
  project: ReportProject,
  fields: Pick<ReportRequest, "title" | "path" | "recordTypes">,
  extension: keyof typeof MIME_TYPES = "pdf",
  date = getToday(),
): ReportRequest {
  return {
    ...fields,
    fileName: buildFileName(`${project.name} - ${fields.title} ${date}`, extension),
    mimeType: MIME_TYPES[extension],
    projectId: project.id,
    subjectIds: [project.id],
  }
}

export function buildVisitReport(
  project: ReportProject,
  visit: { id: string; date: string },
  includeSnags: boolean,
): ReportRequest {
  const path = `/visits/${visit.id}/report?includeSnags=${includeSnags}`
  const recordTypes: RecordType[] = includeSnags ? ["snag"] : []
  return {
    ...buildRequest(project, { title: "Site visit report", path, recordTypes }, "pdf", visit.date),
    subjectIds: [project.id, visit.id],
  }
}

/** A null `contractorName` requests every contractor's snags. */
export function buildSnagList(
  project: ReportProject,
  contractorName: string | null,
  includeClosed: boolean,
): ReportRequest {
  const filter = contractorName === null ? "" : `&contractor=${encodeURIComponent(contractorName)}`
  return buildRequest(project, {
    title: contractorName === null ? "Snag list" : `Snag list for ${contractorName}`,
    path: `/projects/${project.id}/reports/snags?includeClosed=${includeClosed}${filter}`,
    recordTypes: ["snag"],
  })
}

export function buildApprovalRegister(project: ReportProject): ReportRequest {
  const path = `/projects/${project.id}/reports/approvals`
  return buildRequest(project, { title: "Approval register", path, recordTypes: ["approval"] })
}

export function buildFeeStatement(project: ReportProject): ReportRequest {
  const path = `/projects/${project.id}/reports/fees`
  return buildRequest(project, { title: "Fee statement", path, recordTypes: FEE_TYPES })
}

export function buildHandoverPack(project: ReportProject): ReportRequest {
  return buildRequest(project, {
    title: "Handover pack",
    path: `/projects/${project.id}/reports/handover`,
    recordTypes: project.showFeesToClient ? [...HANDOVER_TYPES, ...FEE_TYPES] : HANDOVER_TYPES,
  })
}

export function buildExport(project: ReportProject): ReportRequest {
  const path = `/projects/${project.id}/export`
  const recordTypes = [...HANDOVER_TYPES, ...FEE_TYPES]
  return buildRequest(project, { title: "Project export", path, recordTypes }, "zip")
}

/** Returns those of `unsyncedOperations` that would change the file. */
export function listOmittedOperations(
  request: ReportRequest,
  unsyncedOperations: Operation[],
): Operation[] {
  return unsyncedOperations.filter(
    ({ recordType, recordId, referenceIds }) =>
      recordType === "studio" ||
      request.subjectIds.includes(recordId) ||
      (request.recordTypes.includes(recordType) && referenceIds.includes(request.projectId)),
  )
}

export function isSubjectUnsynced(request: ReportRequest, operations: Operation[]): boolean {
  return operations.some(
    ({ kind, recordId }) => kind === "create" && request.subjectIds.includes(recordId),
  )
}
