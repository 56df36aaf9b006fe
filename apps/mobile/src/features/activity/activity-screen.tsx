import { useIsFocused, useNavigation, useNavigationState } from "@react-navigation/native"
import { type ReactNode, useEffect, useState } from "react"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { ScreenList } from "@/components/layout/screen-list"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { DIMENSION_GUIDES, type Illustration } from "@/components/ui/line-drawing"
import { ApprovalRow } from "@/features/approvals/approval-row"
import { type Approval, getStatusTime } from "@/features/approvals/approval-rules"
import { SyncBanner } from "@/features/uploads/sync-banner"
import { QuickVisitButton } from "@/features/visits/quick-visit-button"
import { AfterFirstDownload } from "@/features/workspace/first-download"
import { useRecord } from "@/features/workspace/use-records"
import { useRefresh } from "@/features/workspace/use-sync-status"

import { isNewerThan, isUnread, useActivity } from "./use-activity"

const BELL_ILLUSTRATION: Illustration = {
  outline: "M54 68h72l-10-14V36a26 26 0 0 0-52 0v18zM90 10V2M79 68a11 11 0 0 0 22 0",
  guides: DIMENSION_GUIDES,
}

export function ActivityScreen(): ReactNode {
  const navigation = useNavigation()
  const { entries, readUntil, readIds, setReadUntil } = useActivity()
  const isFocused = useIsFocused()
  const highlightAfter = useValueAtOpening(readUntil)
  const [latest] = entries

  useEffect(() => {
    if (isFocused && latest && isNewerThan(latest, readUntil)) setReadUntil(getStatusTime(latest))
  }, [isFocused, latest, readUntil, setReadUntil])

  return (
    <Screen>
      <ScreenHeader leading="menu" title="Activity" />
      <SyncBanner className="mx-4 mb-1" />
      <ScreenList
        data={entries}
        renderItem={({ item }) => (
          <ActivityRow entry={item} isNew={isUnread(item, highlightAfter, readIds)} />
        )}
        onRefresh={useRefresh()}
        ListEmptyComponent={
          <AfterFirstDownload shape="row">
            <EmptyState
              illustration={BELL_ILLUSTRATION}
              title="No decisions yet"
              message="Send a request from a project's Approvals tab, and the client's answer appears here."
            >
              <Button
                label="Go to Projects"
                variant="secondary"
                onPress={() => navigation.navigate("Home", { screen: "Projects" })}
              />
            </EmptyState>
          </AfterFirstDownload>
        }
      />
      <QuickVisitButton />
    </Screen>
  )
}

/** Returns `value` as it was when the drawer, which keeps screens mounted, switched to this one. */
function useValueAtOpening(value: string | undefined): string | undefined {
  const isOpen = useNavigationState(({ routes, index }) => routes[index]?.name === "Activity")
  const [storedValue, setStoredValue] = useState(value)
  const valueAtOpening = isOpen ? (storedValue ?? value) : undefined
  if (valueAtOpening !== storedValue) setStoredValue(valueAtOpening)
  return valueAtOpening
}

function ActivityRow({ entry, isNew }: { entry: Approval; isNew: boolean }): ReactNode {
  const project = useRecord("project", entry.projectId)
  const caption = [project?.name, entry.responderName].filter(Boolean).join(" · ")
  return <ApprovalRow approval={entry} caption={caption} isUnread={isNew} />
}
