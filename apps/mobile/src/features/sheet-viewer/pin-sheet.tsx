import { useNavigation } from "@react-navigation/native"
import FileOutput from "lucide-react-native/icons/file-output"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import Move from "lucide-react-native/icons/move"
import { type ReactNode, useState } from "react"
import { ScrollView } from "react-native"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import type { Revision } from "@/features/drawings/drawing-rules"
import { formatRevisionLabel } from "@/features/drawings/revision-labels"
import { SnagRow } from "@/features/snags/snag-row"
import { formatSnagTitle } from "@/features/snags/snag-rules"
import { updateSnag } from "@/features/snags/snag-writes"
import { useWorkspace } from "@/features/workspace/workspace-context"

import type { PinnedSnag } from "./pin-rules"

interface Props {
  snag: PinnedSnag
  /** The drawing's current revision, if it is newer than the pin's. */
  newerRevision: Revision | undefined
  onMove: () => void
  onClose: () => void
}

export function PinSheet({ snag, newerRevision, onMove, onClose }: Props): ReactNode {
  const navigation = useNavigation()
  const workspace = useWorkspace()
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false)
  const title = formatSnagTitle(snag)

  function openSnag(): void {
    onClose()
    navigation.navigate("Snag", { snagId: snag.id })
  }

  function movePin(): void {
    onClose()
    onMove()
  }

  function moveToRevision({ id }: Revision): void {
    navigation.navigate("SheetViewer", { revisionId: id, snagId: snag.id, isPlacing: true })
  }

  if (isConfirmingRemoval) {
    return (
      <ConfirmDialog
        title="Remove this pin?"
        message={`${title} stays in the snag list, without its position on this sheet.`}
        confirmLabel="Remove"
        onConfirm={() => updateSnag(workspace, snag, { pin: null })}
        onClose={onClose}
      />
    )
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        <SnagRow snag={snag} onPress={openSnag} />
        {newerRevision && (
          <ListRow
            title={`Move to ${formatRevisionLabel(newerRevision.label)}`}
            subtitle="Check its position on the current revision"
            glyph={FileOutput}
            onPress={() => moveToRevision(newerRevision)}
          />
        )}
        <ListRow title="Move pin" glyph={Move} onPress={movePin} />
        <ListRow
          title="Remove pin"
          glyph={MapPinOff}
          isDestructive
          className="border-b-0"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </ScrollView>
      <Button label="Open snag" className="mt-2" onPress={openSnag} />
    </Sheet>
  )
}
