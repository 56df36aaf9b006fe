import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { type ReactNode, useRef, useState } from "react"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"

export interface LeaveGuard {
  isAsking: boolean
  /** Call it before navigating away after a save. */
  allowLeaving: () => void
  confirmLeaving: () => void
  cancelLeaving: () => void
}

/** Intercepts the close button, the dismiss gesture and Android's back while `hasChanges`. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation()
  const isLeavingAllowed = useRef(false)
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  return {
    isAsking: blockedAction !== null,
    allowLeaving() {
      isLeavingAllowed.current = true
    },
    confirmLeaving() {
      isLeavingAllowed.current = true
      if (blockedAction) navigation.dispatch(blockedAction)
    },
    cancelLeaving: () => setBlockedAction(null),
  }
}

interface Props {
  guard: LeaveGuard
  title?: string
  message?: string
  /** Offers to leave with the form's draft kept. */
  canFinishLater?: boolean
  onDiscard?: () => Promise<void>
}

export function LeaveDialog({
  guard,
  title = "Discard your changes?",
  message = "What you've entered here hasn't been saved.",
  canFinishLater,
  onDiscard,
}: Props): ReactNode {
  if (!guard.isAsking) return null
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onClose={guard.cancelLeaving}
      onConfirm={async () => {
        await onDiscard?.()
        guard.confirmLeaving()
      }}
    >
      {canFinishLater && <Button label="Finish later" onPress={guard.confirmLeaving} />}
    </ConfirmDialog>
  )
}
