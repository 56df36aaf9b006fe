import { type ReactNode, useState } from "react"
import { AccessibilityInfo } from "react-native"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { useRecord } from "@/features/workspace/use-records"
import type { ScreenProps } from "@/lib/routes"
import { formatCount } from "@/lib/text"

import { buildLastUsedValues, EMPTY_SNAG_VALUES, type SnagFormValues } from "./snag-form"
import { SnagFormBody } from "./snag-form-body"

export function NewSnagScreen({ route }: ScreenProps<"NewSnag">): ReactNode {
  const { projectId, pin } = route.params
  const project = useRecord("project", projectId)
  const [savedCount, setSavedCount] = useState(0)
  const [resetCount, setResetCount] = useState(0)
  const [initialValues, setInitialValues] = useState(EMPTY_SNAG_VALUES)
  const savedLabel = savedCount > 0 && `${formatCount(savedCount, "snag")} saved`

  // The header confirms the save, because a toast would cover the next snag's fields.
  function startNextSnag(savedValues: SnagFormValues): void {
    setInitialValues(buildLastUsedValues(savedValues))
    setSavedCount(savedCount + 1)
    AccessibilityInfo.announceForAccessibility("Snag saved")
  }

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title="New snag"
        subtitle={[savedLabel, project?.name].filter(Boolean).join(" · ")}
      />
      <SnagFormBody
        key={savedCount + resetCount}
        projectId={projectId}
        initialValues={initialValues}
        pin={pin}
        // The next pinned snag starts on the sheet, at its own position.
        onAddAnother={pin ? undefined : startNextSnag}
        onReset={() => setResetCount(resetCount + 1)}
      />
    </Screen>
  )
}
