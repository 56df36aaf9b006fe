import { useQuery } from "@tanstack/react-query"
import { useMemo } from "react"

import type { Records, RecordType } from "@/api/types"
import type { LocalRecord, RecordView } from "@/sync/record-view"

import { useWorkspace } from "./workspace-context"

type ProjectRecordType = {
  [Type in RecordType]: Records[Type] extends { projectId: string } ? Type : never
}[RecordType]

function useViewQuery<Data>(
  key: [RecordType, ...string[]],
  read: (view: RecordView) => Data,
): Data {
  const { view, membership } = useWorkspace()
  const { data } = useQuery({
    queryKey: [membership.memberId, ...key],
    queryFn: () => read(view),
    initialData: () => read(view),
    // The view already keeps the identity of unchanged records.
    structuralSharing: false,
  })
  return data as Data
}

export function useRecords<Type extends RecordType>(recordType: Type): LocalRecord<Type>[] {
  return useViewQuery([recordType], (view) => view.listRecords(recordType))
}

/** Returns null for a record that is deleted or not downloaded yet. */
export function useRecord<Type extends RecordType>(
  recordType: Type,
  recordId: string | null | undefined,
): LocalRecord<Type> | null {
  const id = recordId ?? ""
  return useViewQuery([recordType, id], (view) => view.findRecord(recordType, id))
}

export function useProjectRecords<Type extends ProjectRecordType>(
  recordType: Type,
  projectId: string,
): LocalRecord<Type>[] {
  const records = useRecords(recordType)
  return useMemo(
    () => records.filter((record) => record.projectId === projectId),
    [records, projectId],
  )
}

export function useStudio(): LocalRecord<"studio"> | null {
  return useRecord("studio", useWorkspace().membership.studioId)
}

export function useCurrentMember(): LocalRecord<"member"> | null {
  return useRecord("member", useWorkspace().membership.memberId)
}
