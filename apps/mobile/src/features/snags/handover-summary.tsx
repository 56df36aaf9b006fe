import CircleCheck from "lucide-react-native/icons/circle-check"
import Stamp from "lucide-react-native/icons/stamp"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Wallet from "lucide-react-native/icons/wallet"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListRow } from "@/components/ui/list-row"
import { useBalanceLabel } from "@/features/fees/use-balance-label"
import { useProjectRecords } from "@/features/workspace/use-records"
import { formatCount } from "@/lib/text"

import { isOpen } from "./snag-rules"

interface Props {
  projectId: string
  onShowSnags: () => void
}

/** Shown in the project form while its status is being changed to handed over. */
export function HandoverSummary({ projectId, onShowSnags }: Props): ReactNode {
  const openCount = useProjectRecords("snag", projectId).filter(isOpen).length
  const approvals = useProjectRecords("approval", projectId)
  const pendingCount = approvals.filter(({ status }) => status === "pending").length
  const balanceLabel = useBalanceLabel(projectId)
  // On a small phone the summary is below the fold, so the warning also opens as a dialog.
  const [isWarningOpen, setIsWarningOpen] = useState(openCount > 0)

  const snagsText = `${formatCount(openCount, "snag is", "snags are")} still open`
  const approvalsText =
    pendingCount > 0 ? `${formatCount(pendingCount, "approval")} waiting` : "No approvals waiting"
  const balanceText = balanceLabel === null ? "No fees recorded" : `Balance ${balanceLabel}`

  return (
    <View>
      {openCount > 0 ? (
        <Banner tone="warning" glyph={TriangleAlert} message={snagsText} onPress={onShowSnags} />
      ) : (
        <Banner tone="success" glyph={CircleCheck} message="No snags are open" />
      )}
      <ListRow glyph={Stamp} title={approvalsText} />
      <ListRow glyph={Wallet} title={balanceText} className="border-b-0" />
      {isWarningOpen && (
        <ConfirmDialog
          title={snagsText}
          message={`You can check the list first, or hand over anyway.\n\n${approvalsText}\n${balanceText}`}
          confirmLabel="View open snags"
          cancelLabel="Continue"
          isDestructive={false}
          onConfirm={onShowSnags}
          onClose={() => setIsWarningOpen(false)}
        />
      )}
    </View>
  )
}
