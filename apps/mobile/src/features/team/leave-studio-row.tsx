import { useNavigation } from "@react-navigation/native"
import DoorOpen from "lucide-react-native/icons/door-open"
import { type ReactNode, useState } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { NavigationRow } from "@/features/settings/settings-layout"

import { useIsOwner } from "./use-team"

export function LeaveStudioRow({ studioName }: { studioName: string }): ReactNode {
  const navigation = useNavigation()
  const isOwner = useIsOwner()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  return (
    <>
      <NavigationRow
        title="Leave studio"
        glyph={DoorOpen}
        onPress={() => (isOwner ? setIsDialogOpen(true) : navigation.navigate("LeaveStudio"))}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Transfer ownership first"
          message={`You own ${studioName}. Make a teammate its owner, and then you can leave. To close the studio instead, choose Delete my data.`}
          confirmLabel="Open Team"
          isDestructive={false}
          onConfirm={() => navigation.navigate("Team")}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}
