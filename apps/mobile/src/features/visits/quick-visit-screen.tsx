import Plus from "lucide-react-native/icons/plus"
import { type ReactNode, useState } from "react"
import { ScrollView } from "react-native"

import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { LAST_OPENED_PROJECT } from "@/features/projects/project-navigation"
import { AfterFirstDownload } from "@/features/workspace/first-download"
import { useRecords } from "@/features/workspace/use-records"
import { useStoredValue } from "@/features/workspace/use-stored-value"
import { useWorkspace } from "@/features/workspace/workspace-context"
import type { ScreenProps } from "@/lib/routes"

import { chooseFiling } from "./automatic-filing"
import { QuickVisitForm } from "./quick-visit-form"

export function QuickVisitScreen({ route, navigation }: ScreenProps<"QuickVisit">): ReactNode {
  const [resetCount, setResetCount] = useState(0)
  const lastOpenedProject = useStoredValue<string>(LAST_OPENED_PROJECT)
  const filing = chooseFiling({
    projects: useRecords("project"),
    visits: useRecords("visit"),
    memberId: useWorkspace().membership.memberId,
    lastOpenedProjectId: lastOpenedProject.value,
  })
  return (
    <Screen>
      <ScreenHeader leading="close" title="Quick visit" />
      {filing && !lastOpenedProject.isLoading && (
        <QuickVisitForm
          key={resetCount}
          filing={filing}
          onReset={() => setResetCount(resetCount + 1)}
          {...route.params}
        />
      )}
      {!filing && (
        <ScrollView contentContainerClassName="grow px-4 pb-24">
          <AfterFirstDownload shape="row">
            <EmptyState
              title="Create a project first"
              message="Every visit is filed under a project."
            >
              <Button
                label="New project"
                glyph={Plus}
                className="px-10"
                onPress={() => navigation.navigate("ProjectForm", { isForVisit: true })}
              />
            </EmptyState>
          </AfterFirstDownload>
        </ScrollView>
      )}
    </Screen>
  )
}
