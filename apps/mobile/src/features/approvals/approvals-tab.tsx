import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import { type ReactNode, useMemo } from "react"
import { View } from "react-native"

import { ListToolbar } from "@/components/layout/list-toolbar"
import { ScreenList } from "@/components/layout/screen-list"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { DIMENSION_GUIDES, type Illustration } from "@/components/ui/line-drawing"
import { AfterFirstDownload } from "@/features/workspace/first-download"
import { useProjectRecords } from "@/features/workspace/use-records"
import { useRefresh } from "@/features/workspace/use-sync-status"

import { ApprovalRow } from "./approval-row"
import { compareApprovals, isWaiting } from "./approval-rules"

const SAMPLES_ILLUSTRATION: Illustration = {
  outline:
    "M0 80h180M30 80V24h52v56M30 58l34-34M30 76l52-52M46 80l36-36M64 80l18-18M94 80V8h56v72M108 44l10 10l19-21",
  guides: DIMENSION_GUIDES,
}

export function ApprovalsTab({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation()
  const records = useProjectRecords("approval", projectId)
  const approvals = useMemo(() => [...records].sort(compareApprovals), [records])
  const waitingCount = approvals.filter(isWaiting).length
  const openForm = (): void => navigation.navigate("NewApproval", { projectId })
  return (
    <ScreenList
      data={approvals}
      renderItem={({ item }) => <ApprovalRow approval={item} />}
      onRefresh={useRefresh()}
      ListHeaderComponent={
        approvals.length > 0 ? (
          <View className="py-1">
            <ListToolbar summary={`${waitingCount || "Nothing"} waiting for the client`}>
              <Button
                label="New request"
                glyph={Plus}
                variant="secondary"
                size="compact"
                onPress={openForm}
              />
            </ListToolbar>
          </View>
        ) : null
      }
      ListEmptyComponent={
        <AfterFirstDownload shape="row">
          <EmptyState
            illustration={SAMPLES_ILLUSTRATION}
            title="No requests yet"
            message="Ask the client to approve a material or a drawing, and keep a dated record."
          >
            <Button label="New request" glyph={Plus} className="px-10" onPress={openForm} />
          </EmptyState>
        </AfterFirstDownload>
      }
    />
  )
}
