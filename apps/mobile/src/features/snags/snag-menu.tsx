import { useNavigation } from "@react-navigation/native"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import MessageSquareText from "lucide-react-native/icons/message-square-text"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"

import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { IconButton } from "@/components/ui/icon-button"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatCount } from "@/lib/text"

import { formatSnagTitle, type Snag } from "./snag-rules"
import { deleteSnag } from "./snag-writes"

export function SnagMenu({ snag, onSendText }: { snag: Snag; onSendText: () => void }): ReactNode {
  const navigation = useNavigation()
  const workspace = useWorkspace()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)
  const title = formatSnagTitle(snag)
  const photoCount = snag.photoIds.length + snag.afterPhotoIds.length

  const actions: SheetAction[] = [
    {
      title: "Edit snag",
      glyph: Pencil,
      onPress: () => navigation.navigate("EditSnag", { snagId: snag.id }),
    },
    {
      title: "Send as text",
      subtitle: "The same details, without the photo",
      glyph: MessageSquareText,
      onPress: onSendText,
    },
    {
      title: "Delete snag",
      glyph: Trash,
      isDestructive: true,
      onPress: () => setIsConfirmingDelete(true),
    },
  ]

  return (
    <>
      <IconButton glyph={Ellipsis} label="Snag options" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <ActionSheet title={title} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete ${title.toLowerCase()}?`}
          message={`The snag and its ${formatCount(photoCount, "photo")} are deleted for the whole studio. This can't be undone.`}
          confirmLabel="Delete"
          onConfirm={async () => {
            await deleteSnag(workspace, snag)
            navigation.goBack()
          }}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  )
}
