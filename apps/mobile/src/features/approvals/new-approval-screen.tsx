import type { ReactNode } from "react"
import { useController } from "react-hook-form"

import { FormBody } from "@/components/form/form-body"
import { FormTextField } from "@/components/form/form-text-field"
import { LeaveDialog } from "@/components/form/leave-guard"
import { Screen } from "@/components/layout/screen"
import { ScreenHeader } from "@/components/layout/screen-header"
import { Button } from "@/components/ui/button"
import { Chips } from "@/components/ui/chips"
import { PhotoField } from "@/features/photos/photo-field"
import { DeletedRecordScreen } from "@/features/workspace/deleted-record-screen"
import { useRecord } from "@/features/workspace/use-records"
import type { ScreenProps } from "@/lib/routes"

import { TYPE_LABELS } from "./approval-rules"
import { OptionFields } from "./option-fields"
import { RevisionField } from "./revision-field"
import { useNewApproval } from "./use-new-approval"

const TYPE_CHOICES = (["material", "drawing"] as const).map((value) => ({
  value,
  label: TYPE_LABELS[value],
}))

export function NewApprovalScreen(props: ScreenProps<"NewApproval">): ReactNode {
  const project = useRecord("project", props.route.params.projectId)
  const { form, photos, guard, save, discardDraft } = useNewApproval(props)
  const { control, formState } = form
  const { value: type, onChange: setType } = useController({ control, name: "type" }).field

  if (!project && !guard.isAsking) return <DeletedRecordScreen noun="project" />
  return (
    <Screen>
      <ScreenHeader leading="close" title="New request" subtitle={project?.name} />
      <FormBody
        errorMessage={save.errorMessage ?? formState.errors.hasOptions?.message}
        footer={
          <Button
            label="Request approval"
            isBusy={save.isPending}
            disabled={photos.isAdding}
            onPress={() => save.run()}
          />
        }
      >
        <Chips label="Type" choices={TYPE_CHOICES} value={type} onChange={setType} />
        {project && <RevisionField form={form} projectId={project.id} />}
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder={type === "material" ? "Bar counter finish" : "Kitchen layout"}
        />
        <PhotoField field={photos} />
        {type === "material" && <OptionFields form={form} photoIds={photos.photoIds} />}
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder="What should the client know before deciding?"
          isOptional
          multiline
        />
      </FormBody>
      <LeaveDialog
        guard={guard}
        title="Discard this request?"
        canFinishLater={project !== null}
        onDiscard={discardDraft}
      />
    </Screen>
  )
}
