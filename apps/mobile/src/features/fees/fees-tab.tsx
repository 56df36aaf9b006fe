import { useNavigation } from "@react-navigation/native"
import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { View } from "react-native"

import { ScreenList } from "@/components/layout/screen-list"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Icon } from "@/components/ui/icon"
import { DIMENSION_GUIDES, type Illustration } from "@/components/ui/line-drawing"
import { Text } from "@/components/ui/text"
import { Touchable } from "@/components/ui/touchable"
import { AfterFirstDownload } from "@/features/workspace/first-download"
import { useRecord } from "@/features/workspace/use-records"
import { useRefresh } from "@/features/workspace/use-sync-status"

import { BalanceSummary } from "./balance-summary"
import { MilestoneRow } from "./milestone-row"
import { useProjectFees } from "./use-project-fees"

const STAIR_ILLUSTRATION: Illustration = {
  outline: "M0 80h180M30 80V68h30V56h30V44h30V32h30v48M135 32V2l20 7-20 7",
  guides: `${DIMENSION_GUIDES}M60 68v12M90 56v24M120 44v36`,
}

export function FeesTab({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation()
  const { milestones, totals, currency } = useProjectFees(projectId)
  const openForm = (): void => navigation.navigate("MilestoneForm", { projectId })
  return (
    <ScreenList
      data={milestones}
      renderItem={({ item }) => <MilestoneRow milestone={item} currency={currency} />}
      onRefresh={useRefresh()}
      ListHeaderComponent={
        milestones.length > 0 ? (
          <View className="gap-3 pt-1">
            <BalanceSummary label="Balance" totals={totals} currency={currency} />
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <VisibilityButton projectId={projectId} />
              <Button
                label="Milestone"
                aria-label="Add milestone"
                glyph={Plus}
                variant="secondary"
                size="compact"
                onPress={openForm}
              />
            </View>
          </View>
        ) : null
      }
      ListEmptyComponent={
        <AfterFirstDownload shape="text">
          <EmptyState
            illustration={STAIR_ILLUSTRATION}
            title="No milestones yet"
            message="Add each stage you bill for, and see what's received and what's still due."
          >
            <Button label="Add milestone" glyph={Plus} onPress={openForm} />
          </EmptyState>
        </AfterFirstDownload>
      }
    />
  )
}

function VisibilityButton({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation()
  const isVisible = useRecord("project", projectId)?.showFeesToClient
  return (
    <Touchable
      accessibilityHint="Opens the link's settings"
      className="min-h-12 shrink flex-row items-center gap-2"
      onPress={() => navigation.navigate("ShareLink", { projectId })}
    >
      <Icon glyph={isVisible ? Eye : EyeOff} size={16} color="muted-foreground" />
      <Text variant="secondary" className="shrink">
        {isVisible ? "Shown to client" : "Hidden from client"}
      </Text>
    </Touchable>
  )
}
