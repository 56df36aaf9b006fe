import Pencil from "lucide-react-native/icons/pencil"
import { type ReactNode, useState } from "react"

import { FormBody } from "@/components/form/form-body"
import { LeaveDialog } from "@/components/form/leave-guard"
import { SelectionRow } from "@/components/form/selection-row"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ProjectThumbnail } from "@/features/projects/project-cover"
import { ProjectSheet } from "@/features/projects/project-sheet"
import { getToday } from "@/lib/dates"
import type { RouteParams } from "@/lib/routes"

import type { Filing } from "./automatic-filing"
import { UnfinishedVisitDialog } from "./unfinished-visit-dialog"
import { type QuickVisit, useQuickVisit } from "./use-quick-visit"
import { VisitFields } from "./visit-fields"

type Params = RouteParams["QuickVisit"]
type OverlayName = "unfinishedVisit" | "projectMismatch" | "allProjects"

interface Props extends Params {
  filing: Filing
  /** Must remount the form. It is called after a restored draft has been discarded. */
  onReset: () => void
}

export function QuickVisitForm({ filing, onReset, ...params }: Props): ReactNode {
  const visit = useQuickVisit(filing)
  const { form, photos, project, hasUnsavedSnag, guard, save, discardDraft } = visit
  const [overlay, setOverlay] = useState(() => chooseInitialOverlay(visit, params))
  const sheetProps = {
    title: "Which project is this visit for?",
    selectedProjectId: project?.id ?? null,
    onSelect: (projectId: string) => form.setValue("projectId", projectId),
  }

  /** The sheet calls this before `onSelect`, so only a dismissal leaves the project empty. */
  function closeMismatchSheet(): void {
    form.setValue("projectId", "")
    setOverlay(null)
  }

  return (
    <>
      <FormBody
        errorMessage={save.errorMessage}
        footer={
          <Button
            label={project ? `Save to ${project.name}` : "Save"}
            disabled={photos.isAdding}
            isBusy={save.isPending}
            onPress={() => (project ? save.run() : setOverlay("allProjects"))}
          />
        }
      >
        <SelectionRow
          title={project?.name ?? "Choose a project"}
          subtitle={describeProjectChoice(visit, filing)}
          leading={<ProjectThumbnail photoId={project?.coverPhotoId ?? null} />}
          actionLabel={project ? "Change" : "Choose"}
          onPress={() => setOverlay("allProjects")}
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
      {overlay === "unfinishedVisit" && (
        <UnfinishedVisitDialog
          visit={visit}
          onDiscarded={onReset}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === "projectMismatch" && (
        <ProjectSheet
          {...sheetProps}
          isOffered={({ id }) => id === project?.id || id === params.openProjectId}
          onClose={closeMismatchSheet}
        />
      )}
      {overlay === "allProjects" && (
        <ProjectSheet {...sheetProps} onClose={() => setOverlay(null)} />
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

/** A misfiled visit would show one client another's home, so the user settles a mismatch first. */
function chooseInitialOverlay(
  { form, project, isRestored }: QuickVisit,
  { openProjectId, isResuming }: Params,
): OverlayName | null {
  const isOtherProject = openProjectId !== undefined && openProjectId !== project?.id
  if (!isRestored) return isOtherProject ? "projectMismatch" : null
  const isOtherDay = form.getValues("date") !== getToday()
  return !isResuming && (isOtherProject || isOtherDay) ? "unfinishedVisit" : null
}

function describeProjectChoice({ project, isRestored }: QuickVisit, filing: Filing): string | null {
  if (!project) return null
  if (isRestored) return "Your unfinished visit"
  return project.id === filing.projectId ? filing.reason : project.clientName
}
