import { useNavigation } from "@react-navigation/native"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Stamp from "lucide-react-native/icons/stamp"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Wallet from "lucide-react-native/icons/wallet"
import type { ReactNode } from "react"
import { View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ListRow } from "@/components/ui/list-row"
import { useBalanceLabel } from "@/features/fees/use-balance-label"
import { buildShowProjectAction } from "@/features/projects/project-navigation"
import { useProjectRecords } from "@/features/workspace/use-records"
import { formatCount } from "@/lib/text"

import { isOpen } from "./snag-rules"

/** Shown in the project form while its status is being changed to handed over. */
export function HandoverSummary({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation()
  const openCount = useProjectRecords("snag", projectId).filter(isOpen).length
  const approvals = useProjectRecords("approval", projectId)
  const pendingCount = approvals.filter(({ status }) => status === "pending").length
  const balanceLabel = useBalanceLabel(projectId)
  return (
    <View>
      {openCount > 0 ? (
        <Banner
          tone="warning"
          glyph={TriangleAlert}
          message={`${formatCount(openCount, "snag is", "snags are")} still open. You can hand over anyway.`}
        >
          {/* The form's leave guard intercepts this, and asks before its edits are discarded. */}
          <Button
            label="View open snags"
            size="compact"
            onPress={() => navigation.dispatch(buildShowProjectAction(projectId, "snags"))}
          />
        </Banner>
      ) : (
        <Banner tone="success" glyph={CircleCheck} message="No snags are open." />
      )}
      <ListRow
        glyph={Stamp}
        title={
          pendingCount > 0 ? formatCount(pendingCount, "pending approval") : "No pending approvals"
        }
      />
      <ListRow
        glyph={Wallet}
        title={balanceLabel === null ? "No fees recorded" : `Balance ${balanceLabel}`}
        className="border-b-0"
      />
    </View>
  )
}
