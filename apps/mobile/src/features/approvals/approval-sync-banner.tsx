import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactNode } from "react"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { SyncBanner } from "@/features/uploads/sync-banner"
import { useUnsyncedOperations } from "@/features/workspace/use-sync-status"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { useAction } from "@/lib/use-action"

import type { Approval } from "./approval-rules"

/** The request's sync banner, which also explains a withdrawal that came after the decision. */
export function ApprovalSyncBanner({ approval }: { approval: Approval }): ReactNode {
  const { recovery } = useWorkspace()
  const refusedWithdrawal = useUnsyncedOperations().find(
    ({ recordId, failure }) => recordId === approval.id && failure?.code === "already_decided",
  )
  const dismiss = useAction((operationId: string) => recovery.discardOperation(operationId))

  if (!refusedWithdrawal) return <SyncBanner recordId={approval.id} />
  const message = "The client decided before your withdrawal arrived, so their decision stands."
  return (
    <Banner tone="warning" glyph={CircleAlert} message={dismiss.errorMessage ?? message}>
      <Button label="Dismiss" size="compact" onPress={() => dismiss.run(refusedWithdrawal.id)} />
    </Banner>
  )
}
