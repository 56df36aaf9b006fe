import type { ReactNode } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/text"
import { decodeAmount, formatAmount } from "@/features/fees/amounts"
import { describePin } from "@/features/sheet-viewer/pin-rules"
import { describePoint } from "@/features/sheet-viewer/sheet-geometry"
import type { SnagPin } from "@/features/snags/snag-rules"
import { useRecord, useStudio } from "@/features/workspace/use-records"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatShortDate } from "@/lib/dates"
import { capitalizeText } from "@/lib/text"

import { FailureActions, type Remedy, type ResolverProps } from "./failure-actions"

const FIELD_LABELS: Record<string, string> = {
  baseAmount: "Amount received, apart from payments",
  baseDate: "Received date",
  billedAmount: "Amount billed",
}

/** Turns an identifier such as `siteAddress` or `projectId` into "Site address" or "Project". */
function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/Id$/, "").replace(/[A-Z]/g, " $&").toLowerCase()
  return capitalizeText(words)
}

/** Shows both versions of each field that a teammate also changed. */
export function ConflictResolver({ operation, failure }: ResolverProps): ReactNode {
  const { recovery, view } = useWorkspace()
  const currency = useStudio()?.currency ?? ""
  // Renders again when the pull delivers the teammate's version.
  useRecord(operation.recordType, operation.recordId)

  function formatPin(pin: SnagPin): string {
    const revision = view.findRecord("drawingRevision", pin.revisionId)
    const drawing = revision && view.findRecord("drawing", revision.drawingId)
    if (!revision || !drawing) return "Pinned on a deleted drawing"
    return `${describePin(pin, drawing, revision)}: ${describePoint(pin)}`
  }

  function formatValue(fieldName: string, value: unknown): string {
    if (value === null || value === "") return "Empty"
    if (typeof value === "boolean") return value ? "On" : "Off"
    if (fieldName === "pin") return formatPin(value as SnagPin)
    if (typeof value !== "string") return "Changed"
    if (fieldName === "projectId")
      return view.findRecord("project", value)?.name ?? "A deleted project"
    if (fieldName === "status") return formatIdentifier(value)
    if (/amount$/i.test(fieldName))
      return `${formatAmount(decodeAmount(value), currency)} ${currency}`
    return /date$/i.test(fieldName) ? formatShortDate(value) : value
  }

  const remedies: Remedy[] = [
    { label: "Keep mine", apply: () => recovery.resolveConflict(operation.id, "local") },
    { label: "Keep theirs", apply: () => recovery.resolveConflict(operation.id, "server") },
  ]
  return (
    <FailureActions operation={operation} message={failure.message} remedies={remedies}>
      {recovery.listConflicts(operation).map(({ fieldName, localValue, serverValue }) => (
        <View key={fieldName} className="rounded-xl bg-muted p-3.5">
          <Text variant="label">{FIELD_LABELS[fieldName] ?? formatIdentifier(fieldName)}</Text>
          <Text variant="caption" className="mt-2">
            Yours
          </Text>
          <Text selectable>{formatValue(fieldName, localValue)}</Text>
          <Text variant="caption" className="mt-2">
            Theirs
          </Text>
          <Text selectable>{formatValue(fieldName, serverValue)}</Text>
        </View>
      ))}
    </FailureActions>
  )
}
