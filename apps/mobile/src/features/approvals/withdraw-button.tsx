import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useWorkspace } from "@/features/workspace/workspace-context"

import type { Approval } from "./approval-rules"
import { withdrawApproval } from "./approval-writes"

export function WithdrawButton({ approval }: { approval: Approval }): ReactNode {
  const navigation = useNavigation()
  const workspace = useWorkspace()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <Button
        label="Withdraw request"
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Withdraw “${approval.title}”?`}
          message={
            approval.isConfirmed
              ? "It leaves the client's page, and they can no longer decide on it. This can't be undone."
              : "It hasn't synced yet, so it's removed from this phone along with its photos."
          }
          confirmLabel="Withdraw"
          onConfirm={async () => {
            if ((await withdrawApproval(workspace, approval)) === "removed") navigation.goBack()
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
