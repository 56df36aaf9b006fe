import CircleCheck from "lucide-react-native/icons/circle-check"
import CloudOff from "lucide-react-native/icons/cloud-off"
import type { ReactNode } from "react"
import { FlatList } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { formatCount } from "@/lib/text"
import type { Operation } from "@/sync/operation"

import { isSubjectUnsynced, type ReportRequest } from "./report-requests"

interface Props {
  request: ReportRequest
  /** Shrinks while the sheet is open, as changes sync. */
  operations: Operation[]
  onConfirm: () => void
  onClose: () => void
}

export function OmittedChangesSheet({ request, operations, onConfirm, onClose }: Props): ReactNode {
  const isSynced = operations.length === 0
  const isBlocked = isSubjectUnsynced(request, operations)
  const warning = isBlocked
    ? "This is only on your phone so far. You can share it once it has synced."
    : `This would leave out ${formatCount(operations.length, "change that hasn't", "changes that haven't")} synced yet.`
  return (
    <Sheet title={request.title} onClose={onClose}>
      <FlatList
        data={operations}
        ListHeaderComponent={
          isSynced ? (
            <Banner tone="success" glyph={CircleCheck} message="Everything has synced." />
          ) : (
            <Banner tone="warning" glyph={CloudOff} message={warning} />
          )
        }
        renderItem={({ item }) => (
          <ListRow title={item.title} subtitle={item.failure?.message ?? item.changeLabel} />
        )}
      />
      {!isBlocked && (
        <Button label={isSynced ? "Share" : "Share anyway"} className="mt-3" onPress={onConfirm} />
      )}
    </Sheet>
  )
}
