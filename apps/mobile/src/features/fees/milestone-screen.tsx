import Pencil from "lucide-react-native/icons/pencil"
import Plus from "lucide-react-native/icons/plus"
import Trash from "lucide-react-native/icons/trash"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { ScreenList } from "@/components/layout/screen-list"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { SyncBanner } from "@/features/uploads/sync-banner"
import { QuickVisitButton } from "@/features/visits/quick-visit-button"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { useRecord } from "@/features/workspace/use-records"
import { useRefresh } from "@/features/workspace/use-sync-status"
import { useWorkspace } from "@/features/workspace/workspace-context"
import { formatShortDate } from "@/lib/dates"
import type { ScreenProps } from "@/lib/routes"
import { formatCount } from "@/lib/text"

import { BalanceSummary } from "./balance-summary"
import { deleteMilestone } from "./fee-writes"
import { BaseAmountRow, PaymentRow } from "./payment-rows"
import { useProjectFees } from "./use-project-fees"

export function MilestoneScreen({ route, navigation }: ScreenProps<"Milestone">): ReactNode {
  const { projectId, milestoneId } = route.params
  const workspace = useWorkspace()
  const refresh = useRefresh()
  const project = useRecord("project", projectId)
  const { milestones, currency } = useProjectFees(projectId)
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)
  const milestone = milestones.find(({ id }) => id === milestoneId)

  if (!milestone) return <DeletedRecordScreen noun="milestone" />
  const { record, payments } = milestone
  return (
    <Screen>
      <ScreenHeader leading="back" title="Milestone" subtitle={project?.name}>
        <IconButton
          glyph={Pencil}
          label="Edit milestone"
          onPress={() => navigation.navigate("MilestoneForm", route.params)}
        />
        <IconButton
          glyph={Trash}
          label="Delete milestone"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ScreenHeader>
      <SyncBanner recordId={milestoneId} className="mx-4 mb-3" />
      <ScreenList
        data={payments}
        renderItem={({ item }) => <PaymentRow payment={item} currency={currency} />}
        onRefresh={refresh}
        ListHeaderComponent={
          <View className="gap-5 py-1">
            <View>
              <Text role="heading" variant="title">
                {record.name}
              </Text>
              {record.billedDate !== null && (
                <Text variant="secondary">Billed {formatShortDate(record.billedDate)}</Text>
              )}
            </View>
            <BalanceSummary label="Outstanding" totals={milestone} currency={currency} />
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <Text role="heading" variant="heading">
                Payments
              </Text>
              <Button
                label="Add payment"
                glyph={Plus}
                size="compact"
                onPress={() => navigation.navigate("PaymentForm", route.params)}
              />
            </View>
            {payments.length === 0 && milestone.receivedAmount === 0 && (
              <Text variant="secondary">Nothing received yet. Add each payment as it arrives.</Text>
            )}
          </View>
        }
        ListFooterComponent={<BaseAmountRow milestone={record} currency={currency} />}
      />
      <QuickVisitButton projectId={projectId} />
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete ${record.name}?`}
          message={`${payments.length > 0 ? `The milestone and its ${formatCount(payments.length, "payment")} are` : "The milestone is"} removed from the project's fees. This can't be undone.`}
          confirmLabel="Delete"
          onConfirm={async () => {
            await deleteMilestone(workspace, record)
            navigation.goBack()
          }}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  )
}
