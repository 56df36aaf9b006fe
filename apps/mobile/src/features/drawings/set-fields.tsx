import HardHat from "lucide-react-native/icons/hard-hat"
import Plus from "lucide-react-native/icons/plus"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { type ReactNode, useState } from "react"
import { View } from "react-native"

import { Banner, ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { SwitchRow } from "@/components/ui/switch-row"
import { Text } from "@/components/ui/text"
import { formatCount } from "@/lib/text"

import { SHEET_ILLUSTRATION } from "./revision-thumbnail"
import { SetEntryEditor } from "./set-entry-editor"
import { describeRow, SetEntryRow } from "./set-entry-row"
import { summarizePlan } from "./set-plan"
import { usePickDrawings } from "./use-set-draft"
import type { SetReview } from "./use-set-review"

interface Props {
  projectId: string
  review: SetReview
}

export function SetFields({ projectId, review }: Props): ReactNode {
  const { plan, rejections } = review
  const pick = usePickDrawings({ projectId })
  const [expandedId, setExpandedId] = useState(plan.length === 1 ? plan[0]?.entry.id : undefined)
  const outdatedIds = plan.filter(({ labelWarning }) => labelWarning).map(({ entry }) => entry.id)
  const rejectionHeading = `${formatCount(rejections.length, "file was", "files were")} left out.`
  const addButtonProps = {
    label: "Add files",
    glyph: Plus,
    isBusy: pick.isPending,
    onPress: () => pick.run(),
  }

  if (plan.length === 0) {
    return (
      <>
        <ErrorBanner message={pick.errorMessage} />
        <EmptyState
          illustration={SHEET_ILLUSTRATION}
          title="No files in this set"
          message="Add the PDFs or images to issue."
        >
          <Button className="px-10" {...addButtonProps} />
        </EmptyState>
      </>
    )
  }
  return (
    <>
      <View>
        <Text role="heading" variant="title" className="mb-1">
          {summarizePlan(plan)}
        </Text>
        <SwitchRow
          title="Good for construction"
          subtitle={plan.length > 1 ? "Marks every sheet GFC" : "Marks this sheet GFC"}
          glyph={HardHat}
          isOn={review.isGFC}
          onChange={review.setIsGFC}
        />
      </View>
      {rejections.length > 0 && (
        <ErrorBanner message={[rejectionHeading, ...rejections].join("\n")} />
      )}
      {plan.length > 1 && outdatedIds.length > 0 && (
        <Banner
          tone="warning"
          glyph={TriangleAlert}
          message={`${formatCount(outdatedIds.length, "file isn't", "files aren't")} newer than what you've issued.`}
        >
          <Button
            label={`Leave out ${formatCount(outdatedIds.length, "file")}`}
            size="compact"
            onPress={() => review.removeEntries(outdatedIds)}
          />
        </Banner>
      )}
      <View className="-mt-3">
        {plan.map((item) => (
          <View key={item.entry.id} className="border-b border-border">
            <SetEntryRow
              {...describeRow(item)}
              isExpanded={item.entry.id === expandedId}
              onExpand={setExpandedId}
            />
            {item.entry.id === expandedId && <SetEntryEditor item={item} review={review} />}
          </View>
        ))}
      </View>
      <ErrorBanner message={pick.errorMessage} />
      <Button variant="secondary" {...addButtonProps} />
    </>
  )
}
