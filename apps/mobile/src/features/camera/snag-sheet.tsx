import { useIsFocused } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import { type ReactNode, useState } from "react"
import { ScrollView, View } from "react-native"

import { ErrorBanner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Sheet } from "@/components/ui/sheet"
import { Touchable } from "@/components/ui/touchable"
import { MediaImage } from "@/features/photos/media-image"
import { CornerIcon } from "@/features/photos/photo-tile"
import { ProjectSheet } from "@/features/projects/project-sheet"
import {
  ContractorField,
  DescriptionField,
  DueDateField,
  LocationField,
} from "@/features/snags/snag-fields"
import { snagFormSchema } from "@/features/snags/snag-form"
import { useSnagSuggestions } from "@/features/snags/use-snag-suggestions"
import { useRecord } from "@/features/workspace/use-records"

import { LastUsedRow } from "./last-used-row"
import { useSnagSheet } from "./use-snag-sheet"

const lastUsedSchema = snagFormSchema.omit({ description: true })

interface Props {
  projectId: string
  /** True for a restored snag whose project is not the one that the camera shows. */
  isInOtherProject: boolean
  onSaved: () => void
}

/** Completes a snag that was photographed in Snag mode. Render it while its draft has a photo. */
export function SnagSheet({ projectId, isInOtherProject, onSaved }: Props): ReactNode {
  const { form, photos, save, discardDraft } = useSnagSheet(projectId, onSaved)
  const suggestions = useSnagSuggestions(projectId)
  const project = useRecord("project", projectId)
  const [dialog, setDialog] = useState<"discard" | "project" | null>(null)
  // A collapsed field could not show its error.
  const [isExpanded, setIsExpanded] = useState(
    () => !lastUsedSchema.safeParse(form.getValues()).success,
  )
  // A sheet under the markup screen would intercept Android's back button.
  if (!useIsFocused()) return null

  return (
    <>
      <Sheet
        title={isInOtherProject && project ? `New snag in ${project.name}` : "New snag"}
        onClose={() => setDialog("discard")}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          <View className="flex-row gap-3 pb-1">
            {photos.photoIds.map((photoId, index) => (
              <Touchable
                key={photoId}
                aria-label={`Mark up photo ${index + 1}`}
                className="h-[100px] w-20 items-end justify-end p-1.5"
                onPress={() => photos.markUpPhoto(photoId)}
              >
                <MediaImage mediaId={photoId} width={400} className="absolute inset-0 rounded-xl" />
                <CornerIcon glyph={Pencil} />
              </Touchable>
            ))}
            <View className="flex-1">
              <DescriptionField form={form} autoFocus={!form.getValues("description")} />
            </View>
          </View>
          {isExpanded ? (
            <>
              <LocationField form={form} suggestions={suggestions} />
              <ContractorField form={form} suggestions={suggestions} />
              <DueDateField form={form} />
            </>
          ) : (
            <LastUsedRow
              form={form}
              locations={suggestions.locations}
              onExpand={() => setIsExpanded(true)}
            />
          )}
        </ScrollView>
        <View className="gap-2 pt-3">
          <ErrorBanner message={save.errorMessage} />
          <Button
            label="Save snag"
            disabled={photos.isAdding}
            isBusy={save.isPending}
            onPress={() => (project ? save.run(project.id) : setDialog("project"))}
          />
        </View>
      </Sheet>
      {dialog === "discard" && (
        <ConfirmDialog
          title="Discard this snag?"
          message="Its photo and details haven't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={discardDraft}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === "project" && (
        <ProjectSheet
          title="That project was deleted. Choose another for this snag."
          selectedProjectId={null}
          onSelect={save.run}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  )
}
