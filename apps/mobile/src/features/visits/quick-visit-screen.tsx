import Pencil from "lucide-react-native/icons/pencil"
import Plus from "lucide-react-native/icons/plus"
import { type ReactNode, useState } from "react"
import { ScrollView } from "react-native"

import { FormBody } from "@/components/form/form-body"
import { LeaveDialog } from "@/components/form/leave-guard"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { ListRow } from "@/components/ui/list-row"
import { Text } from "@/components/ui/text"
import { ProjectThumbnail } from "@/features/projects/project-cover"
import { LAST_OPENED_PROJECT } from "@/features/projects/project-navigation"
import { ProjectSheet } from "@/features/projects/project-sheet"
import { AfterFirstDownload } from "@/features/workspace/first-download"
import { useRecords } from "@/features/workspace/use-records"
import { useStoredValue } from "@/features/workspace/use-stored-value"
import { useWorkspace } from "@/features/workspace/workspace-context"
import type { ScreenProps } from "@/lib/routes"

import { chooseFiling, type Filing } from "./automatic-filing"
import { useQuickVisit } from "./use-quick-visit"
import { VisitFields } from "./visit-fields"

export function QuickVisitScreen({ route, navigation }: ScreenProps<"QuickVisit">): ReactNode {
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
        <QuickVisitForm filing={filing} openProjectId={route.params.openProjectId} />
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

function QuickVisitForm({
  filing,
  openProjectId,
}: {
  filing: Filing
  openProjectId?: string
}): ReactNode {
  const { form, photos, project, hasUnsavedSnag, guard, save, discardDraft } = useQuickVisit(filing)
  // A misfiled visit would show one client another's home, so the user settles a mismatch first.
  const isMismatch = openProjectId !== undefined && openProjectId !== project?.id
  const [sheet, setSheet] = useState<"mismatch" | "all" | null>(isMismatch ? "mismatch" : null)
  return (
    <>
      <FormBody
        errorMessage={save.errorMessage}
        footer={
          <Button
            label={project ? `Save to ${project.name}` : "Save"}
            disabled={photos.isAdding}
            isBusy={save.isPending}
            onPress={() => save.run()}
          />
        }
      >
        <ListRow
          title={project?.name ?? "Choose a project"}
          subtitle={project?.id === filing.projectId ? filing.reason : project?.clientName}
          leading={<ProjectThumbnail photoId={project?.coverPhotoId ?? null} />}
          trailing={<Text variant="label">Change</Text>}
          className="rounded-xl border-b-0 bg-muted pl-2.5 pr-4"
          onPress={() => setSheet("all")}
        />
        {hasUnsavedSnag && (
          <Banner
            tone="warning"
            glyph={Pencil}
            message="Finish the snag you photographed"
            onPress={() => photos.addPhotos("camera")}
          />
        )}
        <VisitFields control={form.control} photos={photos} />
      </FormBody>
      {sheet !== null && (
        <ProjectSheet
          title="Which project is this visit for?"
          selectedProjectId={project?.id ?? null}
          isOffered={
            sheet === "mismatch"
              ? ({ id }) => id === project?.id || id === openProjectId
              : undefined
          }
          onSelect={(projectId) => form.setValue("projectId", projectId)}
          onClose={() => setSheet(null)}
        />
      )}
      <LeaveDialog
        guard={guard}
        title="Leave this visit?"
        message="It isn't saved yet. Keep it on this phone to finish later, or discard its photos and note."
        canFinishLater
        onDiscard={discardDraft}
      />
    </>
  )
}
